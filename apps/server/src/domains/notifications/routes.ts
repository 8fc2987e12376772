import { listOf, uuid } from "@dfc/rules/inputs/fields";
import * as z from "zod";
import { pageOf, pageQuery } from "#shared/paging";
import type { Routes } from "#shared/routes";
import { countUnread, listNotifications, markRead } from "./inbox";
import { notificationView } from "./views";

const unreadView = z.object({ count: z.int() }).meta({ id: "UnreadCount" });
const IDS_PER_CALL = { min: 0, max: 200 };

export const notificationRoutes: Routes = (api, ctx) => {
  api.get(
    "/notifications",
    {
      schema: {
        operationId: "listNotifications",
        querystring: pageQuery,
        response: { 200: pageOf(notificationView) },
      },
    },
    ({ viewer, query }) => listNotifications(ctx, viewer, query.cursor),
  );

  api.get(
    "/notifications/unread",
    { schema: { operationId: "countUnread", response: { 200: unreadView } } },
    async ({ viewer }) => ({ count: await countUnread(ctx, viewer) }),
  );

  api.post(
    "/notifications/read",
    {
      schema: {
        operationId: "markRead",
        body: z.object({ ids: listOf(uuid, IDS_PER_CALL).optional(), targetId: uuid.optional() }),
        response: { 200: unreadView },
      },
    },
    async ({ viewer, body }) => {
      await markRead(ctx, viewer, body);
      return { count: await countUnread(ctx, viewer) };
    },
  );
};
