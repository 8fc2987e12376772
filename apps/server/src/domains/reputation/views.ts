import { styleId } from "@dfc/rules/inputs/fields";
import { LEVELS } from "@dfc/rules/levels";
import { EVENT_KINDS } from "@dfc/rules/reputation";
import * as z from "zod";
import { mediaView } from "#domains/media/views";
import { personView } from "#domains/people/views";
import { isoTime } from "#shared/routes";

export const trackRecordView = z.object({
  deliveredCount: z.int(),
  ratingCount: z.int(),
  ratingAvg: z.number().nullable(),
  /** From 0 to 1. */
  onTimeRate: z.number().nullable(),
  /** From payment to delivery. */
  averageTurnaroundMs: z.number().nullable(),
});
export type TrackRecordView = z.output<typeof trackRecordView>;

export const stylePointsView = z.array(z.object({ style: styleId, points: z.int() }));

export const reputationView = trackRecordView
  .extend({
    points: z.int(),
    level: z.enum(LEVELS),
    peopleHelped: z.int(),
    /** Best first. */
    styles: stylePointsView,
    /** The total at the end of each of the last weeks, oldest first. */
    weeklyTotals: z.array(z.int()),
    /** True, for oneself alone, from contributor until the invitation to designer mode is answered. */
    isInvited: z.boolean(),
  })
  .meta({ id: "Reputation" });
export type ReputationView = z.output<typeof reputationView>;

const dilemmaLink = z.object({ id: z.string(), title: z.string() });

export const historyLineView = z
  .object({
    id: z.string(),
    kind: z.enum(EVENT_KINDS),
    points: z.int(),
    dilemma: dilemmaLink.nullable(),
    /** The paid request behind the line, for its designer alone. */
    request: z.object({ id: z.string(), title: z.string().nullable() }).nullable(),
    createdAt: isoTime,
  })
  .meta({ id: "HistoryLine" });
export type HistoryLineView = z.output<typeof historyLineView>;

export const reviewView = z
  .object({
    id: z.string(),
    rating: z.int(),
    review: z.string(),
    author: personView,
    dilemma: dilemmaLink,
    createdAt: isoTime,
  })
  .meta({ id: "Review" });
export type ReviewView = z.output<typeof reviewView>;

export const portfolioPieceView = z
  .object({
    id: z.string(),
    advice: z.string(),
    dilemma: dilemmaLink,
    before: mediaView.nullable(),
    after: mediaView.nullable(),
  })
  .meta({ id: "PortfolioPiece" });
export type PortfolioPieceView = z.output<typeof portfolioPieceView>;
