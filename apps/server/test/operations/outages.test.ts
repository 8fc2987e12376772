import { spawnSync } from "node:child_process";
import { randomUUID } from "node:crypto";
import { rm, writeFile } from "node:fs/promises";
import { expect, test, vi } from "vitest";
import { comment, POLL, publish, voteFor } from "#test/dilemmas";
import { listen } from "#test/live";
import { download, putBytes, tryUpload, upload } from "#test/media";
import { administer, POSTGRES_URL } from "#test/postgres";
import { clipOfSize, quarters } from "#test/samples";
import { BUILT_COMMAND } from "#test/server-process";
import { S3_SETTINGS } from "../media/s3";
import { layCable } from "./cable";
import { deploy, scratchSettings } from "./deployment";

const UNAVAILABLE = { status: 503, code: "unavailable" };
const MEGABYTE = 1024 * 1024;

test.runIf(POSTGRES_URL)(
  "a database restart gives 503s, then all recovers, live events too",
  async () => {
    const env = await scratchSettings();
    const cable = await layCable(env.DATABASE_URL);
    const server = await deploy({ ...env, DATABASE_URL: cable.url });
    const [owner, voter] = [await server.join(), await server.join()];
    const dilemma = await publish(owner, { poll: POLL });
    const path = `/dilemmas/${dilemma.id}/comments`;
    const live = await listen(owner);

    // Writers keep going until they are refused, so the restart lands inside their transactions.
    const saved = [];
    const writers = Array.from({ length: 8 }, async () => {
      for (;;) {
        const reply = await voter.try.post(path, { body: "Try a larger rug." });
        if (reply.status !== 200) return reply;
        saved.push(reply.body.id);
      }
    });
    await vi.waitUntil(() => saved.length > 8, { timeout: 30_000 });
    // What PostgreSQL does to each connection when it shuts down.
    await administer(`select pg_terminate_backend(pid) from pg_stat_activity
    where datname = '${new URL(env.DATABASE_URL).pathname.slice(1)}'`);
    cable.cut();
    expect(await Promise.all(writers)).toMatchObject(Array(8).fill(UNAVAILABLE));
    for (const read of ["/health", "/me", "/feed/for-you"]) {
      expect(await voter.try.get(read)).toMatchObject(UNAVAILABLE);
    }

    live.events.length = 0;
    cable.mend();
    await live.next("resync");
    await expect.poll(async () => (await voter.try.get("/health")).status).toBe(200);
    await voteFor(voter, dilemma.poll, 0);
    const { id } = await comment(voter, dilemma);
    await live.next("vote");
    await live.next("comment", ({ commentId }) => commentId === id);
    const comments = (await owner.all(path)).map((each) => each.id);
    expect(comments).toEqual(expect.arrayContaining(saved));
    expect((await owner.get(`/dilemmas/${dilemma.id}`)).commentCount).toBe(comments.length);
  },
);

test.runIf(POSTGRES_URL)(
  "a database that stops answering gives a 503, then new connections serve",
  async () => {
    const env = await scratchSettings();
    const cable = await layCable(env.DATABASE_URL);
    const server = await deploy({ ...env, DATABASE_URL: cable.url, DATABASE_TIMEOUT_SECONDS: "3" });
    const owner = await server.join();

    cable.jam();
    const replies = await Promise.all(Array.from({ length: 20 }, () => owner.try.get("/health")));
    expect(replies).toContainEqual(expect.objectContaining(UNAVAILABLE));
    await expect
      .poll(async () => (await owner.try.get("/me")).status, { timeout: 30_000 })
      .toBe(200);
  },
);

test.runIf(S3_SETTINGS)("a storage outage gives 503s for media alone, then recovers", async () => {
  const cable = await layCable(S3_SETTINGS.S3_ENDPOINT);
  const server = await deploy({
    ...(await scratchSettings()),
    ...S3_SETTINGS,
    S3_ENDPOINT: cable.url,
  });
  const owner = await server.join();
  const photo = await upload(owner);
  const bytes = await quarters().png().toBuffer();
  const { uploadUrl } = await owner.post("/media", {
    id: randomUUID(),
    kind: "photo",
    byteSize: bytes.length,
  });

  cable.cut();
  expect((await download(server, photo.url)).status).toBe(503);
  expect(await putBytes(owner, uploadUrl, bytes)).toMatchObject(UNAVAILABLE);
  expect(await tryUpload(owner, await clipOfSize(MEGABYTE), "video")).toMatchObject(UNAVAILABLE);
  expect((await publish(owner, { media: [{ id: photo.id }] })).media).toHaveLength(1);

  cable.mend();
  const retried = await putBytes(owner, uploadUrl, bytes);
  for (const { url } of [photo, retried.body])
    expect((await download(server, url)).status).toBe(200);
});

/** The server with a small disk at a setting's folder, in a mount namespace that ends with it. */
const onSmallDisk = (setting, megabytes) => [
  ...["unshare", "--map-root-user", "--mount", "sh", "-c"],
  `mkdir -p "$${setting}" && mount -t tmpfs -o size=${megabytes}m tmpfs "$${setting}" && exec "$@"`,
  "sh",
  ...BUILT_COMMAND,
];
const canMount = spawnSync("unshare", ["--map-root-user", "--mount", "true"]).status === 0;

test.runIf(canMount)("a full disk fails the upload cleanly, and gives the space back", async () => {
  const env = await scratchSettings();
  const server = await deploy(
    { ...env, MEDIA_DIR: `${env.DATA_DIR}/small`, FFMPEG_PATH: "none" },
    { command: onSmallDisk("MEDIA_DIR", 4) },
  );
  const owner = await server.join();
  const photo = await upload(owner);

  // The disk fills while the file is received, then while it is cleaned.
  for (const megabytes of [8, 3]) {
    const reply = await tryUpload(owner, await clipOfSize(megabytes * MEGABYTE), "video");
    expect(reply, `${megabytes} MB`).toMatchObject(UNAVAILABLE);
  }

  const fitting = await upload(owner, await clipOfSize(MEGABYTE), "video");
  expect(fitting.kind).toBe("video");
  expect((await download(server, photo.url)).status).toBe(200);
});

test.runIf(canMount && !POSTGRES_URL)(
  "a full disk under the embedded database refuses writes, serves reads, and recovers",
  async () => {
    const env = await scratchSettings();
    const server = await deploy(env, { command: onSmallDisk("DATA_DIR", 100) });
    const owner = await server.join();
    const dilemma = await publish(owner);
    const filler = `/proc/${server.pid}/root${env.DATA_DIR}/filler`;
    await expect(writeFile(filler, Buffer.alloc(100 * MEGABYTE))).rejects.toThrow("ENOSPC");

    const path = `/dilemmas/${dilemma.id}`;
    expect(await owner.try.post(`${path}/comments`, { body: "Lost" })).toMatchObject(UNAVAILABLE);
    expect((await owner.get(path)).commentCount).toBe(0);

    await rm(filler);
    await comment(owner, dilemma);
    expect((await owner.get(path)).commentCount).toBe(1);
  },
);
