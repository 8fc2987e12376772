import { person } from "./people";

const NO_TRACK = {
  deliveredCount: 0,
  ratingCount: 0,
  ratingAvg: null,
  onTimeRate: null,
  averageTurnaroundMs: null,
  points: 0,
  peopleHelped: 0,
};

export const designer = (handle, changes = {}) => ({
  ...person(handle, { isDesigner: true }),
  ...NO_TRACK,
  bio: "",
  styles: [],
  bestStyles: [],
  results: [],
  priceTierId: "tier_2",
  turnaroundDays: 3,
  accepting: true,
  isFollowing: false,
  ...changes,
});

export const reputation = (changes = {}) => ({
  ...NO_TRACK,
  level: "newcomer",
  styles: [],
  weeklyTotals: Array(12).fill(0),
  isInvited: false,
  ...changes,
});
