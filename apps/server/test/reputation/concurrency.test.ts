import { describe, expect, test } from "vitest";
import { sharedCommunity } from "#test/community";
import { comment, publish } from "#test/dilemmas";
import { POSTGRES_URL } from "#test/postgres";
import {
  credit,
  historyOf,
  joinMany,
  mark,
  pointsOf,
  reputationOf,
  startWork,
  unmark,
} from "#test/reputation";
import { becomeDesigner, deliver, pay } from "#test/requests";

const times = (count, act) => Promise.all(Array.from({ length: count }, (_, index) => act(index)));
const successes = (replies) => replies.filter(({ status }) => status === 200).length;

// The embedded database has one connection, so nothing races there.
describe.skipIf(!POSTGRES_URL)("all at once", () => {
  const community = sharedCommunity();

  test("thirty members' marks stop at the daily 40", async () => {
    const [owner, adviser, ...members] = await joinMany(community, 32);
    const comments = await times(5, async () => comment(adviser, await publish(owner)));
    await times(members.length, (index) => mark(members[index], comments[index % comments.length]));
    expect(await pointsOf(adviser)).toBe(40);
    expect(await historyOf(adviser)).toHaveLength(30);
  });

  test("one owner's marks and credits on many dilemmas stop at 75", async () => {
    const [owner, adviser] = await joinMany(community, 2);
    const comments = await times(8, async () => comment(adviser, await startWork(owner)));
    await Promise.all(comments.flatMap((each) => [mark(owner, each), credit(owner, each)]));
    expect(await pointsOf(adviser)).toBe(75);
  });

  test("of ten credits on one dilemma, three are given", async () => {
    const [owner, ...advisers] = await joinMany(community, 11);
    const dilemma = await startWork(owner);
    const comments = await Promise.all(advisers.map((adviser) => comment(adviser, dilemma)));
    const replies = await Promise.all(
      comments.map(({ id }) => owner.try.put(`/comments/${id}/credit`)),
    );
    expect(successes(replies)).toBe(3);
    expect(replies.filter(({ code }) => code === "too_many_credits")).toHaveLength(7);
  });

  test("two people toggling each other's marks end with what shows", async () => {
    const [one, other] = await joinMany(community, 2);
    const sides = await Promise.all(
      [
        [one, other],
        [other, one],
      ].map(async ([giver, author]) => ({
        giver,
        author,
        advice: await comment(author, await publish(giver)),
      })),
    );
    await Promise.all(
      sides.map(({ giver, advice }) =>
        times(12, (index) => (index % 3 ? mark : unmark)(giver, advice)),
      ),
    );
    for (const { author, advice } of sides)
      expect(await pointsOf(author)).toBe(
        10 * (await author.get(`/comments/${advice.id}`)).helpfulCount,
      );
  });

  test("of five ratings of one delivery, one counts", async () => {
    const [owner, designer] = await joinMany(community, 2);
    const { id } = await deliver(
      designer,
      await pay(owner, await becomeDesigner(designer), await publish(owner)),
    );
    expect(
      successes(await times(5, () => owner.try.put(`/requests/${id}/rating`, { rating: 5 }))),
    ).toBe(1);
    expect(await reputationOf(designer)).toMatchObject({ points: 30, ratingCount: 1 });
  });
});
