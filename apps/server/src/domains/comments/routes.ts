import { commentInput } from "@dfc/rules/inputs/comment";
import { pageOf, pageQuery } from "#shared/paging";
import { idParams, OK, okView, type Routes } from "#shared/routes";
import { creditComment, markHelpful } from "./marks";
import { getComment, listComments } from "./reading";
import { deleteComment } from "./standing";
import { commentView } from "./views";
import { addComment } from "./writing";

export const commentRoutes: Routes = (api, ctx) => {
  api.get(
    "/dilemmas/:id/comments",
    {
      schema: {
        operationId: "listComments",
        params: idParams,
        querystring: pageQuery,
        response: { 200: pageOf(commentView) },
      },
    },
    ({ viewer, params, query }) => listComments(ctx, viewer, params.id, query.cursor),
  );

  api.post(
    "/dilemmas/:id/comments",
    {
      schema: {
        operationId: "addComment",
        params: idParams,
        body: commentInput,
        response: { 200: commentView },
      },
    },
    ({ viewer, params, body }) => addComment(ctx, viewer, params.id, body),
  );

  api.get(
    "/comments/:id",
    { schema: { operationId: "getComment", params: idParams, response: { 200: commentView } } },
    ({ viewer, params }) => getComment(ctx, viewer, params.id),
  );

  const schema = { params: idParams, response: { 200: commentView } };
  for (const [path, name, mark] of [
    ["helpful", "markHelpful", markHelpful],
    ["credit", "creditComment", creditComment],
  ] as const) {
    api.put(
      `/comments/:id/${path}`,
      { schema: { operationId: name, ...schema } },
      ({ viewer, params }) => mark(ctx, viewer, params.id, true),
    );
    api.delete(
      `/comments/:id/${path}`,
      { schema: { operationId: `un${name}`, ...schema } },
      ({ viewer, params }) => mark(ctx, viewer, params.id, false),
    );
  }

  api.delete(
    "/comments/:id",
    { schema: { operationId: "deleteComment", params: idParams, response: { 200: okView } } },
    async ({ viewer, params }) => {
      await deleteComment(ctx, viewer, params.id);
      return OK;
    },
  );
};
