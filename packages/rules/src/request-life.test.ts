import { describe, expect, test } from "vitest";
import {
  dueAfterAccepting,
  lapseOf,
  REFUND_REASONS,
  type RequestEvent,
  statusAfter,
  timingAtPayment,
} from "./request-life";
import { REQUEST_STATUSES } from "./request-status";
import { addMs } from "./time";

const PAID_AT = new Date("2027-03-01T12:00:00Z");
const paid = timingAtPayment(PAID_AT, 3);
const EVENTS: RequestEvent[] = ["accepted", "delivered", ...REFUND_REASONS];

const movesAt = (now: Date) =>
  REQUEST_STATUSES.flatMap((status) =>
    EVENTS.filter((event) => event !== "store_refund").flatMap((event) => {
      const next = statusAfter({ ...paid, status }, event, now);
      return next ? [`${status} + ${event} = ${next}`] : [];
    }),
  );

describe("a request's life", () => {
  test("before any deadline, these are the only moves", () => {
    expect(movesAt(PAID_AT)).toEqual([
      "paid + accepted = accepted",
      "paid + declined = declined",
      "paid + cancelled = refunded",
      "paid + unavailable = refunded",
      "paid + duplicate = refunded",
      "accepted + delivered = delivered",
      "accepted + unavailable = refunded",
    ]);
  });

  test("after the deadlines, a request can only lapse", () => {
    expect(movesAt(paid.dueAt)).toEqual([
      "paid + expired = expired",
      "accepted + overdue = refunded",
    ]);
  });

  test.each(REQUEST_STATUSES)("a store's refund ends a %s request at any time", (status) => {
    expect(statusAfter({ ...paid, status }, "store_refund", PAID_AT)).toBe("refunded");
    expect(statusAfter({ ...paid, status }, "store_refund", paid.dueAt)).toBe("refunded");
  });

  test("it is due at the latest possible time, then at acceptance plus the turnaround", () => {
    expect(paid.acceptBy).toEqual(new Date("2027-03-03T12:00:00Z"));
    expect(paid.dueAt).toEqual(new Date("2027-03-06T12:00:00Z"));
    expect(dueAfterAccepting(PAID_AT, 3)).toEqual(new Date("2027-03-04T12:00:00Z"));
  });

  test("deadlines hold to the millisecond", () => {
    const accepted = { ...paid, status: "accepted" } as const;
    expect(lapseOf(paid, addMs(paid.acceptBy, -1))).toBeNull();
    expect(lapseOf(paid, paid.acceptBy)).toBe("expired");
    expect(lapseOf(accepted, addMs(paid.dueAt, -1))).toBeNull();
    expect(lapseOf(accepted, paid.dueAt)).toBe("overdue");
  });
});
