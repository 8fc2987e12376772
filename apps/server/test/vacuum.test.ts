import { expect, test } from "vitest";
import { sharedCommunity } from "#test/community";
import { POSTGRES_URL } from "#test/postgres";

const community = sharedCommunity();

test.skipIf(POSTGRES_URL)("the embedded database analyses a table that has grown", async () => {
  await community.sql(
    "insert into nonces select n, now() + interval '1 day' from generate_series(1, 500) n",
  );
  await community.sql("select pg_stat_force_next_flush()");
  await community.advance(0);
  expect(await community.sql("select reltuples from pg_class where relname = 'nonces'")).toEqual([
    { reltuples: 500 },
  ]);
});
