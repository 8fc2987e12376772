import { integer, pgTable, primaryKey, text } from "drizzle-orm/pg-core";
import { instant } from "#lib/database/columns";

export const trendSnapshots = pgTable(
  "trend_snapshots",
  {
    kind: text({ enum: ["style", "store"] }).notNull(),
    value: text().notNull(),
    score: integer().notNull(),
    windowEnd: instant().notNull(),
  },
  (table) => [primaryKey({ columns: [table.kind, table.value] })],
);
