import { PUBLISHED_STATUSES } from "@dfc/rules/dilemma-status";
import { dilemmaChanges, dilemmaInput, progressUpdateInput } from "@dfc/rules/inputs/dilemma";
import * as z from "zod";
import { pageOf, pageQuery } from "#shared/paging";
import { idParams, OK, okView, type Routes } from "#shared/routes";
import { createDilemma, deleteDilemma, editDilemma, publishDilemma } from "./authoring";
import { listDilemmasOf } from "./cards";
import { getDilemma } from "./detail";
import { addUpdate, setStatus } from "./progress";
import { dilemmaCardView, dilemmaView, progressUpdateView } from "./views";

const dilemmaSchema = { params: idParams, response: { 200: dilemmaView } };

export const dilemmaRoutes: Routes = (api, ctx) => {
  api.post(
    "/dilemmas",
    {
      schema: { operationId: "createDilemma", body: dilemmaInput, response: { 200: dilemmaView } },
    },
    ({ viewer, body }) => createDilemma(ctx, viewer, body),
  );

  api.post(
    "/dilemmas/:id/publish",
    { schema: { operationId: "publishDilemma", ...dilemmaSchema } },
    ({ viewer, params }) => publishDilemma(ctx, viewer, params.id),
  );

  api.get(
    "/dilemmas/:id",
    { schema: { operationId: "getDilemma", ...dilemmaSchema } },
    ({ viewer, params }) => getDilemma(ctx, viewer, params.id),
  );

  api.patch(
    "/dilemmas/:id",
    { schema: { operationId: "editDilemma", body: dilemmaChanges, ...dilemmaSchema } },
    ({ viewer, params, body }) => editDilemma(ctx, viewer, params.id, body),
  );

  api.delete(
    "/dilemmas/:id",
    { schema: { operationId: "deleteDilemma", params: idParams, response: { 200: okView } } },
    async ({ viewer, params }) => {
      await deleteDilemma(ctx, viewer, params.id);
      return OK;
    },
  );

  api.put(
    "/dilemmas/:id/status",
    {
      schema: {
        operationId: "setStatus",
        body: z.object({ status: z.enum(PUBLISHED_STATUSES) }),
        ...dilemmaSchema,
      },
    },
    ({ viewer, params, body }) => setStatus(ctx, viewer, params.id, body.status),
  );

  api.post(
    "/dilemmas/:id/updates",
    {
      schema: {
        operationId: "addUpdate",
        params: idParams,
        body: progressUpdateInput,
        response: { 200: progressUpdateView },
      },
    },
    ({ viewer, params, body }) => addUpdate(ctx, viewer, params.id, body),
  );

  api.get(
    "/users/:id/dilemmas",
    {
      schema: {
        operationId: "listUserDilemmas",
        params: idParams,
        querystring: pageQuery,
        response: { 200: pageOf(dilemmaCardView) },
      },
    },
    ({ viewer, params, query }) => listDilemmasOf(ctx, viewer, params.id, query.cursor),
  );
};
