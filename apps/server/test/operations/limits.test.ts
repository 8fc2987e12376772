import { expect, test } from "vitest";
import { sharedCommunity } from "#test/community";
import { DILEMMA } from "#test/dilemmas";
import { listen } from "#test/live";

const community = sharedCommunity({ RATE_LIMITS: "on" });

test("a person's 241st write in a minute waits, while their reads and other people go on", async () => {
  // Joining is the first write.
  const [hasty, calm] = [await community.join(), await community.join()];
  const write = (person) => person.try.delete("/me/designer-invitation");
  const replies = await Promise.all(Array.from({ length: 239 }, () => write(hasty)));
  expect(new Set(replies.map(({ status }) => status))).toEqual(new Set([200]));
  expect(await write(hasty)).toMatchObject({ status: 429, code: "rate_limited" });
  expect((await hasty.try.get("/me")).status).toBe(200);
  expect((await write(calm)).status).toBe(200);
});

test("a JSON body holds 256 kB and no more", async () => {
  const person = await community.join();
  const padded = (bytes) => JSON.stringify(DILEMMA).padEnd(bytes);
  expect((await person.try.post("/dilemmas", padded(256 * 1024))).status).toBe(200);
  expect((await person.try.post("/dilemmas", padded(256 * 1024 + 1))).code).toBe("body_too_large");
});

test("a person has ten sockets, and a socket's message 4 kB", async () => {
  const person = await community.join();
  const sockets = await Promise.all(Array.from({ length: 10 }, () => listen(person)));
  expect(await (await listen(person)).closed).toBe(1013);
  sockets[0].socket.send("x".repeat(4097));
  expect(await sockets[0].closed).not.toBe(1000);
  expect(sockets[1].socket.readyState).toBe(sockets[1].socket.OPEN);
});
