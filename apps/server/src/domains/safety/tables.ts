import { DECISIONS, REPORT_REASONS, REPORT_TARGETS } from "@dfc/rules/inputs/safety";
import { sql } from "drizzle-orm";
import { boolean, index, pgTable, primaryKey, text, uuid } from "drizzle-orm/pg-core";
import { users } from "#domains/people/tables";
import { instant } from "#lib/database/columns";

export const reports = pgTable(
  "reports",
  {
    reporterId: uuid()
      .notNull()
      .references(() => users.id),
    targetType: text({ enum: REPORT_TARGETS }).notNull(),
    targetId: uuid().notNull(),
    reason: text({ enum: REPORT_REASONS }).notNull(),
    /** A moderator has answered it. It then counts no more, and its reporter can't make it again. */
    isDecided: boolean().notNull().default(false),
    createdAt: instant().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.targetId, table.targetType, table.reporterId] }),
    index("reports_open").on(table.targetId).where(sql`not is_decided`),
  ],
);

export const decisions = pgTable(
  "decisions",
  {
    id: uuid().primaryKey(),
    moderatorId: uuid()
      .notNull()
      .references(() => users.id),
    targetType: text({ enum: REPORT_TARGETS }).notNull(),
    targetId: uuid().notNull(),
    action: text({ enum: DECISIONS }).notNull(),
    createdAt: instant().notNull(),
  },
  (table) => [
    index("decisions_time").on(table.createdAt, table.id),
    index("decisions_target").on(table.targetId),
  ],
);
