import { execFileSync, spawnSync } from "node:child_process";
import { readFile, writeFile } from "node:fs/promises";
import { HOUR_MS } from "@dfc/rules/time";
import sharp from "sharp";
import { describe, expect, test } from "vitest";
import { sharedCommunity } from "#test/community";
import { download, putBytes, storedFiles, upload, uploadVideo } from "#test/media";
import { BLUE, openVideo, quarters, RED, seedFile } from "#test/samples";
import { expectColours, UPRIGHT } from "./colours";
import { sharedPerson } from "./person";

const hasFfmpeg = spawnSync("ffmpeg", ["-version"]).status === 0;
const TURNED_RIGHT = [BLUE, RED, BLUE, BLUE];
/** Tone mapping softens colours a little. Leaving it out moves them by 50 or more. */
const TONE_TOLERANCE = 20;

const firstFrame = (input) =>
  execFileSync("ffmpeg", "-v error -i - -frames:v 1 -c:v png -f image2 -".split(" "), { input });

describe.skipIf(!hasFfmpeg)("with ffmpeg", () => {
  const community = sharedCommunity();
  const owner = sharedPerson(community);
  const bytesAt = async (url) => (await download(community, url)).bytes;
  const finished = async ({ id }, afterMs = 0) => {
    await community.advance(afterMs);
    return owner.get(`/me/media/${id}`);
  };

  test("a turned HDR video gains an upright H.264 rendition and poster that are not pale", async () => {
    const original = await uploadVideo(owner, { seed: "hevc-hlg.mp4", rotation: 90 });
    const item = await finished(original);
    const rendition = await bytesAt(item.url);
    const picture = await openVideo(rendition).getPrimaryVideoTrack();
    expect(await openVideo(rendition).getMimeType()).toMatch(/avc1.*mp4a/);
    expect(await picture.getColorSpace()).toMatchObject({ primaries: "bt709", transfer: "bt709" });
    expect(rendition.indexOf("moov")).toBeLessThan(rendition.indexOf("mdat"));

    for (const still of [firstFrame(rendition), await bytesAt(item.pictures.large)]) {
      expect(await sharp(still).metadata()).toMatchObject({ width: 64, height: 96 });
      await expectColours(still, TURNED_RIGHT, TONE_TOLERANCE);
    }
    expect((await download(community, original.url)).status).toBe(200);
  });

  test("a browser's recording gains a rendition that phones can play", async () => {
    const item = await finished(await upload(owner, seedFile("browser-recording.webm"), "video"));
    const rendition = await bytesAt(item.url);
    expect(await openVideo(rendition).getMimeType()).toMatch(/avc1.*mp4a/);
    expect(await openVideo(rendition).computeDuration()).toBeCloseTo(2, 0);
    await expectColours(firstFrame(rendition), UPRIGHT);
  });

  test("an H.264 video is left alone, and gains only a missing poster", async () => {
    const bare = await uploadVideo(owner);
    const { id } = await uploadVideo(owner);
    const poster = await quarters().flop().jpeg().toBuffer();
    const { body: withPoster } = await putBytes(owner, `/media/${id}/poster`, poster);

    const item = await finished(bare);
    expect(item.url.split("?")[0]).toBe(bare.url.split("?")[0]);
    await expectColours(await bytesAt(item.pictures.card), UPRIGHT);
    await expectColours(await bytesAt(withPoster.pictures.card), TURNED_RIGHT);
  });

  test("a conversion that fails holds up no other, and is tried again later", async () => {
    const unlucky = await uploadVideo(owner);
    const next = await uploadVideo(owner);
    const path = (await storedFiles(community)).find((file) => file.includes(unlucky.id));
    const intact = await readFile(path);
    await writeFile(path, "unreadable");

    expect((await finished(unlucky)).pictures).toBeNull();
    expect((await finished(next)).pictures).not.toBeNull();
    await writeFile(path, intact);
    expect((await finished(unlucky, HOUR_MS)).pictures).not.toBeNull();
  });
});
