import fc from "fast-check";
import { expect, test } from "vitest";
import {
  EVENT_KINDS,
  EVENT_POINTS,
  levelOf,
  progressOf,
  scoreOf,
  totalsAfter,
  totalsOf,
} from "./reputation";
import { DAY_MS, HOUR_MS } from "./time";

test.each([
  [-10, 0, "newcomer"],
  [24, 2, "newcomer"],
  [5000, 1, "newcomer"],
  [25, 2, "contributor"],
  [150, 7, "contributor"],
  [150, 8, "trusted"],
  [600, 25, "expert"],
  [2000, 75, "master"],
])("%i points and %i people helped make a %s", (points, peopleHelped, level) => {
  expect(levelOf({ points, peopleHelped })).toBe(level);
});

test("progress says what is missing, and is never full or negative on the way", () => {
  expect(progressOf({ points: 75, peopleHelped: 1 })).toEqual({
    next: "contributor",
    missingPoints: 0,
    missingPeople: 1,
    share: 0.75,
  });
  expect(progressOf({ points: -10, peopleHelped: 0 })).toMatchObject({
    missingPoints: 35,
    share: 0,
  });
  expect(progressOf({ points: 2000, peopleHelped: 75 })).toBeUndefined();
});

test("no 30 days hold more than 75 from one giver, nor any day more than 40 from members", () => {
  const cause = fc.record({
    kind: fc.oneof(
      { arbitrary: fc.constant("member_helpful"), weight: 3 },
      fc.constantFrom(...EVENT_KINDS),
    ),
    giverId: fc.constantFrom("a", "b", "c"),
    waitHours: fc.constantFrom(...Array(20).fill(0), 1, 23, 24, 29 * 24),
    /** An earlier line to withdraw, or to restore. */
    toggled: fc.nat(),
  });
  const check = (causes) => {
    const history = [];
    const standing = () => history.filter((line) => !line.isWithdrawn);
    let now = 0;
    for (const { waitHours, toggled, ...rest } of causes) {
      now += waitHours * HOUR_MS;
      const event = { ...rest, points: EVENT_POINTS[rest.kind], createdAt: new Date(now) };
      history.push({ ...event, points: scoreOf(event, standing()) });
      const line = history[toggled % history.length];
      if (line.isWithdrawn) line.points = scoreOf(line, standing());
      line.isWithdrawn = !line.isWithdrawn;
    }
    for (const { createdAt: end, giverId } of history) {
      const gained = (windowMs, counts) =>
        standing()
          .filter(
            (line) => line.createdAt <= end && line.createdAt > end - windowMs && counts(line),
          )
          .reduce((total, line) => total + Math.max(0, line.points), 0);
      expect(gained(30 * DAY_MS, (line) => line.giverId === giverId)).toBeLessThanOrEqual(75);
      expect(gained(DAY_MS, (line) => line.kind === "member_helpful")).toBeLessThanOrEqual(40);
    }
    for (const line of standing()) {
      const others = standing().filter((other) => other !== line);
      expect(scoreOf(line, others)).toBe(line.points);
    }
  };
  fc.assert(fc.property(fc.array(cause, { minLength: 80, maxLength: 120 }), check), {
    seed: 5,
    numRuns: 30,
  });
});

test("a giver's cap softens no penalty, and lifts after exactly 30 days", () => {
  const history = [{ kind: "credit", giverId: "a", createdAt: new Date(0), points: 75 }];
  const score = (kind, at) =>
    scoreOf({ kind, giverId: "a", points: EVENT_POINTS[kind], createdAt: new Date(at) }, history);
  expect(score("rated_1", 1)).toBe(-10);
  expect(score("credit", 30 * DAY_MS - 1)).toBe(0);
  expect(score("credit", 30 * DAY_MS)).toBe(25);
});

test("totals that follow a change from the same givers' lines equal a recount", () => {
  const entry = fc.record({
    isChanged: fc.boolean(),
    line: fc.record({
      kind: fc.constantFrom(...EVENT_KINDS),
      giverId: fc.constantFrom("a", "b", "c", "d"),
      points: fc.integer({ min: -20, max: 25 }),
      styles: fc.subarray(["japandi", "rustic", "modern"]),
      isWithdrawn: fc.boolean(),
    }),
  });
  const check = (entries) => {
    const kept = entries.filter(({ isChanged }) => !isChanged).map(({ line }) => line);
    const changed = entries
      .filter(({ isChanged }) => isChanged)
      .map(({ line }) => ({ ...line, isWithdrawn: !line.isWithdrawn }));
    const before = totalsOf(entries.map(({ line }) => line));
    const related = kept.filter(({ giverId }) => changed.some((line) => line.giverId === giverId));
    expect(totalsAfter(before, changed, related)).toEqual(totalsOf([...kept, ...changed]));
  };
  fc.assert(fc.property(fc.array(entry), check), { seed: 3 });
});
