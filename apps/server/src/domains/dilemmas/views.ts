import { SPACES } from "@dfc/rules/catalog";
import { DILEMMA_STATUSES, STAGES, VISIBILITIES } from "@dfc/rules/dilemma-status";
import { roomId, storeId, styleId } from "@dfc/rules/inputs/fields";
import * as z from "zod";
import { mediaView } from "#domains/media/views";
import { personView } from "#domains/people/views";
import { pollView } from "#domains/polls/views";
import { isoTime } from "#shared/routes";

const summary = z.object({
  id: z.string(),
  ownerId: z.string(),
  owner: personView,
  title: z.string(),
  space: z.enum(SPACES),
  roomType: roomId,
  styles: z.array(styleId),
  stores: z.array(storeId),
  visibility: z.enum(VISIBILITIES),
  status: z.enum(DILEMMA_STATUSES),
  commentCount: z.int(),
  createdAt: isoTime,
});

export const dilemmaCardView = summary
  .extend({
    publishedAt: isoTime,
    cover: mediaView.nullable(),
    /** `options` is empty unless there is no cover, whose place they then take. */
    poll: pollView.pick({ voteCount: true, isClosed: true, options: true }).nullable(),
  })
  .meta({ id: "DilemmaSummary" });
export type DilemmaCardView = z.output<typeof dilemmaCardView>;

export const progressUpdateView = z
  .object({
    id: z.string(),
    dilemmaId: z.string(),
    body: z.string(),
    media: z.array(mediaView),
    createdAt: isoTime,
  })
  .meta({ id: "ProgressUpdate" });
export type ProgressUpdateView = z.output<typeof progressUpdateView>;

export const dilemmaView = summary
  .extend({
    description: z.string(),
    brief: z.object({ budget: z.string(), measurements: z.string(), mustKeep: z.string() }),
    stage: z.enum(STAGES),
    media: z.array(mediaView),
    poll: pollView.nullable(),
    /** Oldest first. */
    updates: z.array(progressUpdateView),
    /** The photo, from one of the updates, that shows the result. */
    after: mediaView.nullable(),
    updatedAt: isoTime,
    publishedAt: isoTime.nullable(),
    editedAt: isoTime.nullable(),
  })
  .meta({ id: "Dilemma" });
export type DilemmaView = z.output<typeof dilemmaView>;
