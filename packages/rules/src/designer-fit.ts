import type { StyleId } from "./catalog";

type FitReason =
  | { type: "style_points"; style: StyleId; points: number }
  | { type: "listed_style"; style: StyleId }
  | { type: "well_rated"; rating: number; count: number }
  | { type: "people_helped" | "turnaround"; count: number };

type FitFacts = {
  /** Best first. */
  bestStyles: { style: StyleId; points: number }[];
  styles: StyleId[];
  ratingAvg: number | null;
  ratingCount: number;
  peopleHelped: number;
  turnaroundDays: number;
};

const WELL_RATED = { rating: 4.5, count: 3 } as const;

/** The strongest reason why a designer suits the wanted styles. What was earned beats what is claimed. */
export const fitReason = (designer: FitFacts, wanted: readonly StyleId[]): FitReason => {
  const { ratingAvg: rating, ratingCount: count, peopleHelped } = designer;
  const proven = designer.bestStyles.find(
    ({ style, points }) => points > 0 && wanted.includes(style),
  );
  if (proven) return { type: "style_points", ...proven };
  const listed = designer.styles.find((style) => wanted.includes(style));
  if (listed) return { type: "listed_style", style: listed };
  if (rating !== null && rating >= WELL_RATED.rating && count >= WELL_RATED.count) {
    return { type: "well_rated", rating, count };
  }
  if (peopleHelped > 0) return { type: "people_helped", count: peopleHelped };
  return { type: "turnaround", count: designer.turnaroundDays };
};
