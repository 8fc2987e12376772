import { pgTable, text } from "drizzle-orm/pg-core";

/** Facts about this installation, such as the mode that made it. */
export const installation = pgTable("installation", {
  name: text().primaryKey(),
  value: text().notNull(),
});
