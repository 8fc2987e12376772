import { dilemmaCardView } from "#domains/dilemmas/views";
import { pageOf, pageQuery } from "#shared/paging";
import type { Routes } from "#shared/routes";
import { listFollowingFeed } from "./following";
import { createForYou } from "./for-you";

const feedSchema = { querystring: pageQuery, response: { 200: pageOf(dilemmaCardView) } };

export const feedRoutes: Routes = (api, ctx) => {
  const listForYou = createForYou(ctx);

  api.get(
    "/feed/for-you",
    { schema: { operationId: "listForYou", ...feedSchema } },
    ({ viewer, query }) => listForYou(viewer, query.cursor),
  );

  api.get(
    "/feed/following",
    { schema: { operationId: "listFollowingFeed", ...feedSchema } },
    ({ viewer, query }) => listFollowingFeed(ctx, viewer, query.cursor),
  );
};
