import type { StyleId } from "@dfc/rules/catalog";
import type { NotificationType } from "@dfc/rules/notifications";
import type { EventKind } from "@dfc/rules/reputation";
import {
  EVENT_ACTORS,
  isRequestOpen,
  lapseOf,
  nextDeadline,
  type PersonalEvent,
  type RefundReason,
  type RequestEvent,
  statusAfter,
} from "@dfc/rules/request-life";
import type { RequestStatus } from "@dfc/rules/request-status";
import { eq, sql } from "drizzle-orm";
import { addToTrack } from "#domains/designers/settings";
import { reverseEntries } from "#domains/ledger/entries";
import { notify } from "#domains/notifications/notify";
import { lockPeople } from "#domains/people/follows";
import { award, withdrawWhere } from "#domains/reputation/scoring";
import type { Context } from "#shared/context";
import { found, Refusal } from "#shared/refusal";
import { asViewer, canSeePerson } from "#shared/visibility";
import { feedbackRequests, type OrderRow, orders, purchases, type RequestRow } from "./tables";

export type Deal = { request: RequestRow; order: OrderRow; styles: StyleId[] };

const NOTICES: Record<RequestStatus, NotificationType> = {
  paid: "request_paid",
  accepted: "request_accepted",
  declined: "request_declined",
  delivered: "request_delivered",
  expired: "request_expired",
  refunded: "request_refunded",
};

/** A block, a deleted account or a moderator has come between the two. */
export const IS_CUT_OFF = sql<boolean>`not exists (select from dilemmas
  where dilemmas.id = feedback_requests.dilemma_id and dilemmas.hidden_at is null and dilemmas.deleted_at is null
    and ${canSeePerson(sql`feedback_requests.requester_id`, { id: sql`feedback_requests.designer_id`, isStaff: sql`false` })}
    and ${canSeePerson(sql`feedback_requests.designer_id`)})`;

/** Tells both people's screens, and notifies whoever did not cause it. */
export const announceRequest = async (
  ctx: Context,
  request: RequestRow,
  actorId?: string,
  type = NOTICES[request.status],
  reason?: RefundReason,
): Promise<void> => {
  const people = [request.requesterId, ...(request.hasStood ? [request.designerId] : [])];
  await notify(ctx, people, {
    type,
    targetId: request.id,
    dilemmaId: request.dilemmaId,
    actorId,
    detail: reason,
  });
  for (const userId of people)
    ctx.signals.send({
      kind: "person",
      userId,
      event: { type: "request", requestId: request.id, status: request.status },
    });
};

export const awardDesigner = (
  ctx: Context,
  { request, order, styles }: Deal,
  kind: EventKind,
): Promise<void> =>
  award(ctx, {
    userId: request.designerId,
    kind,
    giverId: request.requesterId,
    sourceId: request.id,
    dilemmaId: order.keepPrivate ? null : request.dilemmaId,
    styles,
  });

export const saveRequest = async (
  ctx: Context,
  { id }: RequestRow,
  columns: Partial<RequestRow>,
): Promise<RequestRow> =>
  found(
    await ctx.db
      .update(feedbackRequests)
      .set(columns)
      .where(eq(feedbackRequests.id, id))
      .returning(),
  );

/** Reverses the earning, and says how the money goes back. A job sends what is then due. */
const giveBack = async (
  ctx: Context,
  request: RequestRow,
  reason: RefundReason,
): Promise<RequestRow["refundState"]> => {
  await reverseEntries(ctx, request.id);
  if (reason === "store_refund") return "refunded";
  const purchase = found(
    await ctx.db.select().from(purchases).where(eq(purchases.id, request.purchaseId)).for("update"),
  );
  const store = ctx.stores[purchase.store];
  if (purchase.refundedByStoreAt || store?.isPretend) return "refunded";
  if (!store || store.refund) return "due";
  await ctx.db.update(purchases).set({ isCredit: true }).where(eq(purchases.id, purchase.id));
  return "credited";
};

/** The one place where a request changes status. Needs the lock of `withRequest`. */
export const applyEvent = async (
  ctx: Context,
  deal: Deal,
  event: RequestEvent,
  columns: Partial<RequestRow> = {},
): Promise<RequestRow> => {
  const { request } = deal;
  const now = ctx.clock.now();
  const status = statusAfter(request, event, now);
  if (!status) throw new Refusal("request_ended");
  const reason = event === "accepted" || event === "delivered" ? undefined : event;
  const refund = reason && {
    refundState: await giveBack(ctx, request, reason),
    refundReason: request.refundReason ?? reason,
    // A lapse dates from its deadline, however late it is noticed.
    calledOffAt: request.calledOffAt ?? (lapseOf(request, now) ? request.deadline : now),
  };
  const saved = await saveRequest(ctx, request, {
    ...columns,
    ...refund,
    status,
    deadline: nextDeadline({ ...request, ...columns, status }),
  });

  if (event === "overdue") {
    await awardDesigner(ctx, deal, "missed");
    await addToTrack(ctx, request.designerId, { missedCount: 1 });
  }
  if (event === "store_refund")
    await withdrawWhere(
      ctx,
      { userId: request.designerId, sourceId: request.id },
      sql`points >= 0`,
    );
  const actor = EVENT_ACTORS[event as PersonalEvent];
  await announceRequest(ctx, saved, actor && request[`${actor}Id`], NOTICES[status], reason);
  return saved;
};

/**
 * Runs `work` in a transaction that holds both people, which is what makes changes to their
 * requests take turns. What time or a block has already decided is applied first.
 */
export const withRequest = <Result>(
  ctx: Context,
  id: string,
  work: (deal: Deal) => Promise<Result>,
): Promise<Result> =>
  ctx.transaction(async () => {
    const read = async (): Promise<Deal & { isCutOff: boolean }> =>
      found(
        await ctx.db
          .select({
            request: feedbackRequests,
            order: orders,
            styles: sql<
              StyleId[]
            >`coalesce((select styles from dilemmas where id = orders.dilemma_id), '{}')`,
            isCutOff: IS_CUT_OFF,
          })
          .from(feedbackRequests)
          .innerJoin(orders, eq(orders.id, feedbackRequests.orderId))
          .where(eq(feedbackRequests.id, id))
          .execute(asViewer(null)),
      );
    const { order } = await read();
    await lockPeople(ctx, [order.requesterId, order.designerId]);
    const deal = await read();
    const isStranded = deal.isCutOff && isRequestOpen(deal.request.status);
    const event = lapseOf(deal.request, ctx.clock.now()) ?? (isStranded ? "unavailable" : null);
    return work(event ? { ...deal, request: await applyEvent(ctx, deal, event) } : deal);
  });
