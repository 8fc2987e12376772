import { randomUUID } from "node:crypto";
import { expect, test } from "vitest";
import { sharedCommunity } from "#test/community";
import { DILEMMA, publish } from "#test/dilemmas";
import { ledgerOf, meet, noticesOf } from "#test/hiring";
import { becomeDesigner, confirm, order, pay } from "#test/requests";
import { tryConfirm } from "#test/stores";

const community = sharedCommunity();

const finish = async (owner, { id }) => {
  for (const status of ["in_progress", "done"])
    await owner.put(`/dilemmas/${id}/status`, { status });
};

test("an order is refused unless every condition holds", async () => {
  const { owner, designer, dilemma } = await meet(community);
  const refusalOf = async (person, hired, { id }) =>
    (await person.try.post("/orders", { dilemmaId: id, designerId: hired.id })).code;
  const [stranger, done] = [await community.join(), await publish(owner)];
  const busy = await becomeDesigner(await community.join(), { accepting: false });
  await finish(owner, done);

  expect(await refusalOf(stranger, designer, dilemma)).toBe("not_owner");
  expect(await refusalOf(designer, designer, await publish(designer))).toBe("not_yourself");
  expect(await refusalOf(owner, stranger, dilemma)).toBe("designer_not_accepting");
  expect(await refusalOf(owner, busy, dilemma)).toBe("designer_not_accepting");
  expect(await refusalOf(owner, designer, done)).toBe("dilemma_done");
  const draft = await owner.post("/dilemmas", DILEMMA);
  expect(await refusalOf(owner, designer, draft)).toBe("not_published");
  await pay(owner, designer, dilemma);
  expect(await refusalOf(owner, designer, dilemma)).toBe("request_already_open");
});

test("an order's id gives the same order again, and serves nothing else", async () => {
  const { owner, designer, dilemma } = await meet(community);
  const id = randomUUID();
  const first = await order(owner, designer, dilemma, { id });
  expect(await order(owner, designer, dilemma, { id })).toEqual(first);
  await expect(order(owner, designer, dilemma, { id, note: "Other" })).rejects.toThrow("id_taken");
  expect(await owner.all("/requests")).toEqual([]);
});

test("a purchase confirmed after a restart makes the request that was ordered", async () => {
  const { owner, designer, dilemma } = await meet(community);
  const ordered = await order(owner, designer, dilemma, { note: "North wall", keepPrivate: true });
  await becomeDesigner(designer, { priceTierId: "tier_6", turnaroundDays: 7 });
  await community.restart();
  expect(await confirm(owner, ordered)).toMatchObject({
    status: "paid",
    designerId: designer.id,
    dilemmaId: dilemma.id,
    note: "North wall",
    keepPrivate: true,
    amountMinor: 999,
    turnaroundDays: 3,
  });
});

test("one purchase reported twice at once makes one request, notification and entry", async () => {
  const { owner, designer, dilemma } = await meet(community);
  const ordered = await order(owner, designer, dilemma);
  const [first, second] = await Promise.all([confirm(owner, ordered), confirm(owner, ordered)]);
  expect(second.id).toBe(first.id);
  expect(await owner.all("/requests")).toHaveLength(1);
  expect(await noticesOf(designer)).toEqual(["request_paid"]);
  expect(await ledgerOf(designer)).toHaveLength(1);
});

test("a purchase serves no second order, and an order no other person", async () => {
  const [mine, theirs] = [await meet(community), await meet(community)];
  const { storeTransactionId } = await pay(mine.owner, mine.designer, mine.dilemma);
  const other = await order(theirs.owner, theirs.designer, theirs.dilemma);
  const refusalOf = async (person, claim) =>
    (await tryConfirm(person, other, { store: "sandbox", storeTransactionId, ...claim })).code;
  expect(await refusalOf(theirs.owner, {})).toBe("purchase_used");
  expect(await refusalOf(theirs.owner, { storeTransactionId: "1" })).toBe("purchase_invalid");
  expect(await refusalOf(theirs.owner, { store: "app_store" })).toBe("store_not_offered");
  expect(await refusalOf(mine.owner, { storeTransactionId: "sandbox-2" })).toBe("not_found");
  expect(await theirs.owner.all("/requests")).toEqual([]);
});

test("paying twice for one order refunds the second payment", async () => {
  const { owner, designer, dilemma } = await meet(community);
  const ordered = await order(owner, designer, dilemma);
  const first = await confirm(owner, ordered);
  const second = await confirm(owner, ordered, `sandbox-${randomUUID()}`);
  expect(second.refund).toEqual({ state: "refunded", reason: "duplicate" });
  expect(await designer.all("/requests")).toMatchObject([{ id: first.id, status: "paid" }]);
  expect(await ledgerOf(designer)).toMatchObject([{ requestId: first.id, state: "pending" }]);
});

test.each([
  ["a block", ({ owner, designer }) => designer.put(`/users/${owner.id}/block`)],
  ["the designer pausing", ({ designer }) => becomeDesigner(designer, { accepting: false })],
  ["deleting the dilemma", ({ owner, dilemma }) => owner.delete(`/dilemmas/${dilemma.id}`)],
  ["finishing the dilemma", ({ owner, dilemma }) => finish(owner, dilemma)],
])("a payment after %s is refunded at once, and never reaches the designer", async (_, change) => {
  const { owner, designer, dilemma } = await meet(community);
  const ordered = await order(owner, designer, dilemma);
  await change({ owner, designer, dilemma });
  const request = await confirm(owner, ordered);
  expect(request).toMatchObject({
    status: "refunded",
    refund: { state: "refunded", reason: "unavailable" },
  });
  for (const path of ["/requests", "/notifications", "/me/ledger"])
    expect(await designer.all(path)).toEqual([]);
  expect((await designer.try.get(`/requests/${request.id}`)).status).toBe(404);
});
