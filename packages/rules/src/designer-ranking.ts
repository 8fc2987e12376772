import type { StyleId } from "./catalog";
import type { StyleScore } from "./reputation";

/**
 * A designer's rank is ln(1 + relevant points) + `ratingWeight` × weighted rating. The weighted
 * rating starts from a few ordinary ones, so that one 5 does not beat forty 4.8s.
 */
export const RANKING = {
  /** Relevant points are those in the wanted styles, and this share of all the person's points… */
  overallShare: 0.1,
  /** …and these, for naming a wanted style on their profile. */
  listedStylePoints: 10,
  ratingWeight: 2,
  priorRating: 4,
  priorCount: 5,
} as const;

/** A designer is rising for this long after their first points. */
export const RISING_DAYS = 60;

export type FitReason =
  | { type: "style_points"; style: StyleId; points: number }
  | { type: "listed_style"; style: StyleId }
  | { type: "well_rated"; rating: number; count: number }
  | { type: "people_helped"; count: number }
  | { type: "turnaround"; days: number };

export type FitFacts = {
  rankedStyles: StyleScore[];
  listedStyles: StyleId[];
  ratingAvg: number | null;
  ratingCount: number;
  peopleHelped: number;
  turnaroundDays: number;
};

const WELL_RATED = { rating: 4.5, count: 3 } as const;
const REASON_LIMIT = 2;

/** Why a designer suits the wanted styles, strongest first. There is always one reason. */
export const fitReasons = (designer: FitFacts, wanted: readonly StyleId[]): FitReason[] => {
  const { ratingAvg, ratingCount, peopleHelped } = designer;
  const proven = designer.rankedStyles.find(({ style }) => wanted.includes(style));
  const listed = designer.listedStyles.find((style) => wanted.includes(style));
  const reasons: FitReason[] = [];
  if (proven) reasons.push({ type: "style_points", ...proven });
  else if (listed) reasons.push({ type: "listed_style", style: listed });
  if (ratingAvg !== null && ratingAvg >= WELL_RATED.rating && ratingCount >= WELL_RATED.count)
    reasons.push({ type: "well_rated", rating: ratingAvg, count: ratingCount });
  if (peopleHelped > 0) reasons.push({ type: "people_helped", count: peopleHelped });
  reasons.push({ type: "turnaround", days: designer.turnaroundDays });
  return reasons.slice(0, REASON_LIMIT);
};
