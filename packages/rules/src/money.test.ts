import fc from "fast-check";
import { expect, test } from "vitest";
import { designerShareOf, grossOf, takeHomeOf, toMajorUnits, toMinorUnits } from "./money";

test("the share is 70% of what the store leaves, rounded down", () => {
  expect(grossOf(499, 30)).toBe(350);
  // 350 × 0.7 is 244.99999999999997 in floating point.
  expect(designerShareOf(350)).toBe(245);
  expect(takeHomeOf(499, 30)).toBe(245);
  expect(takeHomeOf(999, 0)).toBe(699);
});

test("the share is never more than 70%, nor a whole unit less", () => {
  fc.assert(
    fc.property(fc.nat(), (gross) => {
      const shortfall = gross * 70 - designerShareOf(gross) * 100;
      expect(shortfall).toBeGreaterThanOrEqual(0);
      expect(shortfall).toBeLessThan(100);
    }),
    { seed: 70 },
  );
});

test.each([
  ["USD", 4_990n, 499, 4.99],
  ["JPY", 800_000n, 800, 800],
  ["KWD", 1_750n, 1750, 1.75],
  ["IDR", 1_599_000_000n, 159_900_000, 1_599_000],
])("thousandths of %s become its own minor unit", (currency, thousandths, minor, major) => {
  expect(toMinorUnits(thousandths, 3, currency)).toBe(minor);
  expect(toMajorUnits({ amountMinor: minor, currency })).toBe(major);
});
