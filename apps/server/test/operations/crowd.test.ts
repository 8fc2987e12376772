import fc from "fast-check";
import pLimit from "p-limit";
import { expect, test } from "vitest";
import { createCaller } from "#test/caller";
import { POLL, publish, voteFor } from "#test/dilemmas";
import { listen } from "#test/live";
import { POSTGRES_URL } from "#test/postgres";
import { deploy, scratchSettings } from "./deployment";

const VOTERS = 1000;
const OPTIONS = ["Linen", "Velvet", "Leather"].map((label) => ({ label }));

test("1,000 people voting and switching at once leave exact counts", async () => {
  const env = await scratchSettings();
  const servers = await Promise.all(
    (POSTGRES_URL ? [env, env] : [env]).map((each) => deploy(each)),
  );
  const owner = await servers[0].join();
  const dilemma = await publish(owner, { poll: { ...POLL, options: OPTIONS } });
  const { poll } = dilemma;
  const live = await listen(owner);

  const option = fc.nat(OPTIONS.length - 1);
  const choices = fc.sample(fc.tuple(option, option, option), { seed: 7, numRuns: VOTERS });
  const voters = await pLimit(16).map(choices, async (_choice, index) => {
    const { url } = servers[index % servers.length];
    const { token } = await createCaller(url).post("/auth/signin", {
      credential: `local:v${index}`,
    });
    return createCaller(url, token);
  });

  await Promise.all(
    voters.map(async (voter, index) => {
      const [first, second, last] = choices[index];
      // A tenth tap twice without waiting, so that their own votes cross too.
      const early = index % 10 === 0 ? [first, second] : [first];
      await Promise.all(early.map((choice) => voteFor(voter, poll, choice)));
      await voteFor(voter, poll, last);
    }),
  );

  const expected = OPTIONS.map((_option, at) => choices.filter(([, , last]) => last === at).length);
  const counted = (await owner.get(`/dilemmas/${dilemma.id}`)).poll;
  expect(counted.options.map(({ voteCount }) => voteCount)).toEqual(expected);
  expect(counted.voteCount).toBe(VOTERS);
  expect(await owner.all("/notifications")).toMatchObject([{ type: "vote", count: VOTERS }]);
  await live.next("vote", ({ counts }) =>
    poll.options.every(({ id }, at) => counts[id] === expected[at]),
  );
}, 300_000);
