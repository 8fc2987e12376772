import { request } from "@test/requests";
import { timelineOf } from "./timeline";

const PAID = Date.parse("2027-01-01T09:00:00.000Z");
const ACCEPTED = { dueAt: "2027-01-04T15:00:00.000Z", deadline: null };
const stepsOf = (changes) =>
  timelineOf(request(changes, PAID)).map(({ name, state }) => `${name} ${state}`);

test("a paid request looks ahead to the answer and the delivery", () => {
  expect(stepsOf({})).toEqual(["paid done", "accepted next", "delivered later"]);
});

test("an accepted request says when it was accepted", () => {
  const accepted = request({ ...ACCEPTED, status: "accepted", deadline: ACCEPTED.dueAt }, PAID);
  expect(timelineOf(accepted).slice(1)).toEqual([
    { name: "accepted", state: "done", at: "2027-01-01T15:00:00.000Z" },
    { name: "delivered", state: "next", at: ACCEPTED.dueAt },
  ]);
});

test("a request that was called off says when", () => {
  const calledOffAt = "2027-01-02T10:30:00.000Z";
  const declined = { status: "declined", deadline: null, refund: { reason: "declined" } };
  expect(timelineOf(request({ ...declined, calledOffAt }, PAID)).at(-1)).toEqual({
    name: "declined",
    state: "ended",
    at: calledOffAt,
  });
});

test("an ended request keeps the steps that it reached", () => {
  const ended = {
    status: "refunded",
    deadline: null,
    refund: { state: "due", reason: "unavailable" },
  };
  expect(stepsOf(ended)).toEqual(["paid done", "unavailable ended"]);
  expect(stepsOf({ ...ended, ...ACCEPTED })).toEqual([
    "paid done",
    "accepted done",
    "unavailable ended",
  ]);
});
