import type { LedgerState } from "@dfc/rules/money";
import { and, desc, eq, not, type SQL, sql } from "drizzle-orm";
import { dilemmas } from "#domains/dilemmas/tables";
import { personColumns, presentPerson } from "#domains/people/present";
import { users } from "#domains/people/tables";
import { feedbackRequests } from "#domains/requests/tables";
import { statement } from "#lib/database/statements";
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
import { asViewer, canSeeDilemma, canSeePerson, VIEWER } from "#shared/visibility";
import { matureEntries } from "./entries";
import { ledgerEntries } from "./tables";
import type { LedgerEntryView, LedgerTotalView } from "./views";

const selectPage = statement((db) =>
  db
    .select({ entry: ledgerEntries, title: dilemmas.title, requester: personColumns })
    .from(ledgerEntries)
    .leftJoin(feedbackRequests, eq(feedbackRequests.id, ledgerEntries.requestId))
    .leftJoin(dilemmas, and(eq(dilemmas.id, feedbackRequests.dilemmaId), canSeeDilemma()))
    .leftJoin(users, and(eq(users.id, feedbackRequests.requesterId), canSeePerson(users.id)))
    .where(
      and(
        eq(ledgerEntries.designerId, VIEWER.id),
        isBeforeCursor(ledgerEntries.createdAt, ledgerEntries.id),
      ),
    )
    .orderBy(desc(ledgerEntries.createdAt), desc(ledgerEntries.id))
    .limit(PAGE_FETCH),
);

export const listLedger = async (
  ctx: Context,
  viewer: Viewer,
  cursor?: string,
): Promise<Page<LedgerEntryView>> => {
  await matureEntries(ctx, viewer.id);
  const rows = await selectPage(ctx, { ...readNewestFirstCursor(cursor), ...asViewer(viewer) });
  return mapPage(
    toPage(rows, ({ entry }) => [entry.createdAt, entry.id]),
    ({ entry: { payoutId: _batch, paidTo: _contact, ...entry }, title, requester }) => ({
      ...entry,
      title,
      requester: requester && presentPerson(requester),
      payableAt: entry.payableAt?.toISOString() ?? null,
      createdAt: entry.createdAt.toISOString(),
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
