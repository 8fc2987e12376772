import { addMs, DAY_MS } from "./time";

// Amounts are whole numbers of a currency's minor unit: cents for USD, yen for JPY.

export const BILLING_STORES = ["sandbox", "app_store", "google_play"] as const;
export type BillingStore = (typeof BILLING_STORES)[number];

export const LEDGER_STATES = ["pending", "payable", "paid_out", "reversed"] as const;
export type LedgerState = (typeof LEDGER_STATES)[number];

/** A `clawback` takes back what was already paid out; a `credit` is owed to a deleted account. */
export const LEDGER_KINDS = ["earning", "clawback", "credit"] as const;

export const DESIGNER_SHARE_PERCENT = 70;
export const DEFAULT_STORE_FEE_PERCENT = 30;
export const PAYABLE_AFTER_DAYS = 14;

export type Money = { amountMinor: number; currency: string };

const percentOf = (amountMinor: number, percent: number): number =>
  Number((BigInt(amountMinor) * BigInt(percent)) / 100n);

/** The price less the store's fee. The fee is rounded down: 30% off 499 leaves 350. */
export const grossOf = (priceMinor: number, feePercent: number): number =>
  priceMinor - percentOf(priceMinor, feePercent);

export const designerShareOf = (grossMinor: number): number =>
  percentOf(grossMinor, DESIGNER_SHARE_PERCENT);

export const takeHomeOf = (priceMinor: number, feePercent: number): number =>
  designerShareOf(grossOf(priceMinor, feePercent));

export const payableFrom = (deliveredAt: Date): Date =>
  addMs(deliveredAt, PAYABLE_AFTER_DAYS * DAY_MS);

// ISO 4217. `Intl` is not asked: its digits follow local custom and change between versions, and
// a stored amount must mean the same on every phone and in every year.
const WITHOUT_MINOR_UNIT = "BIF CLP DJF GNF ISK JPY KMF KRW PYG RWF UGX VND VUV XAF XOF XPF";
const IN_THOUSANDTHS = "BHD IQD JOD KWD LYD OMR TND";

export const minorDigits = (currency: string): number => {
  if (WITHOUT_MINOR_UNIT.split(" ").includes(currency)) return 0;
  return IN_THOUSANDTHS.split(" ").includes(currency) ? 3 : 2;
};

/** Converts a store's fixed-point amount, which has `digits` decimal places, rounding down. */
export const toMinorUnits = (amount: bigint, digits: number, currency: string): number =>
  Number((amount * 10n ** BigInt(minorDigits(currency))) / 10n ** BigInt(digits));

/** The amount in whole units, such as 4.99, for display only. */
export const toMajorUnits = ({ amountMinor, currency }: Money): number =>
  amountMinor / 10 ** minorDigits(currency);
