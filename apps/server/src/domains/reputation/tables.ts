import type { StyleId } from "@dfc/rules/catalog";
import type { EventKind } from "@dfc/rules/reputation";
import { boolean, index, integer, pgTable, text, uuid } from "drizzle-orm/pg-core";
import { users } from "#domains/people/tables";
import { instant } from "#lib/database/columns";

/** One line of a person's history. Their points are the sum of the lines not withdrawn. */
export const reputationEvents = pgTable(
  "reputation_events",
  {
    id: uuid().primaryKey(),
    userId: uuid()
      .notNull()
      .references(() => users.id),
    kind: text().$type<EventKind>().notNull(),
    points: integer().notNull(),
    giverId: uuid(),
    /** The comment or request that earned it. */
    sourceId: uuid().notNull(),
    /** Null where the feedback is private. */
    dilemmaId: uuid(),
    styles: text().array().$type<StyleId[]>().notNull(),
    isWithdrawn: boolean().notNull().default(false),
    createdAt: instant().notNull(),
  },
  (table) => [
    index("reputation_user").on(table.userId, table.createdAt, table.id),
    index("reputation_giver").on(table.userId, table.giverId, table.createdAt),
    index("reputation_source").on(table.sourceId, table.giverId),
  ],
);

/** The totals of each history. Everyone has a row from their first event or designer settings. */
export const reputations = pgTable("reputations", {
  userId: uuid()
    .primaryKey()
    .references(() => users.id),
  points: integer().notNull().default(0),
  peopleHelped: integer().notNull().default(0),
  stylePoints: integer().array().notNull().default([]),
  hasSeenInvitation: boolean().notNull().default(false),
});
