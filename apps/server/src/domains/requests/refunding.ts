import type { BillingStore } from "@dfc/rules/money";
import { and, desc, eq, isNull, sql } from "drizzle-orm";
import { recordOwedCredit } from "#domains/ledger/entries";
import type { Context } from "#shared/context";
import { found } from "#shared/refusal";
import { applyEvent, saveRequest, withRequest } from "./life";
import { feedbackRequests, purchases, type RequestRow, storeRefunds } from "./tables";

/** The money that was due has gone back. The request keeps the status that it ended with. */
export const markRefunded = async (ctx: Context, request: RequestRow): Promise<void> => {
  await saveRequest(ctx, request, { refundState: "refunded" });
  ctx.signals.send({
    kind: "person",
    userId: request.requesterId,
    event: { type: "request", requestId: request.id, status: request.status },
  });
};

/**
 * Holds back the store's reports until the transaction ends, so that a refund is either seen here
 * or finds the purchase that the transaction records.
 */
export const isReportedRefunded = async (
  ctx: Context,
  store: BillingStore,
  transactionId: string,
): Promise<boolean> => {
  await ctx.db.execute(sql`select pg_advisory_xact_lock_shared(hashtext(${store}))`);
  const reports = await ctx.db.$count(
    storeRefunds,
    and(eq(storeRefunds.store, store), eq(storeRefunds.storeTransactionId, transactionId)),
  );
  return reports > 0;
};

/** The store has given the money back: reverse what it paid for, and any credit. Safe to repeat. */
export const recordStoreRefunds = async (
  ctx: Context,
  store: BillingStore,
  transactionIds: string[],
): Promise<void> => {
  if (transactionIds.length === 0) return;
  const ids = sql`${sql.param(transactionIds)}::text[]`;
  const now = ctx.clock.now();
  await ctx.transaction(async () => {
    await ctx.db.execute(sql`select pg_advisory_xact_lock(hashtext(${store}))`);
    await ctx.db
      .insert(storeRefunds)
      .select(sql`select ${store}, unnest(${ids}), ${now}::timestamptz`)
      .onConflictDoNothing();
  });

  const isRefunded = and(eq(purchases.store, store), sql`store_transaction_id = any(${ids})`);
  await ctx.db
    .update(purchases)
    .set({ isCredit: false, refundedByStoreAt: now })
    .where(and(isRefunded, isNull(purchases.refundedByStoreAt)));
  const funded = await ctx.db
    .select({ id: feedbackRequests.id })
    .from(feedbackRequests)
    .innerJoin(purchases, eq(purchases.id, feedbackRequests.purchaseId))
    .where(and(isRefunded, sql`refund_state is distinct from 'refunded'`));
  for (const { id } of funded) {
    await withRequest(ctx, id, async (deal) => {
      const { refundState } = deal.request;
      // Google also lists the refunds that we asked for.
      if (refundState === "due") await markRefunded(ctx, deal.request);
      else if (refundState !== "refunded") await applyEvent(ctx, deal, "store_refund");
    });
  }
};

/** A deleted account can't use its credits, so each that cost real money becomes money owed. */
export const oweUnusedCredits = (ctx: Context): Promise<void> =>
  ctx.transaction(async () => {
    const credits = await ctx.db
      .update(purchases)
      .set({ isCredit: false })
      .where(sql`is_credit and (select deleted_at is not null from users where id = buyer_id)`)
      .returning();
    for (const { id, buyerId, amountMinor, currency, isTest } of credits) {
      if (isTest) continue;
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
