import type { StyleId } from "@dfc/rules/catalog";
import { EVENT_STATES, type EventKind } from "@dfc/rules/reputation";
import { bigint, index, integer, pgTable, text, unique, uuid } from "drizzle-orm/pg-core";
import { users } from "#domains/people/tables";
import { instant } from "#lib/database/columns";

/** Only `user_id` is a foreign key: points outlive the comment, the dilemma and the giver. */
export const reputationEvents = pgTable(
  "reputation_events",
  {
    id: bigint({ mode: "number" }).primaryKey().generatedByDefaultAsIdentity(),
    userId: uuid()
      .notNull()
      .references(() => users.id),
    kind: text().$type<EventKind>().notNull(),
    sourceId: uuid().notNull(),
    giverId: uuid(),
    dilemmaId: uuid().notNull(),
    score: integer().notNull(),
    state: text({ enum: EVENT_STATES }).notNull(),
    /** The dilemma's styles at the time, so that retagging it moves no points. */
    styles: text().array().$type<StyleId[]>().notNull(),
    earnedAt: instant().notNull(),
  },
  (table) => [
    unique("reputation_cause").on(table.sourceId, table.giverId, table.kind).nullsNotDistinct(),
    index("reputation_history").on(table.userId, table.earnedAt, table.id),
    index("reputation_giver").on(table.userId, table.giverId),
  ],
);

/** The sums of a person's events. There is no row until the first one. */
export const reputations = pgTable("reputations", {
  userId: uuid()
    .primaryKey()
    .references(() => users.id),
  points: integer().notNull(),
  peopleHelped: integer().notNull(),
  /** In the order of `STYLE_IDS`. */
  stylePoints: integer().array().notNull(),
  firstEarnedAt: instant().notNull(),
  invitationAnsweredAt: instant(),
});
