import { levelOf } from "@dfc/rules/reputation";
import { DAY_MS } from "@dfc/rules/time";
import fc from "fast-check";
import { expect, test } from "vitest";
import { sharedCommunity } from "#test/community";
import { comment } from "#test/dilemmas";
import { historyOf, joinMany, reputationOf, startWork } from "#test/reputation";

const community = sharedCommunity();

const STYLES = [["japandi"], ["japandi", "rustic"]];
const COMMENTS_EACH = 4;
const WEIGHTS = {
  mark: 6,
  credit: 6,
  unmark: 2,
  uncredit: 2,
  toggle: 3,
  hide: 2,
  restore: 3,
  remove: 1,
  wait: 1,
};
const step = fc.record({
  action: fc.constantFrom(
    ...Object.entries(WEIGHTS).flatMap(([name, weight]) => Array(weight).fill(name)),
  ),
  who: fc.constantFrom(0, 1, 2),
  which: fc.constantFrom(...Array(STYLES.length * COMMENTS_EACH).keys()),
});
const sum = (lines) => lines.reduce((total, line) => total + line.points, 0);

/** One adviser with comments on two owners' dilemmas, and the three people who can mark them. */
const setUp = async () => {
  const [adviser, ...givers] = await joinMany(community, 4);
  const dilemmas = await Promise.all(
    STYLES.map((styles, index) => startWork(givers[index], { styles })),
  );
  const comments = await Promise.all(
    dilemmas.flatMap((dilemma) =>
      Array.from({ length: COMMENTS_EACH }, () => comment(adviser, dilemma)),
    ),
  );
  return { adviser, givers, dilemmas, comments };
};

const expectTotalsToMatch = async ({ adviser, dilemmas }) => {
  const [stored, history] = await Promise.all([reputationOf(adviser), historyOf(adviser)]);
  const stylesOf = (line) => dilemmas.find(({ id }) => id === line.dilemma.id).styles;
  const helping = history.filter(({ kind }) => kind === "credit" || kind === "owner_helpful");
  const recount = {
    points: sum(history),
    peopleHelped: new Set(helping.map((line) => line.dilemma.id)).size,
  };
  const byStyle = STYLES[1]
    .map((style) => ({
      style,
      points: sum(history.filter((line) => stylesOf(line).includes(style))),
    }))
    .filter(({ points }) => points > 0);
  expect(stored).toMatchObject({ ...recount, level: levelOf(recount) });
  expect(stored.styles.toSorted((a, b) => a.style.localeCompare(b.style))).toEqual(byStyle);
  return history;
};

/** The history has a line for each mark and credit that shows, and for each hidden comment. */
const expectHistoryToMatch = async ({ dilemmas }, history, moderator) => {
  const threads = await Promise.all(
    dilemmas.map(({ id }) => moderator.all(`/dilemmas/${id}/comments`)),
  );
  const showing = threads.flat().filter(({ hidden }) => !hidden);
  const count = (ending) => history.filter(({ kind }) => kind.endsWith(ending)).length;
  expect(count("helpful")).toBe(showing.reduce((total, each) => total + each.helpfulCount, 0));
  expect(count("credit")).toBe(showing.filter(({ isCredited }) => isCredited).length);
  expect(count("hidden")).toBe(threads.flat().length - showing.length);
  for (const thread of threads)
    expect(thread.filter((each) => each.isCredited && !each.hidden).length).toBeLessThanOrEqual(3);
};

test("totals equal a recount in any order of events, and toggling never gains points", async () => {
  const moderator = await community.join("moderator");

  const play = async (steps) => {
    const scene = await setUp();
    for (const { action, who, which } of steps) {
      const [giver, owner] = [scene.givers[who], scene.givers[Math.floor(which / COMMENTS_EACH)]];
      const { id } = scene.comments[which];
      const path = `/comments/${id}`;
      const decide = () =>
        moderator.try.post("/moderation/decisions", {
          targetType: "comment",
          targetId: id,
          action,
        });
      const toggle = async () => {
        await giver.try.put(`${path}/helpful`);
        const { points } = await reputationOf(scene.adviser);
        await giver.try.delete(`${path}/helpful`);
        const reply = await giver.try.put(`${path}/helpful`);
        expect((await reputationOf(scene.adviser)).points).toBe(points);
        return reply;
      };
      const { status = 200 } = await {
        mark: () => giver.try.put(`${path}/helpful`),
        unmark: () => giver.try.delete(`${path}/helpful`),
        credit: () => owner.try.put(`${path}/credit`),
        uncredit: () => owner.try.delete(`${path}/credit`),
        remove: () => scene.adviser.try.delete(path),
        wait: () => community.advance(2 * DAY_MS),
        hide: decide,
        restore: decide,
        toggle,
      }[action]();
      expect(status).toBeLessThan(500);
      await expectTotalsToMatch(scene);
    }
    await expectHistoryToMatch(scene, await historyOf(scene.adviser), moderator);
  };

  const steps = fc.array(step, { minLength: 40, maxLength: 60 });
  await fc.assert(fc.asyncProperty(steps, play), { seed: 5, numRuns: 8, endOnFailure: true });
}, 180_000);
