import { index, integer, pgTable, text, uuid } from "drizzle-orm/pg-core";
import { users } from "#domains/people/tables";
import { instant } from "#lib/database/columns";

export const MEDIA_KINDS = ["photo", "video"] as const;
export const UPLOAD_STATES = ["pending", "ready", "failed"] as const;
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
    videoFile: text(),
    createdAt: instant().notNull(),
    deletedAt: instant(),
  },
  (table) => [
    index("media_parent").on(table.parentId),
    index("media_dilemma").on(table.dilemmaId),
    index("media_owner").on(table.ownerId, table.createdAt),
  ],
);

export type MediaRow = typeof mediaItems.$inferSelect;
