import { sql } from "drizzle-orm";
import { boolean, index, integer, jsonb, pgTable, text, uuid } from "drizzle-orm/pg-core";
import { users } from "#domains/people/tables";
import { instant } from "#lib/database/columns";
import type { VideoColour } from "#lib/media/video.worker";

export const MEDIA_KINDS = ["photo", "video"] as const;
export const UPLOAD_STATES = ["pending", "ready", "failed"] as const;
export const FILE_NAMES = [
  "thumb.webp",
  "card.webp",
  "large.webp",
  "video.mp4",
  "video.webm",
  "h264.mp4",
] as const;
export type FileName = (typeof FILE_NAMES)[number];
export type ParentType = "dilemma" | "pollOption" | "update" | "feedback" | "avatar";

export const mediaItems = pgTable(
  "media_items",
  {
    id: uuid().primaryKey(),
    ownerId: uuid()
      .notNull()
      .references(() => users.id),
    kind: text({ enum: MEDIA_KINDS }).notNull(),
    uploadState: text({ enum: UPLOAD_STATES }).notNull(),
    byteSize: integer().notNull(),
    /** Tells a repeated create from a different one with the same id. */
    inputDigest: text().notNull().default(""),
    /** The length of each stored file. */
    files: jsonb().$type<Partial<Record<FileName, number>>>().notNull().default({}),
    /** Null until the item is attached. */
    parentType: text().$type<ParentType>(),
    parentId: uuid(),
    /** The dilemma whose visibility the item follows. */
    dilemmaId: uuid(),
    sortIndex: integer().notNull().default(0),
    caption: text().notNull().default(""),
    width: integer().notNull().default(0),
    height: integer().notNull().default(0),
    durationSec: integer(),
    /** A thumbhash, set once the item has pictures: a photo's sizes or a video's poster. */
    placeholder: text(),
    /** The stored video that is played, such as `video.mp4`. */
    videoFile: text({ enum: FILE_NAMES }),
    colour: jsonb().$type<VideoColour>(),
    needsRendition: boolean().notNull().default(false),
    /** When ffmpeg may next take up this video. Null once nothing is left to do. */
    finishAfter: instant(),
    finishAttempts: integer().notNull().default(0),
    createdAt: instant().notNull(),
    deletedAt: instant(),
  },
  (table) => [
    index("media_parent").on(table.parentId),
    index("media_dilemma").on(table.dilemmaId),
    index("media_owner").on(table.ownerId, table.createdAt),
    index("media_unattached").on(table.createdAt).where(sql`parent_id is null`),
    index("media_deleted").on(table.deletedAt).where(sql`deleted_at is not null`),
    index("media_unfinished").on(table.finishAfter).where(sql`finish_after is not null`),
  ],
);

export type MediaRow = typeof mediaItems.$inferSelect;
