import type { Annotation } from "@dfc/rules/inputs/annotation";
import { REQUEST_STATUSES } from "@dfc/rules/request-status";
import { index, integer, jsonb, pgTable, primaryKey, text, uuid } from "drizzle-orm/pg-core";
import { mediaItems } from "#domains/media/tables";
import { users } from "#domains/people/tables";
import { instant } from "#lib/database/columns";

export const feedbackRequests = pgTable(
  "feedback_requests",
  {
    id: uuid().primaryKey(),
    /** Not a foreign key: a delivery outlives its dilemma. */
    dilemmaId: uuid().notNull(),
    requesterId: uuid()
      .notNull()
      .references(() => users.id),
    designerId: uuid()
      .notNull()
      .references(() => users.id),
    status: text({ enum: REQUEST_STATUSES }).notNull(),
    createdAt: instant().notNull(),
  },
  (table) => [index("requests_dilemma").on(table.dilemmaId, table.designerId)],
);

/** A delivery's photos: the dilemma's own, or ones that the designer uploaded. */
export const feedbackImages = pgTable(
  "feedback_images",
  {
    requestId: uuid()
      .notNull()
      .references(() => feedbackRequests.id, { onDelete: "cascade" }),
    sortIndex: integer().notNull(),
    mediaId: uuid()
      .notNull()
      .references(() => mediaItems.id),
    annotations: jsonb().$type<Annotation[]>().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.requestId, table.sortIndex] }),
    index("feedback_images_media").on(table.mediaId),
  ],
);
