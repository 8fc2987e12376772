import { randomUUID } from "node:crypto";
import { describe, expect, test } from "vitest";
import { openAppStore } from "#lib/stores/app-store";
import { mockAppStore } from "#test/mock-app-store";

const apple = mockAppStore();
const store = openAppStore(apple.settings);
const order = {
  id: randomUUID(),
  priceTierId: "tier_1",
  amountMinor: 499,
  currency: "USD",
} as const;
const { root } = apple;

describe("an App Store transaction", () => {
  test("is read from what Apple signed, not from what the app says", async () => {
    const claim = await apple.buy(order, { appAccountToken: order.id.toUpperCase() });
    expect(await store.verify({ ...claim, storeTransactionId: "other" }, order)).toMatchObject({
      storeTransactionId: claim.storeTransactionId,
      amountMinor: 499,
      currency: "USD",
      isTest: false,
    });
  });

  test.each([
    ["another root of the same name", {}],
    ["a signer without Apple's marker", { root, leaf: { marker: "1.2.840.113635.100.6.1.2" } }],
    ["an intermediate without Apple's marker", { root, intermediate: { marker: undefined } }],
    ["an intermediate that is no authority", { root, intermediate: { isAuthority: false } }],
    ["a signer that had expired", { root, leaf: { untilYear: 2001 } }],
  ])("is refused from %s", async (_name, chain) => {
    expect(await store.verify(await mockAppStore(chain).buy(order), order)).toBe(
      "purchase_invalid",
    );
  });

  test("still counts when its signer has expired since", async () => {
    const former = mockAppStore({ root, leaf: { untilYear: 2010 } });
    const claim = await former.buy(order, { signedDate: Date.UTC(2009, 0) });
    expect(await store.verify(claim, order)).toMatchObject({ amountMinor: 499 });
  });

  test("is refused when altered, cut short or missing", async () => {
    const claim = await apple.buy(order);
    const [header, payload, signature] = `${claim.purchaseToken}`.split(".");
    const dearer = `${(await apple.buy(order, { price: 99_990 })).purchaseToken}`.split(".")[1];
    for (const purchaseToken of [
      `${header}.${dearer}.${signature}`,
      `${header}.${payload}.`,
      "not a token",
      undefined,
    ]) {
      expect(await store.verify({ ...claim, purchaseToken }, order)).toBe("purchase_invalid");
    }
  });

  test.each([
    [{ bundleId: "org.example.other" }, "purchase_invalid"],
    [{ environment: "Xcode" }, "purchase_invalid"],
    [{ productId: "tier_2" }, "purchase_mismatch"],
    [{ appAccountToken: "6f0c1d52-0000-4000-8000-000000000000" }, "purchase_mismatch"],
    [{ quantity: 2 }, "purchase_mismatch"],
    [{ revocationDate: 1 }, "purchase_cancelled"],
  ])("with %o is %s", async (fields, fault) => {
    expect(await store.verify(await apple.buy(order, fields), order)).toBe(fault);
  });
});
