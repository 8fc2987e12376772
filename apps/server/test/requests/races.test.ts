import { setTimeout as sleep } from "node:timers/promises";
import { DAY_MS } from "@dfc/rules/time";
import { describe, expect, test } from "vitest";
import { settleRequests } from "#domains/requests/settling";
import { auditPayments } from "#test/books";
import { hire, ledgerOf, meet, noticesOf, skipAhead } from "#test/hiring";
import { POSTGRES_URL } from "#test/postgres";
import { becomeDesigner, confirm, order } from "#test/requests";
import { communityWithStores, tryConfirm } from "#test/stores";

/** One side starts this many milliseconds late, so that the two meet at different points. */
const STAGGERS = [0, 1, 2, 4, 6, 9, 12, 16, 24, 40];

// The embedded database has one connection, so nothing can race on it.
describe.skipIf(!POSTGRES_URL)("on PostgreSQL", async () => {
  const { community, apple, appleSays } = await communityWithStores();

  const fateOf = async ({ storeTransactionId }) =>
    (await auditPayments(community, [storeTransactionId]))[storeTransactionId];
  const sweepAfter = async (delayMs, jumpMs) => {
    await sleep(delayMs);
    await skipAhead(community, jumpMs);
    await Promise.all([settleRequests(community.ctx()), settleRequests(community.ctx())]);
  };

  test.each(STAGGERS)("accepting races expiry by %i ms", async (delayMs) => {
    const { owner, designer, request, path } = await hire(community);
    const [reply] = await Promise.all([
      designer.try.post(`${path}/accept`),
      sweepAfter(delayMs, 2 * DAY_MS),
    ]);
    const outcome = [reply.code, await fateOf(request), await noticesOf(owner)];
    expect([
      [undefined, "open", ["request_accepted"]],
      ["request_ended", "refunded", ["request_expired"]],
    ]).toContainEqual(outcome);
  });

  test.each(STAGGERS)("delivering races the due date by %i ms", async (delayMs) => {
    const { owner, designer, dilemma, request, path } = await hire(community);
    await designer.post(`${path}/accept`);
    const [reply] = await Promise.all([
      designer.try.post(`${path}/deliver`, { body: "Sage." }),
      sweepAfter(delayMs, 3 * DAY_MS),
    ]);
    const pinned = await owner.all(`/dilemmas/${dilemma.id}/comments`);
    const history = await owner.all(`/users/${designer.id}/reputation/history`);
    expect([
      [undefined, "earned", 1, ["delivered"]],
      ["request_ended", "refunded", 0, ["missed"]],
    ]).toContainEqual([
      reply.code,
      await fateOf(request),
      pinned.length,
      history.map(({ kind }) => kind),
    ]);
  });

  test.each(STAGGERS)("confirming races deleting the dilemma by %i ms", async (delayMs) => {
    const { owner, designer, dilemma } = await meet(community);
    const ordered = await order(owner, designer, dilemma);
    const [request, deletion] = await Promise.all([
      confirm(owner, ordered),
      sleep(delayMs).then(() => owner.try.delete(`/dilemmas/${dilemma.id}`)),
    ]);
    expect([
      ["dilemma_has_open_request", "open", ["request_paid"]],
      [undefined, "refunded", []],
    ]).toContainEqual([deletion.code, await fateOf(request), await noticesOf(designer)]);
  });

  test.each(STAGGERS)("confirming races Apple's refund notice by %i ms", async (delayMs) => {
    const { owner, designer, dilemma } = await meet(community);
    const ordered = await order(owner, designer, dilemma);
    const claim = await apple.buy(ordered);
    const [reply] = await Promise.all([
      tryConfirm(owner, ordered, claim),
      sleep(delayMs).then(() => appleSays("REFUND", claim)),
    ]);
    expect([
      ["purchase_cancelled", []],
      [undefined, ["reversed"]],
    ]).toContainEqual([reply.code, (await ledgerOf(designer)).map(({ state }) => state)]);
  });

  test("50 confirmations of one transaction make one request", async () => {
    const { owner, designer, dilemma } = await meet(community);
    const ordered = await order(owner, designer, dilemma);
    const replies = await Promise.all(Array.from({ length: 50 }, () => confirm(owner, ordered)));
    expect(new Set(replies.map(({ id }) => id)).size).toBe(1);
    expect(await fateOf(replies[0])).toBe("open");
    expect(await noticesOf(designer)).toEqual(["request_paid"]);
  });

  test("one credit, offered to five orders at once, pays for one", async () => {
    const { owner, designer, dilemma } = await meet(community);
    const first = await order(owner, designer, dilemma);
    const { body: request } = await tryConfirm(owner, first, await apple.buy(first));
    await owner.post(`/requests/${request.id}/cancel`);
    const orders = await Promise.all(
      Array.from({ length: 5 }, async () =>
        order(owner, await becomeDesigner(await community.join()), dilemma),
      ),
    );
    const replies = await Promise.all(
      orders.map(({ id }) => owner.try.post(`/orders/${id}/use-credit`)),
    );
    expect(replies.filter(({ code }) => code === "no_credit")).toHaveLength(4);
    expect(await fateOf(request)).toBe("open");
  });
});
