import type { LedgerState } from "@dfc/rules/money";
import { and, desc, eq, not, type SQL, sql } from "drizzle-orm";
import type { Context } from "#shared/context";
import {
  isBeforeCursor,
  mapPage,
  PAGE_FETCH,
  type Page,
  readNewestFirstCursor,
  toPage,
} from "#shared/paging";
import type { Viewer } from "#shared/viewer";
import { matureEntries } from "./entries";
import { ledgerEntries } from "./tables";
import type { LedgerEntryView, LedgerTotalView } from "./views";

export const listLedger = async (
  ctx: Context,
  viewer: Viewer,
  cursor?: string,
): Promise<Page<LedgerEntryView>> => {
  await matureEntries(ctx, viewer.id);
  const rows = await ctx.db
    .select()
    .from(ledgerEntries)
    .where(
      and(
        eq(ledgerEntries.designerId, viewer.id),
        isBeforeCursor(ledgerEntries.createdAt, ledgerEntries.id),
      ),
    )
    .orderBy(desc(ledgerEntries.createdAt), desc(ledgerEntries.id))
    .limit(PAGE_FETCH)
    .execute(readNewestFirstCursor(cursor));
  return mapPage(
    toPage(rows, (row) => [row.createdAt, row.id]),
    ({ designerId: _owed, payoutId: _batch, ...row }) => ({
      ...row,
      payableAt: row.payableAt?.toISOString() ?? null,
      createdAt: row.createdAt.toISOString(),
    }),
  );
};

const totalIn = (state: LedgerState): SQL<number> =>
  sql`coalesce(sum(designer_share_minor) filter (where state = ${state}), 0)`.mapWith(Number);

/** Test purchases are listed, but count toward no total. */
export const ledgerTotals = (ctx: Context, viewer: Viewer): Promise<LedgerTotalView[]> =>
  ctx.db
    .select({
      currency: ledgerEntries.currency,
      pending: totalIn("pending"),
      payable: totalIn("payable"),
      paidOut: totalIn("paid_out"),
    })
    .from(ledgerEntries)
    .where(and(eq(ledgerEntries.designerId, viewer.id), not(ledgerEntries.isTest)))
    .groupBy(ledgerEntries.currency)
    .orderBy(ledgerEntries.currency);
