import { BILLING_STORES, type BillingStore } from "@dfc/rules/money";
import { and, desc, eq, isNotNull, isNull, lte, or, type SQL, sql } from "drizzle-orm";
import { recordOwedCredit } from "#domains/ledger/entries";
import type { Context } from "#shared/context";
import type { Job } from "#shared/job";
import { found } from "#shared/refusal";
import { asViewer } from "#shared/visibility";
import { applyEvent, IS_CUT_OFF, saveRequest, withRequest } from "./life";
import { feedbackRequests, purchases } from "./tables";

const involves = (personId?: string): SQL | undefined =>
  personId
    ? or(eq(feedbackRequests.requesterId, personId), eq(feedbackRequests.designerId, personId))
    : undefined;

const noteStoreFailure =
  (ctx: Context) =>
  (error: unknown): void =>
    ctx.log.warn({ err: error }, "a store did not answer, and will be asked again");

/** A refund that fails stays due. Each store makes a repeated call harmless. */
const sendRefunds = async (ctx: Context, personId?: string): Promise<void> => {
  const isDue = eq(feedbackRequests.refundState, "due");
  const due = await ctx.db
    .select({ request: feedbackRequests, purchase: purchases })
    .from(feedbackRequests)
    .innerJoin(purchases, eq(purchases.id, feedbackRequests.purchaseId))
    .where(and(isDue, involves(personId)));
  for (const { request, purchase } of due) {
    const refund = ctx.stores[purchase.store]?.refund;
    if (!refund) continue;
    await refund(purchase).then(async () => {
      await saveRequest(ctx, request, { refundState: "refunded" });
      ctx.signals.send({
        kind: "person",
        userId: request.requesterId,
        event: { type: "request", requestId: request.id, status: request.status },
      });
    }, noteStoreFailure(ctx));
  }
};

/**
 * Ends the open requests that have lapsed or been cut off: one person's, or everyone's. Reads call
 * it too, so that a deadline holds to the second.
 */
export const endStrandedRequests = async (ctx: Context, personId?: string): Promise<number> => {
  const stranded = await ctx.db
    .select({ id: feedbackRequests.id })
    .from(feedbackRequests)
    .where(
      and(
        isNotNull(feedbackRequests.deadline),
        involves(personId),
        or(lte(feedbackRequests.deadline, ctx.clock.now()), IS_CUT_OFF),
      ),
    )
    .execute(asViewer(null));
  for (const { id } of stranded) await withRequest(ctx, id, async () => {});
  return stranded.length;
};

export const settleRequests = async (ctx: Context, personId?: string): Promise<void> => {
  await endStrandedRequests(ctx, personId);
  await sendRefunds(ctx, personId);
};

/** The store has given the money back by itself: reverse what it paid for, and any credit. */
export const recordStoreRefunds = async (
  ctx: Context,
  store: BillingStore,
  transactionIds: string[],
): Promise<void> => {
  const isRefunded = and(
    eq(purchases.store, store),
    sql`store_transaction_id = any(${sql.param(transactionIds)})`,
  );
  await ctx.db
    .update(purchases)
    .set({ isCredit: false, refundedByStoreAt: ctx.clock.now() })
    .where(and(isRefunded, isNull(purchases.refundedByStoreAt)));
  const funded = await ctx.db
    .select({ id: feedbackRequests.id })
    .from(feedbackRequests)
    .innerJoin(purchases, eq(purchases.id, feedbackRequests.purchaseId))
    .where(and(isRefunded, sql`refund_state is distinct from 'refunded'`));
  for (const { id } of funded) {
    await withRequest(
      ctx,
      id,
      async (deal) =>
        deal.request.refundState === "refunded" || applyEvent(ctx, deal, "store_refund"),
    );
  }
};

const talkToStores = async (ctx: Context): Promise<void> => {
  for (const purchase of await ctx.db.select().from(purchases).where(sql`needs_acknowledging`)) {
    await ctx.stores[purchase.store]
      ?.acknowledge?.(purchase)
      .then(
        () =>
          ctx.db
            .update(purchases)
            .set({ needsAcknowledging: false })
            .where(eq(purchases.id, purchase.id)),
        noteStoreFailure(ctx),
      );
  }
  for (const name of BILLING_STORES) {
    await ctx.stores[name]
      ?.listRefunded?.()
      .then((ids) => recordStoreRefunds(ctx, name, ids), noteStoreFailure(ctx));
  }
};

/** A deleted account can't use its credits, so each becomes money owed. */
export const oweUnusedCredits = (ctx: Context, buyerId: string): Promise<void> =>
  ctx.transaction(async () => {
    const credits = await ctx.db
      .update(purchases)
      .set({ isCredit: false })
      .where(and(eq(purchases.buyerId, buyerId), purchases.isCredit))
      .returning();
    for (const { id, amountMinor, currency, isTest } of credits.filter(
      (credit) => !credit.isTest,
    )) {
      const last = found(
        await ctx.db
          .select()
          .from(feedbackRequests)
          .where(eq(feedbackRequests.purchaseId, id))
          .orderBy(desc(feedbackRequests.createdAt)),
      );
      await recordOwedCredit(ctx, {
        requestId: last.id,
        designerId: buyerId,
        grossMinor: amountMinor,
        currency,
        isTest,
      });
    }
  });

export const requestJobs: Job[] = [
  { name: "settle requests", schedule: "*/20 * * * * *", run: (ctx) => settleRequests(ctx) },
  {
    name: "acknowledge purchases and ask for refunds",
    schedule: "*/30 * * * *",
    run: talkToStores,
  },
];
