import { randomUUID } from "node:crypto";
import { once } from "node:events";
import { MINUTE_MS } from "@dfc/rules/time";
import { expect, onTestFinished, test } from "vitest";
import WebSocket, { WebSocketServer } from "ws";
import { sendTo } from "#domains/live/connections";
import { sharedCommunity } from "#test/community";
import { POLL, publish, voteFor } from "#test/dilemmas";
import { listen } from "#test/live";

const community = sharedCommunity();

test("a burst of votes reaches a watcher as a few events that end on the true count", async () => {
  const owner = await community.join();
  const { id, poll } = await publish(owner, { poll: POLL });
  const voters = await Promise.all(Array.from({ length: 40 }, () => community.join()));
  const live = await listen(voters[0], [id]);
  await Promise.all(voters.map((voter) => voteFor(voter, poll, 0)));
  await live.next("vote", ({ counts }) => counts[poll.options[0].id] === 40);
  expect(live.events.filter((event) => event.type === "vote").length).toBeLessThan(40);
});

test("a socket that sends something other than a command is closed", async () => {
  const live = await listen(await community.join());
  live.socket.send("hello");
  expect(await live.closed).toBe(1008);
});

test("a person's eleventh socket is turned away", async () => {
  const person = await community.join();
  for (let count = 0; count < 10; count++) await listen(person);
  expect(await (await listen(person)).closed).toBe(1013);
});

test("a socket may send 240 commands each minute, and is closed at one more", async () => {
  const live = await listen(await community.join());
  const sendWatches = (count) => {
    const id = randomUUID();
    for (let left = count - 1; left >= 0; left--)
      live.socket.send(JSON.stringify({ type: "watch", dilemmaIds: left ? [] : [id] }));
    return live.next("watching", ({ dilemmaIds }) => dilemmaIds.includes(id));
  };
  for (let minute = 0; minute < 2; minute++) {
    await community.advance(MINUTE_MS);
    await sendWatches(240);
  }
  live.socket.send(JSON.stringify({ type: "watch", dilemmaIds: [] }));
  expect(await live.closed).toBe(1013);
});

test("a client that stops reading is dropped", async () => {
  const server = new WebSocketServer({ port: 0, host: "127.0.0.1" });
  onTestFinished(() => server.close());
  await once(server, "listening");
  const client = new WebSocket(`ws://127.0.0.1:${server.address().port}`);
  onTestFinished(() => client.terminate());
  const [[socket]] = await Promise.all([once(server, "connection"), once(client, "open")]);
  client.pause();

  const event = { type: "watching", dilemmaIds: Array.from({ length: 1000 }, () => randomUUID()) };
  for (let count = 0; count < 2000; count++) sendTo([{ socket }], event);
  expect(socket.readyState).toBeGreaterThan(WebSocket.OPEN);
});
