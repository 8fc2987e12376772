import { DAY_MS, HOUR_MS } from "@dfc/rules/time";
import { describe, expect, test } from "vitest";
import { sharedCommunity } from "#test/community";
import { comment, publish } from "#test/dilemmas";
import {
  credit,
  creditedAdvice,
  historyOf,
  joinMany,
  mark,
  moderate,
  pointsOf,
  rate,
  ratedDelivery,
  reputationOf,
  startWork,
  uncredit,
  unmark,
} from "#test/reputation";
import { becomeDesigner, deliver, pay } from "#test/requests";

const community = sharedCommunity();

const setUp = async () => {
  const [owner, adviser, member] = await joinMany(community, 3);
  const dilemma = await startWork(owner, { styles: ["japandi", "rustic"] });
  return { owner, adviser, member, dilemma, advice: await comment(adviser, dilemma) };
};
const noticesOf = async (person) =>
  (await person.all("/notifications")).map(({ type }) => type).sort();
const refusalOf = ({ status, code }) => [status, code];

describe("marks and credits", () => {
  test("a member gives 2, the owner 10 and a credit 25, in each of the dilemma's styles", async () => {
    const { owner, adviser, member, dilemma, advice } = await setUp();
    await mark(member, advice);
    await mark(owner, advice);
    expect(await credit(owner, advice)).toMatchObject({ helpfulCount: 2, isCredited: true });

    expect(await reputationOf(adviser)).toMatchObject({
      points: 37,
      peopleHelped: 1,
      styles: [
        { style: "japandi", points: 37 },
        { style: "rustic", points: 37 },
      ],
    });
    const link = { id: dilemma.id, title: dilemma.title };
    expect(await historyOf(adviser)).toMatchObject([
      { kind: "credit", points: 25, dilemma: link },
      { kind: "owner_helpful", points: 10, dilemma: link },
      { kind: "member_helpful", points: 2, dilemma: link },
    ]);
  });

  test("toggling scores once and notifies once, and undoing withdraws", async () => {
    const { owner, adviser, advice } = await setUp();
    for (const act of [mark, mark, unmark, mark, credit, uncredit, credit])
      await act(owner, advice);
    expect(await pointsOf(adviser)).toBe(35);
    expect(await noticesOf(adviser)).toEqual(["credit", "helpful"]);

    for (const act of [unmark, uncredit]) await act(owner, advice);
    expect(await reputationOf(adviser)).toMatchObject({ points: 0, peopleHelped: 0, styles: [] });
    expect(await historyOf(adviser)).toEqual([]);
  });

  test("one's own comment is refused, and one's own dilemma earns nothing", async () => {
    const { owner, adviser, member, dilemma, advice } = await setUp();
    expect(refusalOf(await adviser.try.put(`/comments/${advice.id}/helpful`))).toEqual([
      400,
      "own_comment",
    ]);
    const own = await comment(owner, dilemma);
    expect(refusalOf(await owner.try.put(`/comments/${own.id}/credit`))).toEqual([
      400,
      "own_comment",
    ]);
    expect((await mark(member, own)).helpfulCount).toBe(1);
    expect(await historyOf(owner)).toEqual([]);
  });

  test("only the owner credits, once the work has started, and three times at most", async () => {
    const { owner, adviser, member, dilemma, advice } = await setUp();
    const tryCredit = async (person, { id }) =>
      refusalOf(await person.try.put(`/comments/${id}/credit`));
    expect(await tryCredit(member, advice)).toEqual([403, "not_owner"]);
    expect(await tryCredit(owner, await comment(adviser, await publish(owner)))).toEqual([
      409,
      "credit_too_early",
    ]);

    await credit(owner, advice);
    for (let count = 0; count < 2; count++) await credit(owner, await comment(adviser, dilemma));
    const fourth = await comment(member, dilemma);
    expect(await tryCredit(owner, fourth)).toEqual([409, "too_many_credits"]);
    await uncredit(owner, advice);
    expect((await credit(owner, fourth)).isCredited).toBe(true);
  });

  test("deleting the comment takes its points, but deleting the dilemma or the giver does not", async () => {
    const { owner, adviser, member, dilemma, advice } = await setUp();
    const other = await comment(adviser, dilemma);
    await Promise.all([credit(owner, advice), mark(member, advice), mark(owner, other)]);
    await adviser.delete(`/comments/${other.id}`);
    expect(await pointsOf(adviser)).toBe(27);

    await member.delete("/me");
    await owner.delete(`/dilemmas/${dilemma.id}`);
    await owner.delete("/me");
    expect(await reputationOf(adviser)).toMatchObject({ points: 27, peopleHelped: 1 });
  });
});

describe("moderation", () => {
  test("hiding withdraws a comment's points and costs 10, once; restoring undoes both", async () => {
    const { owner, adviser, advice } = await setUp();
    const moderator = await community.join("moderator");
    await credit(owner, advice);
    for (const [action, points] of [
      ["hide", -10],
      ["hide", -10],
      ["restore", 25],
      ["hide", -10],
    ]) {
      await moderate(moderator, action, advice);
      expect(await pointsOf(adviser)).toBe(points);
    }
  });

  test("reports alone cost nothing", async () => {
    const { owner, adviser, advice } = await setUp();
    await mark(owner, advice);
    for (const reporter of await joinMany(community, 3))
      await reporter.post("/reports", {
        targetType: "comment",
        targetId: advice.id,
        reason: "spam",
      });
    expect((await owner.try.get(`/comments/${advice.id}`)).status).toBe(404);
    expect(await pointsOf(adviser)).toBe(10);
  });

  test("a restored comment does not become a fourth credit", async () => {
    const { owner, adviser, member, dilemma, advice } = await setUp();
    const moderator = await community.join("moderator");
    await credit(owner, advice);
    await moderate(moderator, "hide", advice);
    for (let count = 0; count < 3; count++) await credit(owner, await comment(member, dilemma));
    await moderate(moderator, "restore", advice);
    expect((await owner.get(`/comments/${advice.id}`)).isCredited).toBe(false);
    expect(await pointsOf(adviser)).toBe(0);
  });
});

describe("caps and levels", () => {
  test("two accounts praising each other all day stay newcomers", async () => {
    const pair = await joinMany(community, 2);
    for (let round = 0; round < 4; round++) {
      for (const [giver, receiver] of [pair, pair.toReversed()])
        await mark(giver, (await creditedAdvice(giver, receiver)).advice);
      await community.advance(5 * HOUR_MS);
    }
    for (const person of pair)
      expect(await reputationOf(person)).toMatchObject({ points: 75, level: "newcomer" });
    expect((await historyOf(pair[0])).map(({ points }) => points)).toEqual([
      0, 0, 0, 5, 10, 25, 10, 25,
    ]);
  });

  test("points that were taken back leave room under the cap, and return only to what is left", async () => {
    const { owner, adviser, dilemma } = await setUp();
    const comments = await Promise.all(Array.from({ length: 4 }, () => comment(adviser, dilemma)));
    const [marked, ...credited] = comments;
    for (const act of [credit, uncredit]) for (const each of credited) await act(owner, each);
    await mark(owner, marked);
    expect(await pointsOf(adviser)).toBe(10);

    await community.advance(31 * DAY_MS);
    for (const each of credited) await credit(owner, each);
    expect(await pointsOf(adviser)).toBe(75);
  });

  test("members bring 40 a day, and a capped mark gains nothing by being made again", async () => {
    const { adviser, member, dilemma } = await setUp();
    const comments = await Promise.all(Array.from({ length: 22 }, () => comment(adviser, dilemma)));
    for (const each of comments.slice(0, 21))
      expect((await mark(member, each)).helpfulCount).toBe(1);
    expect(await pointsOf(adviser)).toBe(40);

    await community.advance(DAY_MS);
    for (const act of [unmark, mark]) await act(member, comments[20]);
    await mark(member, comments[21]);
    expect(await pointsOf(adviser)).toBe(42);
  });

  test("a new level is announced once, shows beside the handle, and invites once", async () => {
    const { owner, adviser, member, advice } = await setUp();
    await creditedAdvice(member, adviser);
    expect((await reputationOf(adviser)).isInvited).toBe(false);
    for (const act of [mark, unmark, mark]) await act(owner, advice);

    expect((await owner.get(`/comments/${advice.id}`)).author.level).toBe("contributor");
    expect(await noticesOf(adviser)).toEqual(["credit", "helpful", "level"]);
    expect((await reputationOf(adviser)).isInvited).toBe(true);
    expect((await reputationOf(adviser, owner)).isInvited).toBe(false);
    await adviser.delete("/me/designer-invitation");
    for (const act of [unmark, mark]) await act(owner, advice);
    expect((await reputationOf(adviser)).isInvited).toBe(false);
  });

  test("the chart has the total at the end of each week", async () => {
    const { owner, adviser, advice } = await setUp();
    await mark(owner, advice);
    await community.advance(15 * DAY_MS);
    await credit(owner, advice);
    expect((await reputationOf(adviser)).weeklyTotals).toEqual([...Array(9).fill(0), 10, 10, 35]);
  });
});

describe("paid feedback", () => {
  const hire = async () => {
    const [owner, designer] = await joinMany(community, 2);
    await becomeDesigner(designer);
    return { owner, designer, request: await pay(owner, designer, await publish(owner)) };
  };

  test.each([
    [5, 30],
    [4, 20],
    [3, 10],
    [2, 5],
    [1, 0],
  ])("a delivery rated %i leaves %i points", async (rating, points) => {
    const [owner, designer] = await joinMany(community, 2);
    await ratedDelivery(owner, await becomeDesigner(designer), rating);
    expect(await reputationOf(designer)).toMatchObject({
      points,
      peopleHelped: 1,
      ratingAvg: rating,
      ratingCount: 1,
    });
  });

  test("only the requester rates, after delivery, and once", async () => {
    const { owner, designer, request } = await hire();
    const tryRate = async (person, rating = 5) =>
      refusalOf(await person.try.put(`/requests/${request.id}/rating`, { rating }));
    expect(await tryRate(owner)).toEqual([409, "not_delivered"]);
    await deliver(designer, request);
    expect(await tryRate(designer)).toEqual([403, "requester_only"]);
    expect(await tryRate(owner, 6)).toEqual([400, "invalid_input"]);
    await rate(owner, request, 4);
    expect(await tryRate(owner)).toEqual([409, "already_rated"]);
    expect(await noticesOf(designer)).toContain("request_rated");
  });

  test("a missed deadline costs 20 and lowers the on-time rate; declining costs nothing", async () => {
    const { owner, designer, request } = await hire();
    const [declined, missed] = [
      await pay(owner, designer, await publish(owner)),
      await pay(owner, designer, await publish(owner)),
    ];
    await designer.post(`/requests/${declined.id}/decline`, {});
    await designer.post(`/requests/${missed.id}/accept`);
    await community.advance(30 * HOUR_MS);
    await deliver(designer, request);
    await community.advance(2 * DAY_MS);

    const reputation = await reputationOf(designer);
    expect(reputation).toMatchObject({ points: -10, deliveredCount: 1, onTimeRate: 0.5 });
    expect(reputation.averageTurnaroundMs / HOUR_MS).toBeCloseTo(30, 0);
  });

  test("rating a designer who has left starts no new history", async () => {
    const { owner, designer, request } = await hire();
    await deliver(designer, request);
    await designer.delete("/me");
    await rate(owner, request, 5);
    expect(
      await community.sql("select from reputation_events where user_id = $1", [designer.id]),
    ).toEqual([]);
  });
});
