import { setTimeout as sleep } from "node:timers/promises";
import { expect, test } from "vitest";
import { sharedCommunity } from "#test/community";

const community = sharedCommunity();
const insert = (value) => community.sql("insert into nonces values ($1, now())", [value]);
const stored = async (pattern) =>
  (await community.sql("select value from nonces where value like $1 order by 1", [pattern])).map(
    (row) => row.value,
  );

test("a query that fails takes none of its simultaneous neighbours with it", async () => {
  const outcomes = await Promise.allSettled([
    insert("near 1"),
    community.sql("select 1 / 0"),
    community.sql("select nonsense"),
    insert("near 2"),
  ]);
  expect(outcomes.map(({ status }) => status === "fulfilled")).toEqual([true, false, false, true]);
  expect(await stored("near %")).toEqual(["near 1", "near 2"]);
});

test("queries made around a transaction neither see its work nor roll back with it", async () => {
  const before = insert("lone 1");
  const undone = community.ctx().transaction(async () => {
    await insert("inside");
    await sleep(100);
    throw new Error("Undone");
  });
  const during = sleep(30).then(() => Promise.all([insert("lone 2"), stored("inside")]));
  await expect(undone).rejects.toThrow("Undone");
  await before;
  expect((await during)[1]).toEqual([]);
  expect(await stored("lone %")).toEqual(["lone 1", "lone 2"]);
});

test("a steady stream of queries doesn't keep a transaction waiting", async () => {
  let isCommitted = false;
  const stream = async () => {
    for (let count = 0; count < 5000 && !isCommitted; count++) await community.sql("select 1");
    return isCommitted;
  };
  const streams = Promise.all([stream(), stream(), stream()]);
  await community.ctx().transaction(() => insert("waited"));
  isCommitted = true;
  expect(await streams).toEqual([true, true, true]);
});
