import {
  approveDeferred,
  isApple,
  resetStore,
  STORE,
  store,
  storePurchase,
} from "@test/fake-store";
import { openStoreBilling } from "./store-billing";

jest.mock("expo-iap/build/ExpoIapModule", () => require("@test/fake-store").nativeModule);

const ORDER = "0b9f7c1e-5a42-4d7b-9c3e-2f6a8d1b4e70";
const billing = openStoreBilling("me");

beforeEach(resetStore);

test("tiers carry the store's own prices, and one that it doesn't sell is left out", async () => {
  expect(await billing.listTiers()).toEqual([
    { id: "tier_1", price: "5,99 €" },
    { id: "tier_2", price: "10,99 €" },
  ]);
});

test("a purchase is bound to its order, and is offered again until it is finished", async () => {
  const { purchase } = await billing.purchase("tier_2", ORDER);
  const [{ id, purchaseToken, productId }] = store.held;
  expect(productId).toBe("tier_2");
  expect(purchase).toEqual({ orderId: ORDER, store: STORE, storeTransactionId: id, purchaseToken });

  const relaunched = openStoreBilling("me");
  const unfinished = await relaunched.listUnfinished();
  expect(unfinished).toEqual([purchase]);
  await relaunched.finish(unfinished[0]);
  expect(store.held).toEqual([]);
});

test.each([
  ["user-cancelled", "cancelled"],
  ["network-error", "failed"],
  ["already-owned", "failed"],
])("the store's %s is %s", async (code, status) => {
  store.answer = code;
  expect(await billing.purchase("tier_2", ORDER)).toEqual({ status });
});

test("a purchase that needs approval is pending, and is reported only once approved", async () => {
  const heard = jest.fn();
  const stop = billing.onPurchase(heard);
  store.answer = "pending";
  expect(await billing.purchase("tier_2", ORDER)).toEqual({ status: "pending" });
  expect(await billing.listUnfinished()).toEqual([]);

  approveDeferred();
  stop();
  expect(heard.mock.calls).toEqual([[expect.objectContaining({ orderId: ORDER })]]);
});

test("Google Play's purchase for another account is left alone; Apple's is for the server to place", async () => {
  store.held.push(storePurchase(ORDER, "someone-else"));
  expect(await billing.listUnfinished()).toHaveLength(isApple ? 1 : 0);
});

test("a store that can't be reached has no tiers, and fails a purchase", async () => {
  store.isReachable = false;
  await expect(billing.listTiers()).rejects.toThrow();
  expect(await billing.purchase("tier_2", ORDER)).toEqual({ status: "failed" });
});

test("an unfinished purchase of the same tier is never taken for a new order's", async () => {
  store.held.push(storePurchase("5d1c9a0e-7b3f-4e26-8a41-c0f2e6b7d913", "me"));
  expect(await billing.purchase("tier_2", ORDER)).toMatchObject(
    isApple ? { status: "purchased", purchase: { orderId: ORDER } } : { status: "failed" },
  );
});
