import { getMeQueryKey } from "@dfc/client/queries";
import { LIVE_HEARTBEAT_MS, LIVE_SIGNED_OUT } from "@dfc/rules/live";
import { onlineManager } from "@tanstack/react-query";
import { FakeSocket } from "@test/fake-socket";
import { renderHook } from "@testing-library/react-native";
import { queryClient } from "@/lib/api/query-client";
import { connectLive, useLiveEvent, useWatchDilemmas } from "./live";

const latest = () => FakeSocket.opened.at(-1);
const isStale = (queryKey) => queryClient.getQueryState(queryKey).isInvalidated;
let disconnect: () => void;

beforeEach(() => {
  jest.useFakeTimers();
  disconnect = connectLive("secret-token");
  latest().accept();
});
afterEach(() => {
  disconnect();
  jest.useRealTimers();
});

test("sends the token as its first message, never in the address", () => {
  expect(latest().url).toMatch(/^ws:.*\/ws$/);
  expect(latest().sent[0]).toEqual({ type: "auth", token: "secret-token" });
});

test("a listener hears its own type of event, while it is mounted", () => {
  const vote = { type: "vote", dilemmaId: "d", pollId: "p", counts: { a: 1 } };
  const heard = jest.fn();
  const { unmount } = renderHook(() => useLiveEvent("vote", heard));
  latest().emit({ type: "comment", dilemmaId: "d", commentId: "c" });
  latest().emit(vote);
  unmount();
  latest().emit(vote);
  expect(heard.mock.calls).toEqual([[vote]]);
});

test("after a gap it watches the same dilemmas and catches up", () => {
  renderHook(() => useWatchDilemmas(["d"]));
  queryClient.setQueryData(["feed"], "page");
  latest().drop();
  jest.advanceTimersByTime(1000);
  expect(isStale(["feed"])).toBe(false);
  latest().accept();
  expect(FakeSocket.opened).toHaveLength(2);
  expect(latest().sent).toContainEqual({ type: "watch", dilemmaIds: ["d"] });
  expect(isStale(["feed"])).toBe(true);
});

test("waits longer after each failure, up to 30 seconds", () => {
  for (const ceiling of [1000, 2000, 4000, 8000, 16_000, 30_000, 30_000]) {
    const failed = latest();
    failed.drop();
    jest.advanceTimersByTime(ceiling / 2 - 1);
    expect(latest()).toBe(failed);
    for (let waited = 0; latest() === failed; waited += 1) {
      if (waited > ceiling / 2 + 1) throw new Error(`No attempt within ${ceiling} ms.`);
      jest.advanceTimersByTime(1);
    }
  }
});

test("tries at once when the network returns", () => {
  onlineManager.setOnline(false);
  latest().drop();
  onlineManager.setOnline(true);
  expect(FakeSocket.opened).toHaveLength(2);
});

test("heartbeats keep a socket, and silence replaces it", () => {
  const socket = latest();
  for (let beat = 0; beat < 5; beat += 1) {
    jest.advanceTimersByTime(LIVE_HEARTBEAT_MS);
    socket.emit({ type: "heartbeat" });
  }
  expect(socket.isClosed).toBe(false);
  jest.advanceTimersByTime(3 * LIVE_HEARTBEAT_MS);
  expect(socket.isClosed).toBe(true);
  expect(latest()).not.toBe(socket);
});

test("a refused token is checked with the API", () => {
  queryClient.setQueryData(getMeQueryKey(), {});
  latest().drop(LIVE_SIGNED_OUT);
  expect(isStale(getMeQueryKey())).toBe(true);
});

test("once disconnected it stays closed", () => {
  disconnect();
  onlineManager.setOnline(false);
  onlineManager.setOnline(true);
  jest.advanceTimersByTime(10 * LIVE_HEARTBEAT_MS);
  expect(FakeSocket.opened.map(({ isClosed }) => isClosed)).toEqual([true]);
});
