import { index, pgTable, text, uuid } from "drizzle-orm/pg-core";
import { users } from "#domains/people/tables";
import { instant } from "#lib/database/columns";

export const sessions = pgTable(
  "sessions",
  {
    /** The token's digest. The token itself is never stored. */
    id: text().primaryKey(),
    userId: uuid()
      .notNull()
      .references(() => users.id),
    lastUsedAt: instant().notNull(),
  },
  (table) => [index("sessions_user").on(table.userId)],
);

export const nonces = pgTable("nonces", {
  value: text().primaryKey(),
  expiresAt: instant().notNull(),
});
