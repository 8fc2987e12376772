import { BILLING_STORES } from "@dfc/rules/money";
import { eq, sql } from "drizzle-orm";
import type { Context } from "#shared/context";
import type { Job } from "#shared/job";
import { markRefunded, recordStoreRefunds } from "./refunding";
import { settleRequests } from "./settling";
import { feedbackRequests, purchases } from "./tables";

const noteStoreFailure =
  (ctx: Context) =>
  (error: unknown): void =>
    ctx.log.warn({ err: error }, "a store did not answer, and will be asked again");

/** A refund that fails stays due. Each store makes a repeated call harmless. */
const sendRefunds = async (ctx: Context): Promise<void> => {
  const due = await ctx.db
    .select({ request: feedbackRequests, purchase: purchases })
    .from(feedbackRequests)
    .innerJoin(purchases, eq(purchases.id, feedbackRequests.purchaseId))
    .where(eq(feedbackRequests.refundState, "due"));
  for (const { request, purchase } of due) {
    await ctx.stores[purchase.store]
      ?.refund?.(purchase)
      .then(() => markRefunded(ctx, request), noteStoreFailure(ctx));
  }
};

const acknowledgePurchases = async (ctx: Context): Promise<void> => {
  for (const purchase of await ctx.db.select().from(purchases).where(sql`needs_acknowledging`)) {
    const markDone = ctx.db
      .update(purchases)
      .set({ needsAcknowledging: false })
      .where(eq(purchases.id, purchase.id));
    await ctx.stores[purchase.store]
      ?.acknowledge?.(purchase)
      .then(() => markDone.execute(), noteStoreFailure(ctx));
  }
};

const pollRefunds = async (ctx: Context): Promise<void> => {
  for (const name of BILLING_STORES) {
    await ctx.stores[name]
      ?.listRefunded?.()
      .then((ids) => recordStoreRefunds(ctx, name, ids), noteStoreFailure(ctx));
  }
};

/** Only jobs send refunds, each job by itself, so a store's outage holds up nobody and no deadline. */
export const requestJobs: Job[] = [
  { name: "settle requests", schedule: "*/20 * * * * *", run: (ctx) => settleRequests(ctx) },
  { name: "send refunds", schedule: "*/20 * * * * *", run: sendRefunds },
  // Google allows three days, but only three minutes for a licence tester's purchase.
  { name: "acknowledge purchases", schedule: "*/20 * * * * *", run: acknowledgePurchases },
  { name: "ask for the stores' refunds", schedule: "*/30 * * * *", run: pollRefunds },
];
