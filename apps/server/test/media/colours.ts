import { expect } from "vitest";
import { BLUE, quarterColours, RED } from "#test/samples";

export const UPRIGHT = [RED, BLUE, BLUE, BLUE];

/** Reading Display P3 as sRGB moves these colours by 14 or more, and lossy coding by under 7. */
export const expectColours = async (picture, expected, tolerance = 7) => {
  const seen = await quarterColours(picture);
  const gaps = seen.flatMap((colour, quarter) =>
    colour.map((value, channel) => Math.abs(value - expected[quarter][channel])),
  );
  expect(Math.max(...gaps), `saw ${seen.join(" / ")}`).toBeLessThanOrEqual(tolerance);
};
