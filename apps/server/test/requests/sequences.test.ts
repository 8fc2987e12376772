import { DAY_MS } from "@dfc/rules/time";
import fc from "fast-check";
import { expect, test } from "vitest";
import { auditPayments } from "#test/books";
import { publish } from "#test/dilemmas";
import { skipAhead } from "#test/hiring";
import { becomeDesigner } from "#test/requests";
import { communityWithStores, tryConfirm } from "#test/stores";

const { community, apple, google, appleSays } = await communityWithStores();

/** Each step, and how often it comes. */
const STEPS = {
  order: 1,
  pay: 7,
  replay: 1,
  useCredit: 2,
  accept: 5,
  deliver: 6,
  decline: 1,
  cancel: 1,
  block: 1,
  unblock: 2,
  deleteDilemma: 1,
  leave: 1,
  storeRefund: 1,
  outage: 1,
  jump: 2,
  payOut: 1,
};

const step = fc.record({
  name: fc.constantFrom(...Object.entries(STEPS).flatMap(([name, n]) => Array(n).fill(name))),
  pick: fc.nat(29),
});

const newScene = async (moderator) => {
  const joinDesigner = async () =>
    becomeDesigner(await community.join(), { payoutContact: "d@example.invalid" });
  const people = { owner: await community.join(), designer: await joinDesigner() };
  let dilemma = await publish(people.owner);
  const [orders, payments, requests] = [[], [], []];

  // A refusal is a fair answer to a random step. A crash is not.
  const answer = async (call) => {
    const reply = await call;
    expect(reply.status).not.toBe(500);
    return reply.code ? undefined : reply.body;
  };
  const order = async () => {
    const asking = { dilemmaId: dilemma.id, designerId: people.designer.id };
    const made = await answer(people.owner.try.post("/orders", asking));
    if (made) orders.push({ ...made, ...people });
  };
  const keep = (ordered, request) => request && requests.push({ ...ordered, id: request.id });
  const report = async (payment) => {
    if (!payment) return;
    const { ordered, claim } = payment;
    const request = await answer(tryConfirm(ordered.owner, ordered, claim));
    payment.isRecorded ||= Boolean(request);
    if (request?.status === "paid") keep(ordered, request);
  };
  const act = (role, verb) => {
    const request = requests.at(-1);
    return (
      request &&
      answer(request[role].try.post(`/requests/${request.id}/${verb}`, { body: "Sage." }))
    );
  };

  const steps = {
    order,
    pay: async (pick) => {
      await order();
      const ordered = orders.at(-1);
      if (!ordered) return;
      const buy = [
        () => ({
          claim: { store: "sandbox", storeTransactionId: `sandbox-${crypto.randomUUID()}` },
        }),
        async () => ({ claim: await apple.buy(ordered) }),
        () => google.buy(ordered),
      ][pick % 3];
      payments.push({ ordered, ...(await buy()) });
      await report(payments.at(-1));
    },
    replay: (pick) => report(payments[pick % payments.length]),
    useCredit: async () => {
      await order();
      const ordered = orders.at(-1);
      if (ordered)
        keep(ordered, await answer(ordered.owner.try.post(`/orders/${ordered.id}/use-credit`)));
    },
    accept: () => act("designer", "accept"),
    deliver: () => act("designer", "deliver"),
    decline: () => act("designer", "decline"),
    cancel: () => act("owner", "cancel"),
    block: () => people.designer.put(`/users/${people.owner.id}/block`),
    unblock: () => people.designer.delete(`/users/${people.owner.id}/block`),
    deleteDilemma: async () => {
      if (await answer(people.owner.try.delete(`/dilemmas/${dilemma.id}`)))
        dilemma = await publish(people.owner);
    },
    leave: async (pick) => {
      const role = pick % 2 ? "owner" : "designer";
      await people[role].delete("/me");
      people[role] = await joinDesigner();
      dilemma = await publish(people.owner);
    },
    storeRefund: async (pick) => {
      const payment = payments[pick % payments.length];
      if (!payment || payment.claim.store === "sandbox") return;
      payment.isVoided = true;
      await (payment.sale ? google.voidSale(payment.sale) : appleSays("REFUND", payment.claim));
    },
    outage: (pick) => {
      google.outage = ["reads", "writes", "replies", "none"][pick % 4];
    },
    jump: (pick) => {
      const ms = [1, 2, 3][pick % 3] * DAY_MS;
      return pick % 2 ? community.advance(ms) : skipAhead(community, ms);
    },
    payOut: async () => {
      await community.advance(14 * DAY_MS);
      const payout = await answer(moderator.try.post("/moderation/payouts"));
      if (payout) await moderator.post(`/moderation/payouts/${payout.id}/paid`);
      for (const person of Object.values(people)) await person.get("/me");
    },
  };
  return { steps, payments, report };
};

test("whatever happens, each payment is earned or given back, and the ledger agrees", async () => {
  const seen = new Set();
  const sequences = fc.array(step, { minLength: 24, maxLength: 24 });
  const run = async (sequence) => {
    const { steps, payments, report } = await newScene(await community.join("moderator"));
    for (const { name, pick } of sequence) await steps[name](pick);

    // As the app does at launch, once the store is back.
    google.outage = "none";
    for (const payment of payments) await report(payment);
    await community.advance(3 * DAY_MS);

    const recorded = payments.filter((payment) => payment.isRecorded);
    const ids = recorded.map(({ claim }) => claim.storeTransactionId);
    const fates = await auditPayments(community, ids);
    for (const { claim, sale, isVoided } of recorded) {
      const fate = fates[claim.storeTransactionId];
      seen.add(fate);
      if (isVoided) expect(fate).toBe("refunded");
      if (sale) expect(sale.state).toBe(fate === "earned" ? "PROCESSED" : "REFUNDED");
      if (sale) expect(sale.refundCalls).toBeLessThanOrEqual(1);
    }
    for (const { ordered, isVoided } of payments.filter((payment) => !payment.isRecorded))
      expect(isVoided || (await ordered.owner.try.get("/me")).status === 401).toBe(true);
  };
  await fc.assert(fc.asyncProperty(sequences, run), { seed: 4, numRuns: 12, endOnFailure: true });
  expect([...seen].sort()).toEqual(["credited", "earned", "owed", "refunded"]);
}, 300_000);
