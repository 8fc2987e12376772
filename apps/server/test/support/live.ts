import { once } from "node:events";
import { onTestFinished, vi } from "vitest";
import WebSocket from "ws";

/** Opens a person's socket, watching these dilemmas. It closes when the test ends. */
export const listen = async (person, dilemmaIds = []) => {
  const socket = new WebSocket(`${person.baseUrl().replace("http", "ws")}/ws`);
  onTestFinished(() => socket.terminate());
  const events = [];
  socket.on("message", (data) => events.push(JSON.parse(String(data))));
  const closed = once(socket, "close").then(
    ([code]) => code,
    () => null,
  );

  /** The first event, past or future, of this type that passes `test`. */
  const next = (type, test = (_event) => true) =>
    vi.waitUntil(() => events.find((event) => event.type === type && test(event)), {
      timeout: 15_000,
      interval: 10,
    });

  await once(socket, "open");
  socket.send(JSON.stringify({ type: "auth", token: person.token }));
  socket.send(JSON.stringify({ type: "watch", dilemmaIds }));
  await Promise.race([next("watching"), closed]);
  return { socket, events, next, closed };
};
