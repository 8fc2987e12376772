import type { Store } from "./store";

/** Local mode's store. It charges nothing, so its earnings may become payable for a try-out. */
export const sandboxStore: Store = {
  feePercent: 0,
  isPretend: true,
  verify: async ({ storeTransactionId }, { priceTierId, amountMinor, currency }) =>
    storeTransactionId.startsWith("sandbox-")
      ? {
          storeTransactionId,
          priceTierId,
          purchaseToken: null,
          amountMinor,
          currency,
          taxMinor: 0,
          isTest: false,
        }
      : "purchase_invalid",
};
