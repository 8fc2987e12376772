import { commentInput } from "@dfc/rules/inputs/comment";
import { pageOf, pageQuery } from "#shared/paging";
import { idParams, OK, okView, type Routes } from "#shared/routes";
import { setCredited, setHelpful } from "./marks";
import { getComment, listComments } from "./reading";
import { commentView } from "./views";
import { addComment, deleteComment } from "./writing";

const markSchema = { params: idParams, response: { 200: commentView } };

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

  api.delete(
    "/comments/:id",
    { schema: { operationId: "deleteComment", params: idParams, response: { 200: okView } } },
    async ({ viewer, params }) => {
      await deleteComment(ctx, viewer, params.id);
      return OK;
    },
  );

  api.put(
    "/comments/:id/helpful",
    { schema: { operationId: "markHelpful", ...markSchema } },
    ({ viewer, params }) => setHelpful(ctx, viewer, params.id, true),
  );

  api.delete(
    "/comments/:id/helpful",
    { schema: { operationId: "unmarkHelpful", ...markSchema } },
    ({ viewer, params }) => setHelpful(ctx, viewer, params.id, false),
  );

  api.put(
    "/comments/:id/credit",
    { schema: { operationId: "creditComment", ...markSchema } },
    ({ viewer, params }) => setCredited(ctx, viewer, params.id, true),
  );

  api.delete(
    "/comments/:id/credit",
    { schema: { operationId: "uncreditComment", ...markSchema } },
    ({ viewer, params }) => setCredited(ctx, viewer, params.id, false),
  );
};
