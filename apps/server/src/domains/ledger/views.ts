import { LEDGER_KINDS, LEDGER_STATES } from "@dfc/rules/money";
import * as z from "zod";
import { personView } from "#domains/people/views";
import { isoTime } from "#shared/routes";

export const ledgerEntryView = z
  .object({
    id: z.string(),
    designerId: z.string(),
    requestId: z.string(),
    /** The dilemma's. Null if the designer may no longer see it. */
    title: z.string().nullable(),
    /** Null after a block or once their account is gone. */
    requester: personView.nullable(),
    kind: z.enum(LEDGER_KINDS),
    grossMinor: z.int(),
    designerShareMinor: z.int(),
    currency: z.string(),
    state: z.enum(LEDGER_STATES),
    isTest: z.boolean(),
    payableAt: isoTime.nullable(),
    createdAt: isoTime,
  })
  .meta({ id: "LedgerEntry" });
export type LedgerEntryView = z.output<typeof ledgerEntryView>;

export const ledgerTotalView = z
  .object({ currency: z.string(), pending: z.int(), payable: z.int(), paidOut: z.int() })
  .meta({ id: "LedgerTotal" });
export type LedgerTotalView = z.output<typeof ledgerTotalView>;

export const payoutLineView = z
  .object({
    personId: z.string(),
    handle: z.string().nullable(),
    contact: z.string(),
    amountMinor: z.int(),
    currency: z.string(),
    entryCount: z.int(),
  })
  .meta({ id: "PayoutLine" });
export type PayoutLineView = z.output<typeof payoutLineView>;

export const payoutView = z
  .object({
    id: z.string(),
    createdAt: isoTime,
    paidAt: isoTime.nullable(),
    lines: z.array(payoutLineView),
  })
  .meta({ id: "Payout" });
export type PayoutView = z.output<typeof payoutView>;
