import { randomUUID } from "node:crypto";
import { minorDigits, toMajorUnits } from "@dfc/rules/money";
import { stringify } from "csv-stringify/sync";
import { and, desc, eq, inArray, isNull, type SQL, sql } from "drizzle-orm";
import { users } from "#domains/people/tables";
import type { Context } from "#shared/context";
import {
  isBeforeCursor,
  PAGE_FETCH,
  type Page,
  readNewestFirstCursor,
  toPage,
} from "#shared/paging";
import { found, Refusal } from "#shared/refusal";
import { matureEntries } from "./entries";
import { ledgerEntries, payouts } from "./tables";
import type { PayoutLineView, PayoutView } from "./views";

const IS_UNBATCHED = sql`ledger_entries.state = 'payable' and ledger_entries.payout_id is null`;

const linesWhere = (
  ctx: Context,
  condition: SQL,
): Promise<Array<PayoutLineView & { payoutId: string | null }>> =>
  ctx.db
    .select({
      payoutId: ledgerEntries.payoutId,
      personId: users.id,
      handle: sql<string | null>`case when users.deleted_at is null then users.handle end`,
      contact: sql<string>`coalesce(max(paid_to), users.payout_contact)`,
      amountMinor: sql`sum(designer_share_minor)`.mapWith(Number),
      currency: ledgerEntries.currency,
      entryCount: sql<number>`count(*)::int`,
    })
    .from(ledgerEntries)
    .innerJoin(users, eq(users.id, ledgerEntries.designerId))
    .where(condition)
    .groupBy(ledgerEntries.payoutId, users.id, ledgerEntries.currency)
    .orderBy(users.handle, ledgerEntries.currency);

export const listPayable = async (ctx: Context): Promise<PayoutLineView[]> => {
  await matureEntries(ctx);
  return (await linesWhere(ctx, IS_UNBATCHED)).map(({ payoutId: _, ...line }) => line);
};

const presentPayouts = async (
  ctx: Context,
  rows: Array<typeof payouts.$inferSelect>,
): Promise<PayoutView[]> => {
  const lines = await linesWhere(
    ctx,
    inArray(
      ledgerEntries.payoutId,
      rows.map((row) => row.id),
    ),
  );
  return rows.map((row) => ({
    id: row.id,
    createdAt: row.createdAt.toISOString(),
    paidAt: row.paidAt?.toISOString() ?? null,
    lines: lines.flatMap(({ payoutId, ...line }) => (payoutId === row.id ? line : [])),
  }));
};

const getPayout = async (ctx: Context, id: string): Promise<PayoutView> =>
  found(await presentPayouts(ctx, await ctx.db.select().from(payouts).where(eq(payouts.id, id))));

export const listPayouts = async (ctx: Context, cursor?: string): Promise<Page<PayoutView>> => {
  const rows = await ctx.db
    .select()
    .from(payouts)
    .where(isBeforeCursor(payouts.createdAt, payouts.id))
    .orderBy(desc(payouts.createdAt), desc(payouts.id))
    .limit(PAGE_FETCH)
    .execute(readNewestFirstCursor(cursor));
  const page = toPage(rows, (row) => [row.createdAt, row.id]);
  return { ...page, items: await presentPayouts(ctx, page.items) };
};

/** Batches what is payable to everyone who has a contact and a balance above zero. */
export const createPayout = (ctx: Context, id: string = randomUUID()): Promise<PayoutView> =>
  ctx.transaction(async () => {
    const created = await ctx.db
      .insert(payouts)
      .values({ id, createdAt: ctx.clock.now() })
      .onConflictDoNothing()
      .returning();
    if (created.length === 0) return getPayout(ctx, id);
    await matureEntries(ctx);
    const { rowCount } = await ctx.db
      .update(ledgerEntries)
      .set({ payoutId: id })
      .where(sql`${IS_UNBATCHED} and (designer_id, currency) in (
      select designer_id, currency from ledger_entries join users on users.id = designer_id
      where ${IS_UNBATCHED} and users.payout_contact <> ''
      group by designer_id, currency having sum(designer_share_minor) > 0)`);
    if (!rowCount) throw new Refusal("nothing_to_pay");
    return getPayout(ctx, id);
  });

export const exportPayout = async (ctx: Context, id: string): Promise<string> =>
  stringify(
    (await getPayout(ctx, id)).lines.map((line) => [
      line.personId,
      line.handle,
      line.contact,
      toMajorUnits(line).toFixed(minorDigits(line.currency)),
      line.currency,
    ]),
    {
      header: true,
      columns: ["person", "handle", "contact", "amount", "currency"],
      escape_formulas: true,
      bom: true,
    },
  );

/** A deleted account's contact is kept only while money is owed to it. */
export const eraseSettledContacts = async (ctx: Context): Promise<void> => {
  await ctx.db
    .update(users)
    .set({ payoutContact: "" })
    .where(sql`erased_at is not null and payout_contact <> '' and not exists (
    select from ledger_entries where designer_id = users.id and state in ('pending', 'payable') and not is_test
    group by currency, payout_id having sum(designer_share_minor) > 0)`);
  await ctx.db
    .update(ledgerEntries)
    .set({ paidTo: "" })
    .where(
      sql`paid_to <> '' and designer_id in (select id from users where erased_at is not null)`,
    );
};

export const markPayoutPaid = (ctx: Context, id: string): Promise<PayoutView> =>
  ctx.transaction(async () => {
    await ctx.db
      .update(payouts)
      .set({ paidAt: ctx.clock.now() })
      .where(and(eq(payouts.id, id), isNull(payouts.paidAt)));
    await ctx.db
      .update(ledgerEntries)
      .set({
        state: "paid_out",
        paidTo: sql`coalesce(paid_to, (select payout_contact from users where users.id = designer_id))`,
      })
      .where(eq(ledgerEntries.payoutId, id));
    await eraseSettledContacts(ctx);
    return getPayout(ctx, id);
  });
