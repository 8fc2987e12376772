import { type RoomId, SPACES, type StoreId, type StyleId } from "@dfc/rules/catalog";
import { DILEMMA_STATUSES, VISIBILITIES } from "@dfc/rules/dilemma-status";
import type { Brief } from "@dfc/rules/inputs/dilemma";
import { sql } from "drizzle-orm";
import {
  bigint,
  boolean,
  customType,
  index,
  integer,
  jsonb,
  pgTable,
  text,
  uuid,
} from "drizzle-orm/pg-core";
import { users } from "#domains/people/tables";
import { instant } from "#lib/database/columns";

const tsvector = customType<{ data: string }>({ dataType: () => "tsvector" });

export const dilemmas = pgTable(
  "dilemmas",
  {
    id: uuid().primaryKey(),
    seq: integer().generatedByDefaultAsIdentity().unique(),
    ownerId: uuid()
      .notNull()
      .references(() => users.id),
    title: text().notNull(),
    description: text().notNull(),
    space: text({ enum: SPACES }).notNull(),
    roomType: text().$type<RoomId>().notNull(),
    styles: text().array().$type<StyleId[]>().notNull(),
    stores: text().array().$type<StoreId[]>().notNull(),
    brief: jsonb().$type<Brief>().notNull(),
    visibility: text({ enum: VISIBILITIES }).notNull(),
    status: text({ enum: DILEMMA_STATUSES }).notNull(),
    /** Its words and tags, folded for search. */
    searchText: text().notNull().default(""),
    keywords: tsvector().generatedAlwaysAs(sql`to_tsvector('simple', search_text)`),
    /** Rises, in commit order, when a dilemma is published or retagged. A trigger keeps it. */
    tagVersion: bigint({ mode: "number" }),
    coverMediaId: uuid(),
    afterMediaId: uuid(),
    /** Comments that are neither hidden nor deleted. A trigger keeps it. */
    commentCount: integer().notNull().default(0),
    /** Set by a report on it or on one of its comments, which lets staff open it. */
    wasReported: boolean().notNull().default(false),
    /** Tells a repeated create from a different one with the same id. */
    inputDigest: text().notNull(),
    createdAt: instant().notNull(),
    updatedAt: instant().notNull(),
    publishedAt: instant(),
    editedAt: instant(),
    hiddenAt: instant(),
    deletedAt: instant(),
  },
  (table) => [
    index("dilemmas_owner").on(table.ownerId, table.publishedAt, table.id),
    index("dilemmas_published").on(table.publishedAt, table.id),
    index("dilemmas_room").on(table.roomType, table.publishedAt, table.id),
    index("dilemmas_tag_version").on(table.tagVersion),
    index("dilemmas_search").using("gin", table.keywords, table.styles, table.stores),
    index("dilemmas_deleted").on(table.deletedAt).where(sql`deleted_at is not null`),
  ],
);

export type DilemmaRow = typeof dilemmas.$inferSelect;

export const progressUpdates = pgTable(
  "progress_updates",
  {
    id: uuid().primaryKey(),
    dilemmaId: uuid()
      .notNull()
      .references(() => dilemmas.id, { onDelete: "cascade" }),
    body: text().notNull(),
    inputDigest: text().notNull(),
    createdAt: instant().notNull(),
  },
  (table) => [index("updates_dilemma").on(table.dilemmaId, table.createdAt)],
);
