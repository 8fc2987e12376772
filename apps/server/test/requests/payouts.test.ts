import { randomUUID } from "node:crypto";
import { DAY_MS } from "@dfc/rules/time";
import { expect, test } from "vitest";
import { sharedCommunity } from "#test/community";
import { hire, skipAhead } from "#test/hiring";
import { deliver, pay } from "#test/requests";

const community = sharedCommunity();

const PAYOUTS = "/moderation/payouts";

const earner = async (payoutContact) => {
  const hired = await hire(community);
  await hired.designer.put("/me/designer", { payoutContact });
  await deliver(hired.designer, hired.request);
  return hired;
};

test("a payout holds what was payable when it was made, and pays just that, once", async () => {
  const moderator = await community.join("moderator");
  const { owner, designer, dilemma } = await earner("one@example.invalid");
  const unreachable = await earner("");
  expect((await moderator.try.post(PAYOUTS)).code).toBe("nothing_to_pay");
  await skipAhead(community, 14 * DAY_MS);
  await deliver(designer, await pay(owner, designer, dilemma));

  const id = randomUUID();
  const payout = await moderator.post(PAYOUTS, { id });
  expect(payout.lines).toMatchObject([{ personId: designer.id, amountMinor: 699, entryCount: 1 }]);
  expect((await moderator.try.post(PAYOUTS)).code).toBe("nothing_to_pay");
  await skipAhead(community, 14 * DAY_MS);
  expect(await moderator.post(PAYOUTS, { id })).toEqual(payout);

  const paid = await moderator.post(`${PAYOUTS}/${id}/paid`);
  await designer.put("/me/designer", { payoutContact: "two@example.invalid" });
  expect(await moderator.post(`${PAYOUTS}/${id}/paid`)).toEqual(paid);
  expect(await moderator.all(PAYOUTS)).toEqual([paid]);
  expect((await designer.get("/me/ledger")).totals).toEqual([
    { currency: "USD", pending: 0, payable: 699, paidOut: 699 },
  ]);
  expect(await moderator.all("/moderation/payable")).toContainEqual(
    expect.objectContaining({ personId: unreachable.designer.id, contact: "", amountMinor: 699 }),
  );
});

test("the export quotes a contact, and keeps a spreadsheet from running it", async () => {
  const moderator = await community.join("moderator");
  const { designer } = await earner('=SUM(1,"2")');
  await skipAhead(community, 14 * DAY_MS);
  const csv = await moderator.get(`${PAYOUTS}/${(await moderator.post(PAYOUTS)).id}/csv`);
  expect(csv).toMatch(/^person,handle,contact,amount,currency\n/);
  expect(csv).toContain(`${designer.id},${designer.handle},"'=SUM(1,""2"")",6.99,USD\n`);
});

test("a deleted designer is still paid, and the contact is then erased", async () => {
  const moderator = await community.join("moderator");
  const { designer } = await earner("gone@example.invalid");
  await designer.delete("/me");
  await community.advance(14 * DAY_MS);
  const { id, lines } = await moderator.post(PAYOUTS);
  expect(lines).toMatchObject([
    { handle: null, contact: "gone@example.invalid", amountMinor: 699 },
  ]);
  expect((await moderator.post(`${PAYOUTS}/${id}/paid`)).lines).toMatchObject([
    { contact: "", amountMinor: 699 },
  ]);
});
