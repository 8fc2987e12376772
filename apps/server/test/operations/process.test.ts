import { once } from "node:events";
import { readdir, readFile, stat, writeFile } from "node:fs/promises";
import { connect } from "node:net";
import { join } from "node:path";
import { fileURLToPath } from "node:url";
import { describe, expect, test } from "vitest";
import WebSocket from "ws";
import { comment, publish } from "#test/dilemmas";
import { listen } from "#test/live";
import { download, upload } from "#test/media";
import { POSTGRES_URL } from "#test/postgres";
import { runCommand } from "#test/server-process";
import { deploy, scratchSettings } from "./deployment";

describe.skipIf(POSTGRES_URL)("the embedded database", () => {
  test("locks a second process out, until the first is gone", async () => {
    const env = await scratchSettings();
    const first = await deploy(env);
    expect(await runCommand({ env: { ...env, PORT: "0" } })).toEqual({
      status: 1,
      output: expect.stringContaining("Another process is using"),
    });
    const { id } = await first.join("demo");
    await first.stop("SIGKILL");
    expect((await (await deploy(env)).join("demo")).id).toBe(id);
  });

  test("syncs its log to the disk before each write is acknowledged", async () => {
    const env = await scratchSettings();
    const SYNC_RECORD = join(env.DATA_DIR, "syncs");
    const recorder = fileURLToPath(new URL("record-syncs.cjs", import.meta.url));
    const server = await deploy({ ...env, SYNC_RECORD, NODE_OPTIONS: `--require "${recorder}"` });
    const owner = await server.join();
    const dilemma = await publish(owner);

    const log = join(env.DATA_DIR, "database/pg_wal");
    for (let write = 0; write < 5; write++) {
      await writeFile(SYNC_RECORD, "");
      await comment(owner, dilemma);
      const synced = (await readFile(SYNC_RECORD, "utf8")).split("\n");
      const segments = await Promise.all((await readdir(log)).map((name) => stat(join(log, name))));
      expect(segments.some((file) => file.isFile() && synced.includes(String(file.ino)))).toBe(
        true,
      );
    }
  });
});

test("a port in use is named, and SIGTERM closes sockets and ends cleanly", async () => {
  const server = await deploy(await scratchSettings());
  const env = { ...(await scratchSettings()), PORT: String(server.port) };
  expect(await runCommand({ env })).toEqual({
    status: 1,
    output: expect.stringContaining("Set PORT to another"),
  });
  const live = await listen(await server.join());
  expect(await server.stop()).toBe(0);
  expect(await live.closed).not.toBe(1006);
});

test("SIGTERM drops unused connections, and lets a call that is under way finish", async () => {
  const server = await deploy(await scratchSettings());
  const body = JSON.stringify({ credential: "local" });
  const [unused, busy] = [0, 1].map(() => connect(server.port, "127.0.0.1").setEncoding("utf8"));
  busy.write(`POST /auth/signin HTTP/1.1\r\nhost: localhost\r\nexpect: 100-continue\r\n`);
  busy.write(`content-type: application/json\r\ncontent-length: ${body.length}\r\n\r\n`);
  await once(busy, "data");

  const exit = server.stop();
  await once(unused.resume(), "close");
  busy.write(body);
  expect(await once(busy, "data")).toEqual([expect.stringContaining("200 OK")]);
  expect(await exit).toBe(0);
});

test("even at the debug level, logs hold no token, signature or person's text", async () => {
  const server = await deploy({ ...(await scratchSettings()), LOG_LEVEL: "debug" });
  const owner = await server.join();
  const photo = await upload(owner);
  await download(server, photo.url);
  await comment(owner, await publish(owner), "A private thought");
  await owner.get("/search/dilemmas?q=private");
  await owner.try.post("/dilemmas", '{"title": private');
  await owner.try.get(`/nothing?token=${owner.token}`);
  await owner.try.get(`/%?token=${owner.token}`);
  const socket = new WebSocket(`${server.url().replace("http", "ws")}/ws?token=${owner.token}`);
  await once(socket, "message");
  await server.stop();

  const signature = new URL(photo.url, server.url()).searchParams.get("signature");
  expect(server.output()).toContain('"path":"/search/dilemmas"');
  for (const secret of [owner.token, signature, "private"])
    expect(server.output()).not.toContain(secret);
});
