// Stands in for expo-iap's native module, so the library's own JavaScript runs. It follows the
// library's Swift and Kotlin sources. Use it with:
//   jest.mock("expo-iap/build/ExpoIapModule", () => require("@test/fake-store").nativeModule);
import type { Purchase } from "expo-iap";
import { Platform } from "react-native";

export const isApple = Platform.OS === "ios";
export const STORE = isApple ? "app_store" : "google_play";

const listeners = new Set<{ name: string; handle: (payload: unknown) => void }>();
let count = 0;

/** `answer` is "purchased", "pending", or one of the library's error codes. */
export const store = { answer: "purchased", isReachable: true, held: [], deferred: [] };

export const resetStore = () =>
  Object.assign(store, { answer: "purchased", isReachable: true, held: [], deferred: [] });

const emit = (name, payload) => {
  for (const listener of listeners) if (listener.name === name) listener.handle(payload);
};

export const storePurchase = (orderId, userId, productId = "tier_2"): Purchase => {
  const id = `transaction-${++count}`;
  const common = {
    id,
    productId,
    transactionId: id,
    transactionDate: Date.now(),
    purchaseToken: `token-${count}`,
    purchaseState: "purchased",
    quantity: 1,
    isAutoRenewing: false,
  } as const;
  return isApple
    ? { ...common, store: "apple", appAccountToken: orderId.toUpperCase() }
    : {
        ...common,
        store: "google",
        obfuscatedAccountIdAndroid: userId,
        obfuscatedProfileIdAndroid: orderId,
      };
};

/** A parent approves whatever waits. */
export const approveDeferred = () => {
  for (const purchase of store.deferred.splice(0)) {
    store.held.push(purchase);
    emit("purchase-updated", purchase);
  }
};

/** Apple rejects. Google Play resolves with nothing, and its error event may come afterwards. */
const refuse = (code) => {
  const error = { code, message: code };
  if (isApple) throw new Error(`OPENIAP_ERROR_JSON:${JSON.stringify(error)} (at Module.swift:1)`);
  setTimeout(() => emit("purchase-error", error), 10);
  return [];
};

const asPending = (purchase) => ({ ...purchase, purchaseState: "pending" });

const release = (isIt) => {
  store.held = store.held.filter((purchase) => !isIt(purchase));
};

export const native = {
  addListener: (name, handle) => {
    const listener = { name, handle };
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  },
  initConnection: async () => {
    if (!store.isReachable && !isApple) throw new Error("Failed to initialize connection");
    return store.isReachable;
  },
  fetchProducts: async () =>
    ["tier_1", "tier_2"].map((id, index) => ({
      id,
      platform: Platform.OS,
      displayPrice: `${5 + 5 * index},99 €`,
    })),
  requestPurchase: jest.fn(async (args) => {
    const purchase = isApple
      ? storePurchase(args.request.apple.appAccountToken, undefined, args.request.apple.sku)
      : storePurchase(args.obfuscatedProfileId, args.obfuscatedAccountId, args.skus[0]);
    // Google Play sells no tier that is still owned, and the library hands back that purchase.
    const owned = store.held.filter(({ productId }) => productId === purchase.productId);
    if (!isApple && owned.length > 0) {
      for (const one of owned) emit("purchase-updated", one);
      return owned;
    }
    if (store.answer === "pending") {
      store.deferred.push(purchase);
      return isApple ? refuse("deferred-payment") : [asPending(purchase)];
    }
    if (store.answer !== "purchased") return refuse(store.answer);
    store.held.push(purchase);
    emit("purchase-updated", purchase);
    return isApple ? purchase : [purchase];
  }),
  getPendingTransactionsIOS: async () => [...store.held],
  getAvailableItems: async () => (isApple ? [] : [...store.held, ...store.deferred.map(asPending)]),
  finishTransaction: async ({ id }) => release((held) => held.id === id),
  consumePurchaseAndroid: async (token) => release((held) => held.purchaseToken === token),
};

export const nativeModule = { __esModule: true, default: native, getNativeModule: () => native };
