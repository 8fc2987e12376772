import { STYLE_IDS, type StyleId } from "./catalog";
import type { DilemmaStatus } from "./dilemma-status";
import { LEVELS, type Level } from "./levels";
import { addMs, DAY_MS } from "./time";

export const EVENT_POINTS = {
  member_helpful: 2,
  owner_helpful: 10,
  credit: 25,
  delivered: 10,
  rated_5: 20,
  rated_4: 10,
  rated_3: 0,
  rated_2: -5,
  rated_1: -10,
  missed: -20,
  hidden: -10,
} as const;

export type EventKind = keyof typeof EVENT_POINTS;
export const EVENT_KINDS = Object.keys(EVENT_POINTS) as EventKind[];

/** The events whose giver counts as a person helped. */
const HELPING_KINDS: readonly EventKind[] = ["owner_helpful", "credit", "delivered"];

export const CREDITS_PER_DILEMMA = 3;
export const canCredit = (status: DilemmaStatus): boolean =>
  status === "in_progress" || status === "done";

export const GIVER_CAP = { points: 75, windowMs: 30 * DAY_MS } as const;
export const MEMBERS_CAP = { points: 40, windowMs: DAY_MS } as const;

type Standing = { points: number; peopleHelped: number };

export const LEVEL_NEEDS: Record<Level, Standing> = {
  newcomer: { points: 0, peopleHelped: 0 },
  contributor: { points: 25, peopleHelped: 2 },
  trusted: { points: 150, peopleHelped: 8 },
  expert: { points: 600, peopleHelped: 25 },
  master: { points: 2000, peopleHelped: 75 },
};

type Scored = { kind: EventKind; giverId: string | null; points: number; createdAt: Date };
type Cap = { points: number; windowMs: number };

/** What the fullest window that holds this moment has left. */
const roomAt = (moment: Date, { points, windowMs }: Cap, gains: readonly Scored[]): number => {
  const isInWindow = (time: Date, end: Date): boolean =>
    time <= end && time > addMs(end, -windowMs);
  const gainedBy = (end: Date): number =>
    gains.reduce((sum, gain) => (isInWindow(gain.createdAt, end) ? sum + gain.points : sum), 0);
  const ends = [moment, ...gains.map((gain) => gain.createdAt)];
  const fullest = Math.max(...ends.filter((end) => isInWindow(moment, end)).map(gainedBy));
  return Math.max(0, points - fullest);
};

/**
 * How many of its points an event keeps under the caps, given the receiver's standing events. One
 * that returns keeps its date and at most its last score, so toggling a mark can never gain points.
 */
export const scoreOf = (event: Scored, standing: readonly Scored[]): number => {
  const room = (cap: Cap, counts: (other: Scored) => boolean): number =>
    roomAt(
      event.createdAt,
      cap,
      standing.filter((other) => other.points > 0 && counts(other)),
    );
  return Math.min(
    event.points,
    room(GIVER_CAP, (other) => other.giverId === event.giverId),
    event.kind === "member_helpful"
      ? room(MEMBERS_CAP, (other) => other.kind === event.kind)
      : Infinity,
  );
};

/** `stylePoints` is in the order of `STYLE_IDS`. */
type Totals = Standing & { stylePoints: number[] };

export type Line = Omit<Scored, "createdAt"> & {
  styles: readonly StyleId[];
  isWithdrawn: boolean;
};

/** Everything that a history adds up to. */
export const totalsOf = (history: readonly Line[]): Totals => {
  const standing = history.filter((line) => !line.isWithdrawn);
  const sum = (lines: Line[]): number => lines.reduce((total, line) => total + line.points, 0);
  const helping = standing.filter((line) => HELPING_KINDS.includes(line.kind));
  return {
    points: sum(standing),
    peopleHelped: new Set(helping.map((line) => line.giverId)).size,
    stylePoints: STYLE_IDS.map((id) => sum(standing.filter((line) => line.styles.includes(id)))),
  };
};

/**
 * The totals once the `changed` lines have been added, restored or withdrawn. Each giver's lines add
 * up on their own, so of the unchanged history only the same givers' lines are needed.
 */
export const totalsAfter = (
  totals: Totals,
  changed: readonly Line[],
  unchanged: readonly Line[],
): Totals => {
  const undone = changed.map((line) => ({ ...line, isWithdrawn: !line.isWithdrawn }));
  const was = totalsOf([...unchanged, ...undone]);
  const is = totalsOf([...unchanged, ...changed]);
  return {
    points: totals.points + is.points - was.points,
    peopleHelped: totals.peopleHelped + is.peopleHelped - was.peopleHelped,
    stylePoints: is.stylePoints.map(
      (points, index) => (totals.stylePoints[index] ?? 0) + points - (was.stylePoints[index] ?? 0),
    ),
  };
};

export const bestStyles = (
  stylePoints: readonly number[],
): Array<{ style: StyleId; points: number }> =>
  STYLE_IDS.map((style, index) => ({ style, points: stylePoints[index] ?? 0 }))
    .filter(({ points }) => points > 0)
    .sort((a, b) => b.points - a.points);

export const levelOf = (standing: Standing): Level =>
  LEVELS.filter(
    (level) =>
      standing.points >= LEVEL_NEEDS[level].points &&
      standing.peopleHelped >= LEVEL_NEEDS[level].peopleHelped,
  ).at(-1) ?? "newcomer";

const levelAfter = (level: Level): Level | undefined => LEVELS[LEVELS.indexOf(level) + 1];

type Progress = {
  next: Level;
  missingPoints: number;
  missingPeople: number;
  /** From 0 to 1. Points and people each fill half, so it is full only when both are met. */
  share: number;
};

/** The way to the next level. A master has none. */
export const progressOf = (standing: Standing): Progress | undefined => {
  const next = levelAfter(levelOf(standing));
  if (!next) return undefined;
  const needs = LEVEL_NEEDS[next];
  const shareOf = (key: keyof Standing): number =>
    Math.min(1, Math.max(0, standing[key] / needs[key]));
  return {
    next,
    missingPoints: Math.max(0, needs.points - standing.points),
    missingPeople: Math.max(0, needs.peopleHelped - standing.peopleHelped),
    share: (shareOf("points") + shareOf("peopleHelped")) / 2,
  };
};
