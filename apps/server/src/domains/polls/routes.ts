import { uuid } from "@dfc/rules/inputs/fields";
import * as z from "zod";
import { idParams, type Routes } from "#shared/routes";
import { pollView } from "./views";
import { closePoll, vote } from "./voting";

const pollSchema = { params: idParams, response: { 200: pollView } };

export const pollRoutes: Routes = (api, ctx) => {
  api.put(
    "/polls/:id/vote",
    { schema: { operationId: "vote", body: z.object({ optionId: uuid }), ...pollSchema } },
    ({ viewer, params, body }) => vote(ctx, viewer, params.id, body.optionId),
  );

  api.post(
    "/polls/:id/close",
    { schema: { operationId: "closePoll", ...pollSchema } },
    ({ viewer, params }) => closePoll(ctx, viewer, params.id),
  );
};
