import { index, integer, pgTable, primaryKey, text, uuid } from "drizzle-orm/pg-core";
import { dilemmas } from "#domains/dilemmas/tables";
import { users } from "#domains/people/tables";
import { instant } from "#lib/database/columns";

// A trigger on `votes` keeps both `voteCount` columns, whatever adds, moves or removes a vote.

export const polls = pgTable("polls", {
  id: uuid().primaryKey(),
  dilemmaId: uuid()
    .notNull()
    .unique()
    .references(() => dilemmas.id, { onDelete: "cascade" }),
  question: text().notNull(),
  durationDays: integer().notNull(),
  /** Null until the dilemma is published. */
  closesAt: instant(),
  voteCount: integer().notNull().default(0),
});

export const pollOptions = pgTable(
  "poll_options",
  {
    id: uuid().primaryKey(),
    pollId: uuid()
      .notNull()
      .references(() => polls.id, { onDelete: "cascade" }),
    sortIndex: integer().notNull(),
    label: text().notNull(),
    mediaId: uuid(),
    swatch: text(),
    voteCount: integer().notNull().default(0),
  },
  (table) => [index("poll_options_poll").on(table.pollId)],
);

export const votes = pgTable(
  "votes",
  {
    pollId: uuid()
      .notNull()
      .references(() => polls.id, { onDelete: "cascade" }),
    userId: uuid()
      .notNull()
      .references(() => users.id),
    optionId: uuid().notNull(),
    createdAt: instant().notNull(),
    updatedAt: instant().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.pollId, table.userId] }),
    index("votes_user").on(table.userId),
    index("votes_time").using("brin", table.createdAt),
  ],
);
