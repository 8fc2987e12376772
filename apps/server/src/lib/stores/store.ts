import type { TierId } from "@dfc/rules/catalog";
import type { RefusalCode } from "@dfc/rules/errors";
import type { PurchaseInput } from "@dfc/rules/inputs/request";
import type { BillingStore, Money } from "@dfc/rules/money";

/** What a purchase must have been made for. */
export type OrderTerms = Money & { id: string; priceTierId: TierId };

/** How a store finds a purchase again. */
export type PurchaseRef = {
  storeTransactionId: string;
  priceTierId: TierId;
  purchaseToken: string | null;
};

/** A purchase as the store tells it. Nothing in it rests on the app's word. */
export type Purchase = Money &
  PurchaseRef & {
    /** The part of the amount that is tax, where the store says. Nobody earns from it. */
    taxMinor: number;
    isTest: boolean;
  };

export type PurchaseFault = Extract<RefusalCode, `purchase_${string}`>;

/** A call that rejects means that the store could not answer, and is safe to make again. */
export type Store = {
  feePercent: number;
  /** No money moves, so a refund is complete as soon as it is decided. */
  isPretend?: boolean;
  verify: (claim: PurchaseInput, order: OrderTerms) => Promise<Purchase | PurchaseFault>;
  /** Absent where the store lets no developer refund: the buyer gets a credit instead. */
  refund?: (purchase: PurchaseRef) => Promise<void>;
  /** Present where the store refunds a purchase unless told that it was recorded. */
  acknowledge?: (purchase: PurchaseRef) => Promise<void>;
  /** Present where refunds must be asked for. Gives the transaction ids of recent ones. */
  listRefunded?: () => Promise<string[]>;
  /** Present where refunds are sent to us. Gives the refunded ids, or null for a forgery. */
  readNotice?: (signedPayload: string) => Promise<string[] | null>;
};

export type Stores = Partial<Record<BillingStore, Store>>;
