import { randomUUID } from "node:crypto";
import type { PurchaseInput } from "@dfc/rules/inputs/request";
import { grossOf } from "@dfc/rules/money";
import { nextDeadline, timingAtPayment } from "@dfc/rules/request-life";
import { and, eq, or } from "drizzle-orm";
import { recordEarning } from "#domains/ledger/entries";
import { lockPeople } from "#domains/people/follows";
import type { Context } from "#shared/context";
import { found, Refusal } from "#shared/refusal";
import type { Viewer } from "#shared/viewer";
import { announceRequest, applyEvent } from "./life";
import { presentOrder, termsFor } from "./ordering";
import { getRequest } from "./reading";
import { isReportedRefunded } from "./refunding";
import { settleRequests } from "./settling";
import {
  feedbackRequests,
  type OrderRow,
  orders,
  type PurchaseRow,
  purchases,
  type RequestRow,
} from "./tables";
import type { RequestView } from "./views";

const findOrder = async (ctx: Context, viewer: Viewer, id: string): Promise<OrderRow> =>
  found(
    await ctx.db
      .select()
      .from(orders)
      .where(and(eq(orders.id, id), eq(orders.requesterId, viewer.id))),
  );

const requestsOf = (ctx: Context, order: OrderRow): Promise<RequestRow[]> =>
  ctx.db.select().from(feedbackRequests).where(eq(feedbackRequests.orderId, order.id));

/** Money has been taken, so a request is always made. If it may not stand, it is refunded at once. */
const openRequest = async (
  ctx: Context,
  order: OrderRow,
  purchase: PurchaseRow,
  isDuplicate: boolean,
): Promise<string> => {
  const terms = await termsFor(ctx, order);
  const hasStood = !isDuplicate && typeof terms !== "string";
  const { requesterId, designerId, dilemmaId } = order;
  const createdAt = ctx.clock.now();
  const timing = timingAtPayment(createdAt, order.turnaroundDays);
  const request = found(
    await ctx.db
      .insert(feedbackRequests)
      .values({
        ...timing,
        deadline: nextDeadline(timing),
        id: randomUUID(),
        orderId: order.id,
        purchaseId: purchase.id,
        requesterId,
        designerId,
        dilemmaId,
        hasStood,
        createdAt,
      })
      .returning(),
  );
  if (!hasStood) {
    const reason = isDuplicate || terms === "request_already_open" ? "duplicate" : "unavailable";
    await applyEvent(ctx, { request, order, styles: [] }, reason);
    return request.id;
  }

  await recordEarning(ctx, {
    requestId: request.id,
    designerId,
    grossMinor: purchase.grossMinor,
    currency: purchase.currency,
    isTest: purchase.isTest,
  });
  await announceRequest(ctx, request, requesterId);
  return request.id;
};

/** `fund` returns the id of the request that pays for the order, new or already made. */
const payOrder = async (
  ctx: Context,
  viewer: Viewer,
  order: OrderRow,
  fund: (earlier: RequestRow[]) => Promise<string>,
): Promise<RequestView> => {
  const id = await ctx.transaction(async () => {
    await lockPeople(ctx, [order.requesterId, order.designerId]);
    return fund(await requestsOf(ctx, order));
  });
  return getRequest(ctx, viewer, id);
};

/** The request that this purchase has already made for this order. */
const findRecorded = async (
  ctx: Context,
  orderId: string,
  { store, storeTransactionId, purchaseToken }: PurchaseInput,
): Promise<string | undefined> => {
  const [recorded] = await ctx.db
    .select({ id: feedbackRequests.id })
    .from(feedbackRequests)
    .innerJoin(purchases, eq(purchases.id, feedbackRequests.purchaseId))
    .where(
      and(
        eq(feedbackRequests.orderId, orderId),
        eq(purchases.orderId, orderId),
        eq(purchases.store, store),
        or(
          eq(purchases.storeTransactionId, storeTransactionId),
          purchaseToken ? eq(purchases.purchaseToken, purchaseToken) : undefined,
        ),
      ),
    );
  return recorded?.id;
};

export const confirmOrder = async (
  ctx: Context,
  viewer: Viewer,
  orderId: string,
  claim: PurchaseInput,
): Promise<RequestView> => {
  const order = await findOrder(ctx, viewer, orderId);
  // A replay needs no word from the store, which may be down or have refunded it since.
  const recordedId = await findRecorded(ctx, orderId, claim);
  if (recordedId) return getRequest(ctx, viewer, recordedId);

  const store = ctx.stores[claim.store];
  if (!store) throw new Refusal("store_not_offered", "store");
  const verified = await store.verify(claim, presentOrder(order)).catch((cause) => {
    throw new Refusal("store_unavailable", undefined, { cause });
  });
  if (typeof verified === "string") throw new Refusal(verified);

  return payOrder(ctx, viewer, order, async (earlier) => {
    const isRefunded = await isReportedRefunded(ctx, claim.store, verified.storeTransactionId);
    const grossMinor = grossOf(verified.amountMinor - verified.taxMinor, store.feePercent);
    const purchase = found(
      await ctx.db
        .insert(purchases)
        .values({
          ...verified,
          id: randomUUID(),
          store: claim.store,
          orderId,
          buyerId: viewer.id,
          grossMinor,
          needsAcknowledging: Boolean(store.acknowledge),
        })
        .onConflictDoUpdate({
          target: [purchases.store, purchases.storeTransactionId],
          set: { store: claim.store },
        })
        .returning(),
    );
    if (purchase.orderId !== orderId) throw new Refusal("purchase_used");
    const made = earlier.find((request) => request.purchaseId === purchase.id);
    if (made) return made.id;
    if (isRefunded) throw new Refusal("purchase_cancelled");
    return openRequest(ctx, order, purchase, earlier.length > 0);
  });
};

/** The one way that a transaction pays for a second order. */
export const payWithCredit = async (
  ctx: Context,
  viewer: Viewer,
  orderId: string,
): Promise<RequestView> => {
  const order = await findOrder(ctx, viewer, orderId);
  await settleRequests(ctx, viewer.id);
  return payOrder(ctx, viewer, order, async ([earlier]) => {
    if (earlier) return earlier.id;
    const [credit] = await ctx.db
      .select()
      .from(purchases)
      .where(
        and(
          eq(purchases.buyerId, viewer.id),
          purchases.isCredit,
          eq(purchases.priceTierId, order.priceTierId),
        ),
      )
      .limit(1)
      .for("update");
    if (!credit) throw new Refusal("no_credit");
    await ctx.db.update(purchases).set({ isCredit: false }).where(eq(purchases.id, credit.id));
    return openRequest(ctx, order, credit, false);
  });
};
