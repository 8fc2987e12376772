import { STYLE_IDS, type StyleId } from "./catalog";
import type { DilemmaStatus } from "./dilemma-status";
import type { Standing } from "./levels";
import { DAY_MS } from "./time";

export const POINTS = {
  member_helpful: 2,
  owner_helpful: 10,
  credited: 25,
  delivered: 10,
  rated_5: 20,
  rated_4: 10,
  rated_3: 0,
  rated_2: -5,
  rated_1: -10,
  missed_deadline: -20,
  comment_hidden: -10,
} as const;
export type EventKind = keyof typeof POINTS;
export const EVENT_KINDS = Object.keys(POINTS) as EventKind[];

export const CAPS = {
  fromOnePerson: { points: 75, days: 30 },
  fromMembers: { points: 40, days: 1 },
} as const;
type Cap = (typeof CAPS)[keyof typeof CAPS];

export const CREDITS_PER_DILEMMA = 3;

export const canCredit = (status: DilemmaStatus): boolean =>
  status === "in_progress" || status === "done";

export const ratedKind = (rating: number): EventKind => {
  const kind = EVENT_KINDS.find((candidate) => candidate === `rated_${rating}`);
  if (!kind) throw new RangeError(`${rating} is not a rating`);
  return kind;
};

/** `suspended` is withdrawn by a moderator, and comes back if the comment is restored. */
export const EVENT_STATES = ["standing", "withdrawn", "suspended"] as const;

/** `sourceId` is a comment or a request. A penalty that nobody chose to give has no giver. */
export type Cause = { kind: EventKind; sourceId: string; giverId: string | null };

/** One line of a person's history. A cause has one line for good, however often it is undone. */
export type ReputationEvent = Cause & {
  /** What it scored under the caps. It counts only while the event stands. */
  score: number;
  state: (typeof EVENT_STATES)[number];
  styles: StyleId[];
  earnedAt: Date;
};
export type History = readonly ReputationEvent[];

export const pointsOf = ({ state, score }: Pick<ReputationEvent, "state" | "score">): number =>
  state === "standing" ? score : 0;

const sumOf = (events: History): number => events.reduce((sum, event) => sum + pointsOf(event), 0);

/** What a cap leaves at a moment: the least that it leaves in any period holding that moment. */
const roomAt = (moment: Date, cap: Cap, events: History): number => {
  const span = cap.days * DAY_MS;
  const msAfter = (time: Date, start: Date): number => time.getTime() - start.getTime();
  const isInPeriod = (time: Date, start: Date): boolean =>
    time >= start && msAfter(time, start) < span;
  const near = events.filter(
    (event) => pointsOf(event) > 0 && Math.abs(msAfter(event.earnedAt, moment)) < span,
  );
  const used = [moment, ...near.map((event) => event.earnedAt)]
    .filter((start) => isInPeriod(moment, start))
    .map((start) => sumOf(near.filter((event) => isInPeriod(event.earnedAt, start))));
  return Math.max(0, cap.points - Math.max(...used));
};

const isMembersMark = (event: Cause): boolean => event.kind === "member_helpful";

/** Makes an event count, for its score or for what the caps leave. So a score never rises. */
const stand = (event: ReputationEvent, history: History): ReputationEvent => {
  const fromGiver = history.filter((other) => other.giverId === event.giverId);
  const limits = [event.score, roomAt(event.earnedAt, CAPS.fromOnePerson, fromGiver)];
  if (isMembersMark(event))
    limits.push(roomAt(event.earnedAt, CAPS.fromMembers, history.filter(isMembersMark)));
  return { ...event, state: "standing", score: Math.min(...limits) };
};

const reinstate = (history: History, event: ReputationEvent): History =>
  history.map((other) => (other === event ? stand(event, history) : other));

const isCausedBy = (event: Cause, cause: Cause): boolean =>
  event.kind === cause.kind && event.sourceId === cause.sourceId && event.giverId === cause.giverId;

export type Occasion = Pick<ReputationEvent, "styles" | "earnedAt">;

export const award = (history: History, cause: Cause, occasion: Occasion): History => {
  const earlier = history.find((event) => isCausedBy(event, cause));
  if (earlier) return earlier.state === "standing" ? history : reinstate(history, earlier);
  const event = { ...cause, ...occasion, score: POINTS[cause.kind], state: "standing" } as const;
  return [...history, stand(event, history)];
};

const move = (
  history: History,
  state: ReputationEvent["state"],
  isMoved: (event: ReputationEvent) => boolean,
): History =>
  history.map((event) => (event.state !== state && isMoved(event) ? { ...event, state } : event));

export const withdraw = (history: History, cause: Cause): History =>
  move(history, "withdrawn", (event) => isCausedBy(event, cause));

const isPraiseOf = (event: Cause, commentId: string): boolean =>
  event.sourceId === commentId && event.kind !== "comment_hidden";

const penaltyFor = (sourceId: string): Cause => ({
  kind: "comment_hidden",
  sourceId,
  giverId: null,
});

/** Deleting a comment takes its points, and does not lift a penalty. */
export const afterDeleting = (history: History, commentId: string): History =>
  move(history, "withdrawn", (event) => isPraiseOf(event, commentId));

export const afterHiding = (history: History, commentId: string, occasion: Occasion): History =>
  award(
    move(
      history,
      "suspended",
      (event) => isPraiseOf(event, commentId) && event.state === "standing",
    ),
    penaltyFor(commentId),
    occasion,
  );

export const afterRestoring = (history: History, commentId: string): History =>
  history
    .filter((event) => event.sourceId === commentId && event.state === "suspended")
    .reduce(reinstate, withdraw(history, penaltyFor(commentId)));

/** `stylePoints` runs in the order of `STYLE_IDS`. */
export type Totals = Standing & { stylePoints: number[] };

const HELPING_KINDS: EventKind[] = ["owner_helpful", "credited", "delivered"];

export const tally = (history: History): Totals => {
  const helping = history.filter(
    (event) => event.state === "standing" && HELPING_KINDS.includes(event.kind),
  );
  return {
    points: sumOf(history),
    peopleHelped: new Set(helping.map((event) => event.giverId)).size,
    stylePoints: STYLE_IDS.map((style) =>
      sumOf(history.filter((event) => event.styles.includes(style))),
    ),
  };
};

/**
 * The totals once part of a history has changed. That part must hold everything from each giver
 * whose events changed, or a person helped twice would be counted twice.
 */
export const revisedTotals = (totals: Totals, before: History, after: History): Totals => {
  const [was, is] = [tally(before), tally(after)];
  const revised = (read: (from: Totals) => number | undefined): number =>
    (read(totals) ?? 0) - (read(was) ?? 0) + (read(is) ?? 0);
  return {
    points: revised((from) => from.points),
    peopleHelped: revised((from) => from.peopleHelped),
    stylePoints: STYLE_IDS.map((_, index) => revised((from) => from.stylePoints[index])),
  };
};

export type StyleScore = { style: StyleId; points: number };

export const BEST_STYLE_COUNT = 3;

/** The styles with points, best first. */
export const rankStyles = (stylePoints: readonly number[]): StyleScore[] =>
  STYLE_IDS.map((style, index) => ({ style, points: stylePoints[index] ?? 0 }))
    .filter(({ points }) => points > 0)
    .sort((a, b) => b.points - a.points);
