import { DAY_MS } from "@dfc/rules/time";
import { expect, test, vi } from "vitest";
import { ledgerOf, meet } from "#test/hiring";
import { deliver, order } from "#test/requests";
import { communityWithStores, tryConfirm } from "#test/stores";

const { community, google } = await communityWithStores();

const runJobs = () => community.advance(0);

const charged = async (fields?) => {
  const { owner, designer, dilemma } = await meet(community);
  const ordered = await order(owner, designer, dilemma);
  const { claim, sale } = google.buy(ordered, fields);
  const send = (sent = claim) => tryConfirm(owner, ordered, sent);
  return { owner, designer, ordered, claim, sale, send };
};

const bought = async (fields?) => {
  const scene = await charged(fields);
  const { body: request } = await scene.send();
  return { ...scene, request, path: `/requests/${request.id}` };
};

test.each([
  ["EUR", { units: "12" }, { units: "2" }, 1200, 700],
  ["USD", { units: "9", nanos: 990_000_000 }, {}, 999, 700],
  ["JPY", { units: "1650" }, { units: "150" }, 1650, 1050],
])("a sale in %s earns on its price less tax and fee", async (currency, total, tax, ...minor) => {
  const { designer, request } = await bought({
    total: { currencyCode: currency, ...total },
    tax: { currencyCode: currency, ...tax },
  });
  expect(request).toMatchObject({ status: "paid", amountMinor: minor[0], currency });
  expect(await ledgerOf(designer)).toMatchObject([{ grossMinor: minor[1], currency }]);
});

test("an unknown, wrong, free or cancelled purchase makes no request", async () => {
  const { owner, designer, ordered, claim, send } = await charged();
  const buy = (fields) => google.buy(ordered, fields).claim;
  const claims = [
    ["purchase_invalid", { ...claim, purchaseToken: "never-issued" }],
    ["purchase_invalid", { ...claim, purchaseToken: undefined }],
    ["purchase_invalid", buy({ tokenFault: 404 })],
    ["purchase_invalid", buy({ tokenFault: 410 })],
    ["purchase_invalid", buy({ productId: "tier_1" })],
    ["purchase_invalid", buy({ orderId: undefined, purchaseType: 1 })],
    ["purchase_mismatch", buy({ quantity: 2 })],
    ["purchase_mismatch", (await bought()).claim],
    ["purchase_cancelled", buy({ purchaseState: 1 })],
    ["purchase_cancelled", buy({ state: "REFUNDED" })],
  ];
  for (const [code, sent] of claims) expect((await send(sent)).code).toBe(code);
  expect([await owner.all("/requests"), await ledgerOf(designer)]).toEqual([[], []]);
});

test("a purchase that waits for approval makes its request once approved", async () => {
  const { owner, sale, send } = await charged({ purchaseState: 2 });
  expect((await send()).code).toBe("purchase_pending");
  sale.purchaseState = 0;
  await send();
  expect(await owner.all("/requests")).toMatchObject([{ status: "paid" }]);
});

test("an outage delays a confirmation and its consumption, and loses neither", async () => {
  const { sale, send } = await charged();
  google.outage = "reads";
  expect(await send()).toMatchObject({ status: 503, code: "store_unavailable" });
  google.outage = "writes";
  expect((await send()).body.status).toBe("paid");
  await runJobs();
  expect(sale.consumptionState).toBe(0);
  google.outage = "none";
  await runJobs();
  expect(sale.consumptionState).toBe(1);
});

test("a package name that Google doesn't know delays a purchase, and doesn't refuse it", async () => {
  const { send } = await charged();
  google.outage = "package";
  expect((await send()).code).toBe("store_unavailable");
  google.outage = "none";
  expect((await send()).body.status).toBe("paid");
});

test("after three days, Google has refunded only the purchase that was never recorded", async () => {
  const [recorded, forgotten] = [await bought(), await charged()];
  await runJobs();
  google.passThreeDays();
  await runJobs();
  expect(await recorded.owner.get(recorded.path)).toMatchObject({ status: "paid", refund: null });
  expect((await forgotten.send()).code).toBe("purchase_cancelled");
});

test.each([
  ["the app has consumed", { consumptionState: 1 }],
  ["has a token that Google has dropped", { tokenFault: 410 }],
])("Google is asked only once about a purchase that %s", async (_case, change) => {
  Object.assign((await bought()).sale, change);
  await runJobs();
  const acknowledge = vi.spyOn(community.ctx().stores.google_play, "acknowledge").mockClear();
  await runJobs();
  expect(acknowledge).not.toHaveBeenCalled();
});

test("a recorded purchase returns its request in an outage, and after its refund", async () => {
  const { designer, claim, request, path, send } = await bought();
  google.outage = "reads";
  expect((await send()).body.id).toBe(request.id);
  expect((await send({ ...claim, storeTransactionId: "other" })).body.id).toBe(request.id);
  google.outage = "none";
  await designer.post(`${path}/decline`);
  await runJobs();
  expect((await send()).body).toMatchObject({ id: request.id, status: "declined" });
});

test("nobody's call waits for a refund, which stays due through an outage", async () => {
  const { owner, designer, ordered, sale, path, send } = await bought();
  const refund = vi.spyOn(community.ctx().stores.google_play, "refund");
  await send(google.buy(ordered).claim);
  await designer.post(`${path}/accept`);
  await owner.put(`/users/${designer.id}/block`);
  await designer.delete("/me");
  expect(refund).not.toHaveBeenCalled();

  google.outage = "writes";
  await runJobs();
  expect((await owner.get(path)).refund.state).toBe("due");
  google.outage = "none";
  for (const _ of [1, 2]) await runJobs();
  expect((await owner.get(path)).refund.state).toBe("refunded");
  expect(sale.refundCalls).toBe(1);
});

test("our own refund, seen first in the voided list, leaves a request declined", async () => {
  const { owner, designer, sale, path } = await bought();
  await designer.post(`${path}/decline`);
  google.outage = "replies";
  for (const _ of [1, 2]) await runJobs();
  expect(await owner.get(path)).toMatchObject({
    status: "declined",
    refund: { state: "refunded", reason: "declined" },
  });
  expect(sale.refundCalls).toBe(1);
});

test("purchases that Google voids are reversed, from every page of its list", async () => {
  const [open, done] = [await bought(), await bought()];
  await deliver(done.designer, done.request);
  for (const { sale } of [open, done]) google.voidSale(sale);
  await runJobs();
  for (const { owner, designer, sale, path } of [open, done]) {
    expect((await owner.get(path)).refund).toEqual({ state: "refunded", reason: "store_refund" });
    expect(await ledgerOf(designer)).toMatchObject([{ state: "reversed" }]);
    expect(sale.refundCalls).toBe(0);
  }
});

test("a licence tester's purchase never becomes payable", async () => {
  const { designer, request } = await bought({ purchaseType: 0 });
  await deliver(designer, request);
  await community.advance(15 * DAY_MS);
  expect(await ledgerOf(designer)).toMatchObject([{ isTest: true, state: "pending" }]);
});
