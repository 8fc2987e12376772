import { once } from "node:events";
import { mkdir, rm, writeFile } from "node:fs/promises";
import { connect, createServer } from "node:net";
import { join } from "node:path";
import { pipeline } from "node:stream";
import { DAY_MS } from "@dfc/rules/time";
import { expect, onTestFinished, test } from "vitest";
import { startCommunity } from "#test/community";
import { download, putBytes, storedFiles, tryUpload, upload } from "#test/media";
import { clip, quarters } from "#test/samples";
import { S3_SETTINGS } from "./s3";

const start = async (settings = {}) => {
  const community = await startCommunity({ LOG_LEVEL: "silent", ...settings });
  onTestFinished(() => community.stop());
  return { community, owner: await community.join() };
};

/** Stands between the server and the test store, and can drop every connection. */
const startRelay = async (target) => {
  const sockets = new Set();
  let isDown = false;
  const relay = createServer((socket) => {
    if (isDown) return socket.destroy();
    sockets.add(socket);
    pipeline(socket, connect(Number(target.port), target.hostname), socket, () => {});
  }).listen(0, "127.0.0.1");
  await once(relay, "listening");
  onTestFinished(() => void relay.close());
  return {
    url: `http://127.0.0.1:${relay.address().port}`,
    setDown: (value) => {
      isDown = value;
      for (const socket of sockets) socket.destroy();
    },
  };
};

test("a folder that cannot be written answers 503, and the same upload works afterwards", async () => {
  const { community, owner } = await start();
  const photo = await quarters().jpeg().toBuffer();
  const { id, uploadUrl } = await owner.post("/media", { kind: "photo", byteSize: photo.length });
  const obstacle = join(community.dataDir, "media", id.slice(0, 2));
  await mkdir(join(community.dataDir, "media"), { recursive: true });
  await writeFile(obstacle, "");

  expect(await putBytes(owner, uploadUrl, photo)).toMatchObject({ status: 503 });
  expect(await storedFiles(community)).toEqual([obstacle]);
  expect((await download(community, (await owner.get(`/me/media/${id}`)).url)).status).toBe(404);

  await rm(obstacle);
  const { body } = await putBytes(owner, uploadUrl, photo);
  expect((await download(community, body.url)).status).toBe(200);
});

test.skipIf(!S3_SETTINGS)("an S3 outage answers 503, and passes", async () => {
  const relay = await startRelay(new URL(S3_SETTINGS.S3_ENDPOINT));
  const { community, owner } = await start({ ...S3_SETTINGS, S3_ENDPOINT: relay.url });
  const { id, url } = await upload(owner);
  const video = await clip({ fillerBytes: 2_000_000 });

  relay.setDown(true);
  expect((await download(community, url)).status).toBe(503);
  expect((await tryUpload(owner, video, "video")).status).toBe(503);

  relay.setDown(false);
  expect((await download(community, url)).status).toBe(200);
  expect((await tryUpload(owner, video, "video")).status).toBe(200);
  expect(await storedFiles(community)).toEqual([]);

  await community.advance(7 * DAY_MS);
  expect(await community.ctx().storage.read(`${id}-large.webp`)).toBeNull();
});
