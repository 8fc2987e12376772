import { DAY_MS } from "@dfc/rules/time";
import { expect, test } from "vitest";
import { ledgerOf, meet } from "#test/hiring";
import { mockAppStore } from "#test/mock-app-store";
import { becomeDesigner, deliver, order } from "#test/requests";
import { communityWithStores, tryConfirm } from "#test/stores";

const { community, apple, appleSays } = await communityWithStores();

const ordering = async () => {
  const { owner, designer, dilemma } = await meet(community);
  return { owner, designer, dilemma, ordered: await order(owner, designer, dilemma) };
};

const bought = async (fields?) => {
  const scene = await ordering();
  const claim = await apple.buy(scene.ordered, fields);
  const request = await scene.owner.post(`/orders/${scene.ordered.id}/confirm`, claim);
  return { ...scene, claim, request, path: `/requests/${request.id}` };
};

/** A purchase that was declined, and a second order that its credit could pay for. */
const credited = async (fields?) => {
  const scene = await bought(fields);
  await scene.designer.post(`${scene.path}/decline`);
  const next = await order(scene.owner, scene.designer, scene.dilemma);
  return { ...scene, next, useCredit: () => scene.owner.try.post(`/orders/${next.id}/use-credit`) };
};

const creditsOf = async (owner) => (await owner.get("/me/billing")).credits;

test.each([
  ["USD", 9990, 999, 700, 490],
  ["JPY", 1_500_000, 1500, 1050, 735],
  ["KWD", 2990, 2990, 2093, 1465],
])("a price in %s earns on what the fee leaves", async (currency, price, ...minor) => {
  const [amountMinor, grossMinor, designerShareMinor] = minor;
  const { designer, request } = await bought({ currency, price });
  expect(request).toMatchObject({ status: "paid", amountMinor, currency });
  expect(await ledgerOf(designer)).toMatchObject([{ grossMinor, designerShareMinor, currency }]);
});

test("a forged, foreign, wrong or revoked purchase makes no request", async () => {
  const { owner, designer, ordered } = await ordering();
  const claims = [
    ["purchase_invalid", await mockAppStore().buy(ordered)],
    ["purchase_invalid", { store: "app_store", storeTransactionId: "1" }],
    ["purchase_invalid", await apple.buy(ordered, { bundleId: "org.example.other" })],
    ["purchase_invalid", await apple.buy(ordered, { environment: "Xcode" })],
    ["purchase_mismatch", await apple.buy(ordered, { productId: "tier_1" })],
    ["purchase_mismatch", await apple.buy(ordered, { quantity: 2 })],
    ["purchase_mismatch", await apple.buy(ordered, { appAccountToken: undefined })],
    ["purchase_mismatch", (await bought()).claim],
    ["purchase_cancelled", await apple.buy(ordered, { revocationDate: Date.now() })],
  ];
  for (const [code, claim] of claims)
    expect((await tryConfirm(owner, ordered, claim)).code).toBe(code);
  expect([await owner.all("/requests"), await ledgerOf(designer)]).toEqual([[], []]);
});

test("a purchase replayed under another id is known by the id that Apple signed", async () => {
  const { owner, ordered, claim, request } = await bought();
  const replay = await tryConfirm(owner, ordered, { ...claim, storeTransactionId: "another" });
  expect(replay.body.id).toBe(request.id);
});

test("a refund notice that comes before the purchase keeps it from earning", async () => {
  const { owner, designer, ordered } = await ordering();
  const claim = await apple.buy(ordered);
  expect((await appleSays("REFUND", claim)).status).toBe(200);
  expect((await tryConfirm(owner, ordered, claim)).code).toBe("purchase_cancelled");
  expect([await creditsOf(owner), await ledgerOf(designer)]).toEqual([[], []]);
});

test("only Apple's own refund notice reverses a delivery, and its points", async () => {
  const { owner, designer, claim, request, path } = await bought();
  await deliver(designer, request);
  expect((await appleSays("REFUND", claim, mockAppStore())).code).toBe("purchase_invalid");
  expect((await appleSays("CONSUMPTION_REQUEST", claim)).status).toBe(200);
  expect((await owner.get(path)).status).toBe("delivered");

  for (const _ of [1, 2]) await appleSays("REFUND", claim);
  expect(await owner.get(path)).toMatchObject({
    status: "refunded",
    refund: { state: "refunded", reason: "store_refund" },
  });
  expect(await ledgerOf(designer)).toMatchObject([{ state: "reversed" }]);
  expect((await owner.get(`/users/${designer.id}/reputation`)).points).toBe(0);
});

test("a refund is a credit, which pays once for its tier in its own currency", async () => {
  const scene = await credited({ currency: "JPY", price: 1_500_000 });
  const { owner, designer, dilemma, path, useCredit } = scene;
  const money = { priceTierId: "tier_2", amountMinor: 1500, currency: "JPY" };
  expect((await owner.get(path)).refund).toEqual({ state: "credited", reason: "declined" });
  expect(await creditsOf(owner)).toEqual([money]);

  const spendOn = async (terms) => {
    const { id } = await order(owner, await becomeDesigner(await community.join(), terms), dilemma);
    return (await owner.try.post(`/orders/${id}/use-credit`)).code;
  };
  expect(await spendOn({ priceTierId: "tier_3" })).toBe("no_credit");
  expect((await tryConfirm(owner, scene.next, scene.claim)).code).toBe("purchase_mismatch");
  const [first, second] = await Promise.all([useCredit(), useCredit()]);
  expect(first.body).toMatchObject({ ...money, status: "paid", id: second.body.id });
  expect(await spendOn({})).toBe("no_credit");
  expect((await designer.get("/me/ledger")).totals).toMatchObject([{ pending: 735 }]);
});

test("Apple's refund withdraws a credit, or reverses what it paid for", async () => {
  const unused = await credited();
  await appleSays("REFUND", unused.claim);
  expect((await unused.useCredit()).code).toBe("no_credit");

  const { owner, designer, claim, useCredit } = await credited();
  await deliver(designer, (await useCredit()).body);
  await appleSays("REFUND", claim);
  const [refunded, reversed] = [{ refund: { state: "refunded" } }, { state: "reversed" }];
  expect(await owner.all("/requests")).toMatchObject([refunded, refunded]);
  expect(await ledgerOf(designer)).toMatchObject([reversed, reversed]);
  expect(await creditsOf(owner)).toEqual([]);
});

test("a test purchase never becomes payable, even through a credit", async () => {
  const { designer, useCredit } = await credited({ environment: "Sandbox" });
  await deliver(designer, (await useCredit()).body);
  await community.advance(15 * DAY_MS);
  expect(await designer.get("/me/ledger")).toMatchObject({
    items: [{ isTest: true, state: "pending" }, { state: "reversed" }],
    totals: [],
  });
});

test("a deleted account is owed its real credits, until Apple refunds them", async () => {
  const moderator = await community.join("moderator");
  const owedTo = async ({ id }) =>
    (await moderator.all("/moderation/payable")).filter((line) => line.personId === id);
  const [real, trial] = [await bought(), await credited({ environment: "Sandbox" })];
  await real.owner.put("/me/designer", { payoutContact: "owner@example.invalid" });
  for (const { owner } of [real, trial]) await owner.delete("/me");
  await community.advance(0);

  expect(await owedTo(trial.owner)).toEqual([]);
  expect(await owedTo(real.owner)).toMatchObject([
    { handle: null, contact: "owner@example.invalid", amountMinor: 999, entryCount: 1 },
  ]);
  await appleSays("REFUND", real.claim);
  expect(await owedTo(real.owner)).toEqual([]);
});

test("a refund after a payout is taken from the next one", async () => {
  const moderator = await community.join("moderator");
  const { owner, designer, dilemma, claim, request } = await bought();
  const payOut = async (earning) => {
    await deliver(designer, earning);
    await community.advance(14 * DAY_MS);
    const { id, lines } = await moderator.post("/moderation/payouts");
    await moderator.post(`/moderation/payouts/${id}/paid`);
    return lines.find((line) => line.personId === designer.id).amountMinor;
  };
  await becomeDesigner(designer, { priceTierId: "tier_3", payoutContact: "d@example.invalid" });
  expect(await payOut(request)).toBe(490);

  for (const _ of [1, 2]) await appleSays("REFUND", claim);
  expect(await ledgerOf(designer)).toMatchObject([
    { kind: "clawback", state: "payable", designerShareMinor: -490 },
    { kind: "earning", state: "paid_out", designerShareMinor: 490 },
  ]);
  expect((await moderator.try.post("/moderation/payouts")).code).toBe("nothing_to_pay");

  const next = await order(owner, designer, dilemma);
  expect(await payOut((await tryConfirm(owner, next, await apple.buy(next))).body)).toBe(980 - 490);
});

test("a credit still pays a year later", async () => {
  const { owner, designer, dilemma } = await credited();
  // In steps, since a sign-in that goes unused for 90 days ends.
  for (let day = 0; day < 365; day += 73) {
    await community.advance(73 * DAY_MS);
    expect(await creditsOf(owner)).toHaveLength(1);
  }
  const { id } = await order(owner, designer, dilemma);
  expect((await owner.post(`/orders/${id}/use-credit`)).status).toBe("paid");
});
