import { TIER_IDS } from "@dfc/rules/catalog";
import { SECOND_MS } from "@dfc/rules/time";
import {
  ErrorCode,
  fetchProducts,
  finishTransaction,
  getAvailablePurchases,
  getPendingTransactionsIOS,
  initConnection,
  type PurchaseAndroid,
  type PurchaseIOS,
  purchaseErrorListener,
  purchaseUpdatedListener,
  requestPurchase,
  type Purchase as StorePurchase,
} from "expo-iap";
import { Platform } from "react-native";
import type { Billing, Purchase, PurchaseOutcome } from "./billing";

const STATUS_OF_ERROR: Partial<Record<string, "cancelled" | "pending">> = {
  [ErrorCode.UserCancelled]: "cancelled",
  [ErrorCode.DeferredPayment]: "pending",
  [ErrorCode.Pending]: "pending",
};

const REASON_WAIT_MS = SECOND_MS;

type StoreError = { code?: string };

const outcomeOf = ({ code = "" }: StoreError): PurchaseOutcome => ({
  status: STATUS_OF_ERROR[code] ?? "failed",
});

const hearReason = (): { wait: () => Promise<StoreError>; stop: () => void } => {
  let hear: (error: StoreError) => void;
  let timer: ReturnType<typeof setTimeout> | undefined;
  const heard = new Promise<StoreError>((resolve) => {
    hear = resolve;
  });
  const subscription = purchaseErrorListener((error) => hear(error));
  return {
    wait: () => {
      timer = setTimeout(() => hear({}), REASON_WAIT_MS);
      return heard;
    },
    stop: () => {
      clearTimeout(timer);
      subscription.remove();
    },
  };
};

/** Apple hands the token back in capitals. */
const orderIdOf = (bought: StorePurchase): string | undefined =>
  (
    (bought as PurchaseIOS).appAccountToken ??
    (bought as PurchaseAndroid).obfuscatedProfileIdAndroid
  )?.toLowerCase();

/** The App Store on iOS and Google Play on Android, through expo-iap. Tiers are consumables. */
export const openStoreBilling = (userId: string): Billing | undefined => {
  const isApple = Platform.OS === "ios";
  const store = isApple ? "app_store" : "google_play";
  // Finishing takes the store's own object back.
  const originals = new WeakMap<Purchase, StorePurchase>();

  // Google names the account that paid. Apple can't, so there the server tells whose order it is.
  const isOurs = (bought: StorePurchase): boolean =>
    isApple || (bought as PurchaseAndroid).obfuscatedAccountIdAndroid === userId;

  const adopt = (bought: StorePurchase): Purchase[] => {
    const orderId = orderIdOf(bought);
    if (!orderId || bought.purchaseState !== "purchased" || !isOurs(bought)) return [];
    const purchase: Purchase = {
      orderId,
      store,
      storeTransactionId: bought.id,
      purchaseToken: bought.purchaseToken ?? undefined,
    };
    originals.set(purchase, bought);
    return [purchase];
  };

  // Cheap once connected, and Google Play drops the connection when it updates itself.
  const connect = async (): Promise<void> => {
    if (!(await initConnection())) throw new Error("This device can't make purchases.");
  };

  const buy = async (sku: string, orderId: string): Promise<PurchaseOutcome> => {
    await connect();
    // Google Play resolves with no purchase and sends the reason as an event, which may come later.
    const reason = hearReason();
    try {
      const result = await requestPurchase({
        type: "in-app",
        request: {
          apple: { sku, appAccountToken: orderId },
          google: { skus: [sku], obfuscatedAccountId: userId, obfuscatedProfileId: orderId },
        },
      });
      const bought = [result ?? []].flat().find((one) => orderIdOf(one) === orderId);
      if (!bought) return outcomeOf(await reason.wait());
      const [purchase] = adopt(bought);
      return purchase ? { status: "purchased", purchase } : { status: "pending" };
    } finally {
      reason.stop();
    }
  };

  return {
    store,

    listTiers: async () => {
      await connect();
      const products = (await fetchProducts({ skus: TIER_IDS, type: "in-app" })) ?? [];
      return TIER_IDS.flatMap((id) => {
        const product = products.find((one) => one.id === id);
        return product ? [{ id, price: product.displayPrice }] : [];
      });
    },

    purchase: (tierId, orderId) => buy(tierId, orderId).catch(outcomeOf),

    // Apple's "available" purchases are entitlements, which leave out consumables.
    listUnfinished: async () => {
      await connect();
      return (await (isApple ? getPendingTransactionsIOS() : getAvailablePurchases())).flatMap(
        adopt,
      );
    },

    finish: async (purchase) => {
      const original = originals.get(purchase);
      if (original) await finishTransaction({ purchase: original, isConsumable: true });
    },

    onPurchase: (handle) => {
      const subscription = purchaseUpdatedListener((bought) => {
        for (const purchase of adopt(bought)) handle(purchase);
      });
      return () => subscription.remove();
    },
  };
};
