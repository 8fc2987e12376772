import { pageOf, pageQuery } from "#shared/paging";
import { idParams, OK, okView, type Routes } from "#shared/routes";
import { listHistory, listPortfolio, listReviews } from "./record";
import { answerInvitation, getReputation } from "./summary";
import { historyLineView, portfolioPieceView, reputationView, reviewView } from "./views";

const list = { params: idParams, querystring: pageQuery };

export const reputationRoutes: Routes = (api, ctx) => {
  api.get(
    "/users/:id/reputation",
    {
      schema: { operationId: "getReputation", params: idParams, response: { 200: reputationView } },
    },
    ({ viewer, params }) => getReputation(ctx, viewer, params.id),
  );

  api.get(
    "/users/:id/reputation/history",
    { schema: { operationId: "listHistory", ...list, response: { 200: pageOf(historyLineView) } } },
    ({ viewer, params, query }) => listHistory(ctx, viewer, params.id, query.cursor),
  );

  api.get(
    "/users/:id/reviews",
    { schema: { operationId: "listReviews", ...list, response: { 200: pageOf(reviewView) } } },
    ({ viewer, params, query }) => listReviews(ctx, viewer, params.id, query.cursor),
  );

  api.get(
    "/users/:id/portfolio",
    {
      schema: {
        operationId: "listPortfolio",
        ...list,
        response: { 200: pageOf(portfolioPieceView) },
      },
    },
    ({ viewer, params, query }) => listPortfolio(ctx, viewer, params.id, query.cursor),
  );

  api.delete(
    "/me/designer-invitation",
    { schema: { operationId: "answerInvitation", response: { 200: okView } } },
    async ({ viewer }) => {
      await answerInvitation(ctx, viewer);
      return OK;
    },
  );
};
