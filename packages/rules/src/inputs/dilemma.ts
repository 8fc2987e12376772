import * as z from "zod";
import { ROOMS, type RoomId, SPACES, type Space } from "../catalog";
import { VISIBILITIES } from "../dilemma-status";
import { asFault } from "../field-faults";
import { COUNT_LIMITS, type Range, TEXT_LIMITS } from "../limits";
import {
  colour,
  hasNoRepeats,
  listOf,
  roomId,
  setOf,
  storeId,
  styleId,
  text,
  uuid,
  wholeNumber,
} from "./fields";

export const attachmentInput = z.object({
  id: uuid,
  caption: text(TEXT_LIMITS.caption).optional(),
});
export type AttachmentInput = z.output<typeof attachmentInput>;

const attachments = (range: Range): z.ZodArray<typeof attachmentInput> =>
  listOf(attachmentInput, range).refine(
    (items) => hasNoRepeats(items.map((item) => item.id)),
    asFault("repeated"),
  );

const briefLine = text(TEXT_LIMITS.brief);

export const briefInput = z.object({
  budget: briefLine.default(""),
  measurements: briefLine.default(""),
  mustKeep: briefLine.default(""),
});
export type Brief = z.output<typeof briefInput>;

const pollOptionInput = z.object({
  label: text(TEXT_LIMITS.pollOption),
  mediaId: uuid.nullish(),
  swatch: colour.nullish(),
});

export const pollInput = z.object({
  question: text(TEXT_LIMITS.pollQuestion).default(""),
  durationDays: wholeNumber(COUNT_LIMITS.pollDays),
  options: listOf(pollOptionInput, COUNT_LIMITS.pollOptions),
});
export type PollInput = z.output<typeof pollInput>;

const dilemmaFields = z.object({
  title: text(TEXT_LIMITS.title),
  description: text(TEXT_LIMITS.description),
  space: z.enum(SPACES),
  roomType: roomId,
  styles: setOf(styleId, COUNT_LIMITS.dilemmaStyles),
  stores: setOf(storeId, COUNT_LIMITS.dilemmaStores),
  visibility: z.enum(VISIBILITIES),
  brief: briefInput,
  media: attachments(COUNT_LIMITS.dilemmaMedia),
  poll: pollInput.nullable(),
});

export const isRoomInSpace = (place: { roomType: RoomId; space: Space }): boolean =>
  ROOMS[place.roomType].space === place.space;

const { shape } = dilemmaFields;

export const dilemmaInput = dilemmaFields
  .extend({
    id: uuid.optional(),
    description: shape.description.default(""),
    stores: shape.stores.default([]),
    visibility: shape.visibility.default("public"),
    brief: shape.brief.prefault({}),
    media: shape.media.default([]),
    poll: shape.poll.default(null),
  })
  .refine(isRoomInSpace, { ...asFault("roomSpace"), path: ["roomType"] });
export type DilemmaInput = z.output<typeof dilemmaInput>;

/** A field left out stays as it is; `poll: null` removes the poll. */
export const dilemmaChanges = dilemmaFields
  .extend({
    brief: z.object({ budget: briefLine, measurements: briefLine, mustKeep: briefLine }).partial(),
  })
  .partial();
export type DilemmaChanges = z.output<typeof dilemmaChanges>;

export const progressUpdateInput = z
  .object({
    id: uuid.optional(),
    body: text(TEXT_LIMITS.update).default(""),
    media: attachments(COUNT_LIMITS.updateMedia).default([]),
    /** Makes its first photo the "after" photo. Any update on a done dilemma does the same. */
    isResult: z.boolean().default(false),
  })
  .refine(({ body, media }) => body !== "" || media.length > 0, {
    ...asFault("textOrMedia"),
    path: ["body"],
  });
export type ProgressUpdateInput = z.output<typeof progressUpdateInput>;
