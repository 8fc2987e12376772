import type { TierId } from "@dfc/rules/catalog";
import type { PurchaseInput } from "@dfc/rules/inputs/request";
import type { BillingStore } from "@dfc/rules/money";

/** `price` is worded by the store, in the buyer's currency. */
export type Tier = { id: TierId; price: string };

/** Money that a store has taken for an order. */
export type Purchase = PurchaseInput & { orderId: string };

export type PurchaseOutcome =
  | { status: "purchased"; purchase: Purchase }
  /** Someone must approve it, or pay in cash. If they do, it arrives through `onPurchase`. */
  | { status: "pending" }
  | { status: "cancelled" | "failed" };

/** One account's way to one store. Refunds are the server's business. */
export type Billing = {
  store: BillingStore;
  /** Rejects where the store can't be reached, and leaves out a tier that it doesn't sell. */
  listTiers: () => Promise<Tier[]>;
  /** Never rejects. */
  purchase: (tierId: TierId, orderId: string) => Promise<PurchaseOutcome>;
  /** The store offers a purchase again, across restarts, until it is finished. */
  listUnfinished: () => Promise<Purchase[]>;
  /** Call it only once the server has recorded the purchase: the store then forgets it. */
  finish: (purchase: Purchase) => Promise<void>;
  /** May also repeat a purchase that `purchase` returned. The result stops listening. */
  onPurchase: (handle: (purchase: Purchase) => void) => () => void;
};
