import { randomUUID } from "node:crypto";
import { designerShareOf, payableFrom } from "@dfc/rules/money";
import { and, eq, isNotNull, isNull, lte, ne, not } from "drizzle-orm";
import type { Context } from "#shared/context";
import type { Job } from "#shared/job";
import { ledgerEntries } from "./tables";

type Payment = {
  requestId: string;
  designerId: string;
  grossMinor: number;
  currency: string;
  isTest: boolean;
};

export const recordEarning = async (ctx: Context, payment: Payment): Promise<void> => {
  await ctx.db.insert(ledgerEntries).values({
    ...payment,
    id: randomUUID(),
    kind: "earning",
    designerShareMinor: designerShareOf(payment.grossMinor),
    state: "pending",
    createdAt: ctx.clock.now(),
  });
};

/** An unused credit of a deleted account is owed back in full. */
export const recordOwedCredit = async (ctx: Context, payment: Payment): Promise<void> => {
  await ctx.db.insert(ledgerEntries).values({
    ...payment,
    id: randomUUID(),
    kind: "credit",
    designerShareMinor: payment.grossMinor,
    state: "payable",
    createdAt: ctx.clock.now(),
  });
};

export const startPayableClock = async (ctx: Context, requestId: string): Promise<void> => {
  await ctx.db
    .update(ledgerEntries)
    .set({ payableAt: payableFrom(ctx.clock.now()) })
    .where(and(eq(ledgerEntries.requestId, requestId), not(ledgerEntries.isTest)));
};

/** An entry in a payout may already have been sent, so it is offset and not reversed. */
export const reverseEntries = async (ctx: Context, requestId: string): Promise<void> => {
  const isOfRequest = and(
    eq(ledgerEntries.requestId, requestId),
    ne(ledgerEntries.kind, "clawback"),
  );
  await ctx.db
    .update(ledgerEntries)
    .set({ state: "reversed" })
    .where(and(isOfRequest, isNull(ledgerEntries.payoutId)));
  const [sent] = await ctx.db
    .select()
    .from(ledgerEntries)
    .where(and(isOfRequest, isNotNull(ledgerEntries.payoutId)));
  if (!sent) return;
  await ctx.db
    .insert(ledgerEntries)
    .values({
      ...sent,
      id: randomUUID(),
      kind: "clawback",
      grossMinor: -sent.grossMinor,
      designerShareMinor: -sent.designerShareMinor,
      state: "payable",
      payoutId: null,
      createdAt: ctx.clock.now(),
    })
    .onConflictDoNothing();
};

export const matureEntries = async (ctx: Context, designerId?: string): Promise<void> => {
  await ctx.db
    .update(ledgerEntries)
    .set({ state: "payable" })
    .where(
      and(
        eq(ledgerEntries.state, "pending"),
        lte(ledgerEntries.payableAt, ctx.clock.now()),
        designerId ? eq(ledgerEntries.designerId, designerId) : undefined,
      ),
    );
};

export const ledgerJobs: Job[] = [
  { name: "make earnings payable", schedule: "*/10 * * * *", run: (ctx) => matureEntries(ctx) },
];
