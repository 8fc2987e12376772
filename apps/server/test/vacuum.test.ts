import { describe, expect, test } from "vitest";
import { systemJobs } from "#domains/system/jobs";
import { sharedCommunity } from "#test/community";
import { POSTGRES_URL } from "#test/postgres";

describe.skipIf(POSTGRES_URL)("the embedded database", () => {
  const community = sharedCommunity();
  const [analyse, vacuum] = systemJobs;
  const statisticsAfter = async (change, job) => {
    await community.sql(change);
    await community.sql("select pg_stat_force_next_flush()");
    await job.run(community.ctx());
    return (
      await community.sql("select reltuples, relpages from pg_class where relname = 'nonces'")
    )[0];
  };
  const add = (count) =>
    `insert into nonces select gen_random_uuid(), now() from generate_series(1, ${count})`;

  test("analyses a table once it has grown by half, and vacuums one that is worn", async () => {
    expect((await statisticsAfter(add(500), analyse)).reltuples).toBe(500);
    expect((await statisticsAfter(add(100), analyse)).reltuples).toBe(500);
    expect((await statisticsAfter(add(300), analyse)).reltuples).toBe(900);
    expect(await statisticsAfter("delete from nonces", vacuum)).toEqual({
      reltuples: 0,
      relpages: 0,
    });
  });
});
