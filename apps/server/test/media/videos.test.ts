import { readFile } from "node:fs/promises";
import { MEDIA_LIMITS } from "@dfc/rules/limits";
import { expect, test } from "vitest";
import { sharedCommunity } from "#test/community";
import { POLL, publish } from "#test/dilemmas";
import { download, putBytes, storedFiles, upload, uploadVideo } from "#test/media";
import { CAMERA, clip, clipOfSize, LOCATION, openVideo, quarters, seedFile } from "#test/samples";
import { expectColours, UPRIGHT } from "./colours";
import { sharedPerson } from "./person";

// Everything here holds on a machine with no ffmpeg.
const community = sharedCommunity({ FFMPEG_PATH: "no-such-program" });
const owner = sharedPerson(community);

const served = async (item) => (await download(community, item.url)).bytes;

test.each(["mp4", "mov"] as const)(
  "%s is served index first, with its sound",
  async (container) => {
    const source = await clip({ container });
    expect(source.indexOf("moov")).toBeGreaterThan(source.indexOf("mdat"));
    const item = await upload(owner, source, "video");
    expect(item).toMatchObject({ kind: "video", width: 96, height: 64, durationSec: 2 });

    const { bytes, headers } = await download(community, item.url);
    expect(headers["content-type"]).toBe("video/mp4");
    expect(bytes.indexOf("moov")).toBeLessThan(bytes.indexOf("mdat"));
    expect(await openVideo(bytes).getMimeType()).toMatch(/avc1.*mp4a/);
  },
);

test("a browser's recording gains a duration and keeps its sound", async () => {
  const recording = seedFile("browser-recording.webm");
  expect(await openVideo(recording).getDurationFromMetadata()).toBeNull();
  const item = await upload(owner, recording, "video");
  expect(item).toMatchObject({ width: 96, height: 64, durationSec: 2 });

  const video = openVideo(await served(item));
  expect(await video.getMimeType()).toMatch(/^video\/webm.*vp8.*opus/);
  expect(await video.getDurationFromMetadata()).toBeCloseTo(2, 0);
});

test("a silent clip is accepted, and a very short one counts as a second", async () => {
  const item = await uploadVideo(owner, { hasSound: false, seconds: 0.1, framesPerSecond: 10 });
  expect(item.durationSec).toBe(1);
  expect(await openVideo(await served(item)).getAudioTracks()).toEqual([]);
});

test("a turned video keeps its rotation, and its size is as displayed", async () => {
  const item = await uploadVideo(owner, { rotation: 90 });
  expect(item).toMatchObject({ width: 64, height: 96 });
  const picture = await openVideo(await served(item)).getPrimaryVideoTrack();
  expect(await picture.getRotation()).toBe(90);
});

test("an HDR video keeps its HDR tags, and is served as it is", async () => {
  const { id } = await uploadVideo(owner, { seed: "hevc-hlg.mp4" });
  await community.advance(0);
  const picture = await openVideo(
    await served(await owner.get(`/me/media/${id}`)),
  ).getPrimaryVideoTrack();
  expect(await picture.getColorSpace()).toMatchObject({ primaries: "bt2020", transfer: "hlg" });
});

test.each([60, 60.5])("a clip of %d seconds is accepted", async (seconds) => {
  expect((await uploadVideo(owner, { seconds })).uploadState).toBe("ready");
});

test("no location is stored or served, wherever a video is attached", async () => {
  const sources = [await clip(), await clip({ container: "mov" }), await clip()];
  expect(sources.every((bytes) => bytes.includes(LOCATION) && bytes.includes(CAMERA))).toBe(true);
  const [cover, option, progress] = await Promise.all(
    sources.map((bytes) => upload(owner, bytes, "video")),
  );
  const { id } = await publish(owner, {
    media: [{ id: cover.id }],
    poll: { ...POLL, options: [{ label: "This", mediaId: option.id }, { label: "That" }] },
  });
  await owner.post(`/dilemmas/${id}/updates`, { body: "Painted", media: [{ id: progress.id }] });

  const { media, poll, updates } = await owner.get(`/dilemmas/${id}`);
  const copies = await Promise.all([
    ...[media[0], poll.options[0].media, updates[0].media[0]].map(served),
    ...(await storedFiles(community)).map((path) => readFile(path)),
  ]);
  expect(copies.slice(0, 3).every((bytes) => bytes.includes("moov"))).toBe(true);
  expect(copies.filter((bytes) => bytes.includes(LOCATION) || bytes.includes(CAMERA))).toEqual([]);
});

test("the app's poster becomes the video's pictures, and the first one stays", async () => {
  const { id, pictures, url } = await uploadVideo(owner);
  expect(pictures).toBeNull();
  const send = async (picture) => putBytes(owner, `/media/${id}/poster`, await picture);

  expect((await send(clip())).code).toBe("media_not_photo");
  const { body } = await send(quarters().jpeg().toBuffer());
  expect(body).toMatchObject({ url, width: 96, height: 64 });
  expect((await send(quarters().flop().jpeg().toBuffer())).body).toEqual(body);
  await expectColours((await download(community, body.pictures.card)).bytes, UPRIGHT);

  const stranger = await community.join();
  expect((await putBytes(stranger, `/media/${id}/poster`, "picture")).status).toBe(404);
});

test("a one-minute video of exactly 200 MB is accepted", async () => {
  const item = await upload(owner, await clipOfSize(MEDIA_LIMITS.videoBytes), "video");
  expect(item.durationSec).toBe(60);
  const { headers } = await download(community, item.url, { method: "HEAD" });
  expect(Number(headers["content-length"])).toBeGreaterThan(MEDIA_LIMITS.videoBytes * 0.99);
});
