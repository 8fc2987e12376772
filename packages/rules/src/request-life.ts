import { OPEN_REQUEST_STATUSES, type RequestStatus } from "./request-status";
import { addMs, DAY_MS, HOUR_MS } from "./time";

export const ACCEPT_WINDOW_HOURS = 48;

export const REQUEST_ROLES = ["requester", "designer"] as const;
export type RequestRole = (typeof REQUEST_ROLES)[number];

/** `credited` is how the App Store's payments come back, since Apple lets no developer refund. */
export const REFUND_STATES = ["due", "refunded", "credited"] as const;

/**
 * `unavailable` covers a block, a deleted account, a moderator's decision and an order that went
 * stale before it was paid. They share one word, so that a refund never tells of a block.
 */
export const REFUND_REASONS = [
  "declined",
  "expired",
  "cancelled",
  "overdue",
  "unavailable",
  "duplicate",
  "store_refund",
] as const;
export type RefundReason = (typeof REFUND_REASONS)[number];

/** Every event but the first two is also the reason for a refund. */
export type RequestEvent = "accepted" | "delivered" | RefundReason;

const TRANSITIONS: Record<RequestEvent, Partial<Record<RequestStatus, RequestStatus>>> = {
  accepted: { paid: "accepted" },
  declined: { paid: "declined" },
  expired: { paid: "expired" },
  cancelled: { paid: "refunded" },
  duplicate: { paid: "refunded" },
  delivered: { accepted: "delivered" },
  overdue: { accepted: "refunded" },
  unavailable: { paid: "refunded", accepted: "refunded" },
  store_refund: {
    paid: "refunded",
    accepted: "refunded",
    declined: "refunded",
    delivered: "refunded",
    expired: "refunded",
    refunded: "refunded",
  },
};

/** The events that a person causes, and who may. */
export const EVENT_ACTORS = {
  accepted: "designer",
  declined: "designer",
  delivered: "designer",
  cancelled: "requester",
} as const satisfies Partial<Record<RequestEvent, RequestRole>>;
export type PersonalEvent = keyof typeof EVENT_ACTORS;

type RequestTiming = { status: RequestStatus; acceptBy: Date; dueAt: Date };

export const isRequestOpen = (status: RequestStatus): boolean =>
  OPEN_REQUEST_STATUSES.some((open) => open === status);

export const dueAfterAccepting = (acceptedAt: Date, turnaroundDays: number): Date =>
  addMs(acceptedAt, turnaroundDays * DAY_MS);

/** Until the designer accepts, `dueAt` is the latest that it can be. */
export const timingAtPayment = (paidAt: Date, turnaroundDays: number): RequestTiming => {
  const acceptBy = addMs(paidAt, ACCEPT_WINDOW_HOURS * HOUR_MS);
  return { status: "paid", acceptBy, dueAt: dueAfterAccepting(acceptBy, turnaroundDays) };
};

/** Accepting always brings `dueAt` forward, so `dueAt` tells whether and when that happened. */
export const acceptedAtOf = (paidAt: Date, dueAt: Date, turnaroundDays: number): Date | null =>
  dueAt < timingAtPayment(paidAt, turnaroundDays).dueAt
    ? addMs(dueAt, -turnaroundDays * DAY_MS)
    : null;

/** When the designer must next have acted, or null once the request has ended. */
export const nextDeadline = ({ status, acceptBy, dueAt }: RequestTiming): Date | null => {
  if (!isRequestOpen(status)) return null;
  return status === "paid" ? acceptBy : dueAt;
};

/** The event that time alone has caused, if any. A deadline's own instant is too late. */
export const lapseOf = (request: RequestTiming, now: Date): "expired" | "overdue" | null => {
  const deadline = nextDeadline(request);
  if (deadline === null || now < deadline) return null;
  return request.status === "paid" ? "expired" : "overdue";
};

/** The status that an event leads to, or null where it cannot happen at this moment. */
export const statusAfter = (
  request: RequestTiming,
  event: RequestEvent,
  now: Date,
): RequestStatus | null => {
  const lapse = lapseOf(request, now);
  const isLapseEvent = event === "expired" || event === "overdue";
  const isTimely = lapse === null ? !isLapseEvent : event === lapse || event === "store_refund";
  return (isTimely && TRANSITIONS[event][request.status]) || null;
};
