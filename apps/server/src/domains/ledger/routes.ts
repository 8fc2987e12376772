import * as z from "zod";
import { settleRequests } from "#domains/requests/settling";
import { pageOf, pageQuery } from "#shared/paging";
import { idParams, type Routes } from "#shared/routes";
import { createPayout, exportPayout, listPayable, listPayouts, markPayoutPaid } from "./payouts";
import { ledgerTotals, listLedger } from "./statement";
import { ledgerEntryView, ledgerTotalView, payoutLineView, payoutView } from "./views";

export const ledgerRoutes: Routes = (api, ctx) => {
  const config = { access: "staff" } as const;

  api.get(
    "/me/ledger",
    {
      schema: {
        operationId: "listLedger",
        querystring: pageQuery,
        response: { 200: pageOf(ledgerEntryView).extend({ totals: z.array(ledgerTotalView) }) },
      },
    },
    async ({ viewer, query }) => {
      await settleRequests(ctx, viewer.id);
      const page = await listLedger(ctx, viewer, query.cursor);
      return { ...page, totals: await ledgerTotals(ctx, viewer) };
    },
  );

  api.get(
    "/moderation/payable",
    { config, schema: { operationId: "listPayable", response: { 200: pageOf(payoutLineView) } } },
    async () => ({ items: await listPayable(ctx), nextCursor: null }),
  );

  api.get(
    "/moderation/payouts",
    {
      config,
      schema: {
        operationId: "listPayouts",
        querystring: pageQuery,
        response: { 200: pageOf(payoutView) },
      },
    },
    ({ query }) => listPayouts(ctx, query.cursor),
  );

  api.post(
    "/moderation/payouts",
    {
      config,
      schema: {
        operationId: "createPayout",
        body: idParams.partial(),
        response: { 200: payoutView },
      },
    },
    ({ body }) => createPayout(ctx, body.id),
  );

  api.get(
    "/moderation/payouts/:id/csv",
    { config, schema: { operationId: "exportPayout", params: idParams } },
    async ({ params }, reply) =>
      reply.type("text/csv; charset=utf-8").send(await exportPayout(ctx, params.id)),
  );

  api.post(
    "/moderation/payouts/:id/paid",
    {
      config,
      schema: { operationId: "markPayoutPaid", params: idParams, response: { 200: payoutView } },
    },
    ({ params }) => markPayoutPaid(ctx, params.id),
  );
};
