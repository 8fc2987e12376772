import fc from "fast-check";
import { expect, test } from "vitest";
import { isPollClosed, pollPercentages } from "./poll";

test.each([
  { counts: [4, 4, 6], percentages: [29, 28, 43] },
  { counts: [1, 1, 1], percentages: [34, 33, 33] },
  { counts: [0, 0, 0], percentages: [0, 0, 0] },
  { counts: [0, 1], percentages: [0, 100] },
])("votes $counts read $percentages", ({ counts, percentages }) => {
  expect(pollPercentages(counts)).toEqual(percentages);
});

test("percentages add up to 100, stay within a point, and never put a winner below a loser", () => {
  const count = fc.oneof(fc.nat(12), fc.nat(1_000_000));
  const polls = fc.array(count, { minLength: 2, maxLength: 4 }).filter((all) => all.some(Boolean));
  const sum = (numbers: number[]) => numbers.reduce((total, number) => total + number);

  fc.assert(
    fc.property(polls, (counts) => {
      const percentages = pollPercentages(counts);
      const options = counts.map((votes, index) => ({
        votes,
        index,
        percent: percentages[index] ?? Number.NaN,
      }));
      expect(sum(percentages)).toBe(100);
      for (const { votes, index, percent } of options) {
        expect(Number.isInteger(percent)).toBe(true);
        expect(Math.abs(percent - (100 * votes) / sum(counts))).toBeLessThan(1);
        const behind = options.filter(
          (other) => other.votes < votes || (other.votes === votes && other.index > index),
        );
        expect(behind.filter((other) => other.percent > percent)).toEqual([]);
      }
    }),
    { seed: 15, numRuns: 1000 },
  );
});

test("a poll is closed from its closing moment, and a draft's never is", () => {
  const closesAt = new Date("2027-01-02T00:00:00Z");
  expect(isPollClosed(closesAt, new Date(closesAt.getTime() - 1))).toBe(false);
  expect(isPollClosed(closesAt, closesAt)).toBe(true);
  expect(isPollClosed(null, closesAt)).toBe(false);
});
