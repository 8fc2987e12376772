import { decisionInput, reportInput } from "@dfc/rules/inputs/safety";
import { personView } from "#domains/people/views";
import { pageOf, pageQuery } from "#shared/paging";
import { idParams, OK, okView, type Routes } from "#shared/routes";
import { block, listBlocked, unblock } from "./blocking";
import { listDecisions, listQueue } from "./cases";
import { getConduct } from "./conduct";
import { decide } from "./moderating";
import { report } from "./reporting";
import { caseView, conductView, decisionView } from "./views";

export const safetyRoutes: Routes = (api, ctx) => {
  const config = { access: "staff" } as const;
  const response = { 200: okView };

  api.put(
    "/users/:id/block",
    { schema: { operationId: "block", params: idParams, response } },
    ({ viewer, params }) => block(ctx, viewer, params.id).then(() => OK),
  );

  api.delete(
    "/users/:id/block",
    { schema: { operationId: "unblock", params: idParams, response } },
    ({ viewer, params }) => unblock(ctx, viewer, params.id).then(() => OK),
  );

  api.get(
    "/me/blocked",
    {
      schema: {
        operationId: "listBlocked",
        querystring: pageQuery,
        response: { 200: pageOf(personView) },
      },
    },
    ({ viewer, query }) => listBlocked(ctx, viewer, query.cursor),
  );

  api.post(
    "/reports",
    { schema: { operationId: "report", body: reportInput, response } },
    ({ viewer, body }) => report(ctx, viewer, body).then(() => OK),
  );

  api.get(
    "/moderation/queue",
    {
      config,
      schema: {
        operationId: "listQueue",
        querystring: pageQuery,
        response: { 200: pageOf(caseView) },
      },
    },
    ({ viewer, query }) => listQueue(ctx, viewer, query.cursor),
  );

  api.get(
    "/moderation/decisions",
    {
      config,
      schema: {
        operationId: "listDecisions",
        querystring: pageQuery,
        response: { 200: pageOf(decisionView) },
      },
    },
    ({ viewer, query }) => listDecisions(ctx, viewer, query.cursor),
  );

  api.get(
    "/moderation/users/:id",
    {
      config,
      schema: { operationId: "getConduct", params: idParams, response: { 200: conductView } },
    },
    ({ viewer, params }) => getConduct(ctx, viewer, params.id),
  );

  api.post(
    "/moderation/decisions",
    { config, schema: { operationId: "decide", body: decisionInput, response } },
    ({ viewer, body }) => decide(ctx, viewer, body).then(() => OK),
  );
};
