import { QueryObserver } from "@tanstack/react-query";
import { forgetQueries } from "./cache";
import { queryClient } from "./query-client";
import { serializeWithinBudget } from "./saved-cache";

const show = (name, queryFn) => {
  queryClient.setQueryData([name], "old");
  const seen = [];
  const observer = new QueryObserver(queryClient, { queryKey: [name], queryFn });
  return { seen, leave: observer.subscribe(({ data }) => seen.push(data)) };
};

test("forgetting empties what is out of view or can't be refreshed, and replaces the rest without a gap", async () => {
  queryClient.setQueryData(["out of view"], "old");
  const kept = show("kept", async () => "new");
  const gone = show("gone", () => Promise.reject(new Error("404")));
  await forgetQueries();
  expect(queryClient.getQueriesData({})).toEqual([
    [["out of view"], undefined],
    [["kept"], "new"],
    [["gone"], undefined],
  ]);
  expect(kept.seen).not.toContain(undefined);
  kept.leave();
  gone.leave();
});

test("the saved cache keeps the newest queries that fit, and three pages of a list", () => {
  const saved = (name, dataUpdatedAt, data) => ({
    queryKey: [name],
    state: { data, dataUpdatedAt },
  });
  const half = "x".repeat(350_000);
  const queries = [
    saved("oldest", 1, half),
    saved("list", 3, { pages: [1, 2, 3, 4], pageParams: [1, 2, 3, 4] }),
    saved("newer", 2, half),
    saved("too large", 4, half + half),
  ];
  const kept = JSON.parse(serializeWithinBudget({ clientState: { queries } })).clientState.queries;
  expect(kept.map(({ queryKey }) => queryKey[0])).toEqual(["list", "newer"]);
  expect(kept[0].state.data.pages).toEqual([1, 2, 3]);
});
