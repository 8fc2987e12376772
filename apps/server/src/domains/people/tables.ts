import type { StoreId, StyleId, TierId } from "@dfc/rules/catalog";
import type { Level } from "@dfc/rules/levels";
import { type SQL, sql } from "drizzle-orm";
import {
  bigint,
  boolean,
  doublePrecision,
  index,
  integer,
  pgTable,
  primaryKey,
  text,
  uniqueIndex,
  uuid,
} from "drizzle-orm/pg-core";
import { instant } from "#lib/database/columns";

/** A handle's parts as words, so that "anna" finds "studio_anna". */
export const HANDLE_WORDS: SQL = sql`to_tsvector('simple', replace(handle, '_', ' '))`;

export const HANDLE_IS_UNIQUE = "users_handle";

/** A deleted account leaves an emptied row, which its ledger entries still point to. */
export const users = pgTable(
  "users",
  {
    id: uuid().primaryKey(),
    authSubject: text().unique(),
    /** A made-up one until onboarding. */
    handle: text().notNull(),
    bio: text().notNull().default(""),
    avatarMediaId: uuid(),
    styles: text().array().$type<StyleId[]>().notNull().default([]),
    stores: text().array().$type<StoreId[]>().notNull().default([]),
    isDesigner: boolean().notNull().default(false),
    /** Kept in step with reputation, so that it can stand beside every handle. */
    level: text().$type<Level>().notNull().default("newcomer"),
    createdAt: instant().notNull(),
    /** Where the operator sends their money. Only they and staff see it. */
    payoutContact: text().notNull().default(""),
    /** Changes when what the person's devices have cached must go, as after a block. */
    cacheStamp: text().notNull().default(""),
    onboardedAt: instant(),
    hiddenAt: instant(),
    deletedAt: instant(),
    /** When a deleted account's content was gone. */
    erasedAt: instant(),
  },
  (table) => [
    uniqueIndex(HANDLE_IS_UNIQUE).on(table.handle),
    index("users_handle_words").using("gin", HANDLE_WORDS),
    index("users_gone").on(table.id).where(sql`hidden_at is not null or deleted_at is not null`),
  ],
);

export const designerProfiles = pgTable("designer_profiles", {
  userId: uuid()
    .primaryKey()
    .references(() => users.id),
  priceTierId: text().$type<TierId>().notNull(),
  turnaroundDays: integer().notNull(),
  accepting: boolean().notNull(),
  deliveredCount: integer().notNull().default(0),
  missedCount: integer().notNull().default(0),
  /** The sum over all deliveries. */
  turnaroundMs: bigint({ mode: "number" }).notNull().default(0),
  ratingCount: integer().notNull().default(0),
  ratingSum: integer().notNull().default(0),
  /** A trigger copies these two from `reputations`, so that ranking reads one table. */
  points: integer().notNull().default(0),
  stylePoints: integer().array().notNull().default([]),
  /**
   * The part of a designer's rank that is the same for every style. Points count by their logarithm,
   * so that nobody is out of reach. Everyone starts with five ratings of 4, so that one 5 (4.17)
   * does not beat forty of 4.8 (4.71).
   */
  standing: doublePrecision().generatedAlwaysAs(
    sql`0.5 * ln((1 + greatest(0, points))::float8) + 4 * (rating_sum + 20)::float8 / (rating_count + 5)`,
  ),
  createdAt: instant().notNull(),
});

export const follows = pgTable(
  "follows",
  {
    followerId: uuid()
      .notNull()
      .references(() => users.id),
    followeeId: uuid()
      .notNull()
      .references(() => users.id),
    createdAt: instant().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.followerId, table.followeeId] }),
    index("follows_followee").on(table.followeeId, table.createdAt, table.followerId),
  ],
);

export const blocks = pgTable(
  "blocks",
  {
    blockerId: uuid()
      .notNull()
      .references(() => users.id),
    blockedId: uuid()
      .notNull()
      .references(() => users.id),
    createdAt: instant().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.blockerId, table.blockedId] }),
    index("blocks_blocked").on(table.blockedId, table.blockerId),
  ],
);
