import { LEDGER_KINDS, LEDGER_STATES } from "@dfc/rules/money";
import { sql } from "drizzle-orm";
import { bigint, boolean, index, pgTable, text, uniqueIndex, uuid } from "drizzle-orm/pg-core";
import { users } from "#domains/people/tables";
import { instant } from "#lib/database/columns";

export const payouts = pgTable("payouts", {
  id: uuid().primaryKey(),
  createdAt: instant().notNull(),
  paidAt: instant(),
});

export const ledgerEntries = pgTable(
  "ledger_entries",
  {
    id: uuid().primaryKey(),
    /** Who is owed: a designer, or for a credit, the person who held it. */
    designerId: uuid()
      .notNull()
      .references(() => users.id),
    requestId: uuid().notNull(),
    kind: text({ enum: LEDGER_KINDS }).notNull(),
    grossMinor: bigint({ mode: "number" }).notNull(),
    designerShareMinor: bigint({ mode: "number" }).notNull(),
    currency: text().notNull(),
    state: text({ enum: LEDGER_STATES }).notNull(),
    isTest: boolean().notNull(),
    payableAt: instant(),
    payoutId: uuid().references(() => payouts.id),
    /** The payout contact when it was marked paid. */
    paidTo: text(),
    createdAt: instant().notNull(),
  },
  (table) => [
    uniqueIndex("ledger_request").on(table.requestId, table.kind),
    index("ledger_designer").on(table.designerId, table.createdAt, table.id),
    index("ledger_payout").on(table.payoutId),
    index("ledger_maturing").on(table.payableAt).where(sql`state = 'pending'`),
  ],
);
