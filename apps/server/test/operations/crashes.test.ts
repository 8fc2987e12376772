import { randomBytes, randomUUID } from "node:crypto";
import { setTimeout as sleep } from "node:timers/promises";
import fc from "fast-check";
import sharp from "sharp";
import { expect, test } from "vitest";
import { joinAt } from "#test/caller";
import { comment, POLL, publish, voteFor } from "#test/dilemmas";
import { download, putBytes } from "#test/media";
import { deploy, scratchSettings } from "./deployment";

const KILLS = 20;
const SIDE = 400;
const RUN_MS = fc.sample(fc.noBias(fc.nat(300)), { seed: 9, numRuns: KILLS });

const noise = () =>
  sharp(randomBytes(SIDE * SIDE * 3), { raw: { width: SIDE, height: SIDE, channels: 3 } })
    .jpeg()
    .toBuffer();

/** Repeats a write until the connection breaks. A refusal still fails the test. */
const untilKilled = async (write) => {
  try {
    for (;;) await write();
  } catch (error) {
    if (!(error instanceof TypeError && error.cause)) throw error;
  }
};

test("after 20 kills under writes and uploads, nothing acknowledged is lost or half there", async () => {
  const env = await scratchSettings();
  let server = await deploy(env);
  const url = () => server.url();
  const [owner, neighbour] = [await joinAt(url), await joinAt(url)];
  const dilemma = await publish(owner, { poll: POLL });
  const bytes = await noise();
  const acknowledged = { comments: [], dilemmas: [], photos: [] };
  const attemptedPhotos = [];

  const sendPhoto = async (id) => {
    const { uploadUrl } = await owner.post("/media", { id, kind: "photo", byteSize: bytes.length });
    const { status, body } = await putBytes(owner, uploadUrl, bytes);
    expect(status).toBe(200);
    return body;
  };
  const writes = [
    async () => acknowledged.comments.push((await comment(neighbour, dilemma)).id),
    async () => acknowledged.dilemmas.push((await publish(neighbour, { poll: POLL })).id),
    () => voteFor(neighbour, dilemma.poll, acknowledged.comments.length % 2),
    async () => {
      attemptedPhotos.push(randomUUID());
      acknowledged.photos.push((await sendPhoto(attemptedPhotos.at(-1))).id);
    },
  ];

  for (const runMs of RUN_MS) {
    await Promise.all(writes.map((write) => write()));
    const kill = sleep(runMs).then(() => server.stop("SIGKILL"));
    await Promise.all([kill, ...writes.map(untilKilled)]);
    server = await deploy(env);
  }

  const idsIn = async (path) => (await owner.all(path)).map(({ id }) => id);
  const comments = await idsIn(`/dilemmas/${dilemma.id}/comments`);
  expect(comments).toEqual(expect.arrayContaining(acknowledged.comments));
  expect(await idsIn(`/users/${neighbour.id}/dilemmas`)).toEqual(
    expect.arrayContaining(acknowledged.dilemmas),
  );
  const { commentCount, poll } = await owner.get(`/dilemmas/${dilemma.id}`);
  expect(commentCount).toBe(comments.length);
  expect(poll.options.map(({ voteCount }) => voteCount).sort()).toEqual([0, 1]);

  const whole = (await download({ url }, (await sendPhoto(randomUUID())).url)).bytes;
  expect(attemptedPhotos.length).toBeGreaterThan(acknowledged.photos.length);
  for (const id of attemptedPhotos) {
    const headers = { authorization: `Bearer ${owner.token}` };
    const read = () => download({ url }, `/media/${id}-large.webp`, { headers });
    // An upload that was cut off is either whole or absent, and sending it again completes it.
    if (!acknowledged.photos.includes(id) && (await read()).status === 404) await sendPhoto(id);
    expect((await read()).bytes.equals(whole)).toBe(true);
  }
}, 600_000);
