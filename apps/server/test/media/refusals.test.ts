import { Readable } from "node:stream";
import { MEDIA_LIMITS } from "@dfc/rules/limits";
import { afterEach, expect, test } from "vitest";
import { sharedCommunity } from "#test/community";
import { putBytes, storedFiles, tryUpload } from "#test/media";
import { clip, pngClaiming, quarters, seedFile } from "#test/samples";
import { sharedPerson } from "./person";

const community = sharedCommunity();
const owner = sharedPerson(community);

afterEach(async () => expect(await storedFiles(community)).toEqual([]));

const cutOff = async (whole) => {
  const bytes = await whole;
  return bytes.subarray(0, Math.floor(bytes.length * 0.9));
};
const photo = (format) => quarters(600, 400).toFormat(format).toBuffer();
const announce = (kind) => owner.post("/media", { kind, byteSize: 1 });
const indexFirstClip = () => clip({ isIndexFirst: true, seconds: 10, fillerBytes: 1000 });
const withCodec = (from, to) =>
  Buffer.from(seedFile("h264-aac.mp4").toString("latin1").replaceAll(from, to), "latin1");

test.each([
  ["an empty file", "media_empty", () => Buffer.alloc(0)],
  ["a PDF", "media_unsupported", () => Buffer.from("%PDF-1.7\n1 0 obj\n<<>>\nendobj\n%%EOF")],
  ["an SVG", "media_unsupported", () => Buffer.from('<svg width="9" height="9"></svg>')],
  ["a TIFF", "media_unsupported", () => photo("tiff")],
  ["a picture of 144 megapixels", "photo_too_many_pixels", () => pngClaiming(12_000, 12_000)],
  ["a picture of 2,500 megapixels", "photo_too_many_pixels", () => pngClaiming(50_000, 50_000)],
  ["a cut-off JPEG", "media_damaged", () => cutOff(photo("jpeg"))],
  ["a cut-off PNG", "media_damaged", () => cutOff(photo("png"))],
  ["a cut-off WebP", "media_damaged", () => cutOff(photo("webp"))],
  ["a cut-off AVIF", "media_damaged", () => cutOff(photo("avif"))],
  ["a cut-off GIF", "media_damaged", () => cutOff(photo("gif"))],
  ["a cut-off HEIC", "media_damaged", () => seedFile("display-p3.heic").subarray(0, 1050)],
  [
    "a HEIC that lacks only its end",
    "media_damaged",
    () => seedFile("display-p3.heic").subarray(0, -2),
  ],
  ["a cut-off MP4 with its index last", "media_damaged", () => cutOff(clip())],
  ["a cut-off MP4 with its index first", "media_damaged", () => cutOff(indexFirstClip())],
  ["a cut-off WebM", "media_damaged", () => cutOff(seedFile("browser-recording.webm"))],
  ["a clip in Motion JPEG", "video_codec", () => withCodec("avc1", "jpeg")],
  ["a clip with ALAC sound", "video_codec", () => withCodec(/mp4a|esds/g, "alac")],
  ["sound with no picture", "video_no_picture", () => clip({ hasPicture: false })],
  ["a clip of 61 seconds", "video_too_long", () => clip({ seconds: 61 })],
])("%s is refused as %s", async (_name, code, make) => {
  const { id, uploadUrl } = await announce("video");
  const reply = await putBytes(owner, uploadUrl, await make());
  expect(reply.code).toBe(code);
  expect((await owner.get(`/me/media/${id}`)).uploadState).toBe("failed");
});

test.each(["photo", "video"])("a %s one byte over the limit is refused", async (kind) => {
  const bytes = Buffer.alloc(MEDIA_LIMITS[`${kind}Bytes`] + 1);
  const refusal = { status: 413, code: `${kind}_too_large` };
  expect(await tryUpload(owner, bytes, kind)).toMatchObject(refusal);

  // The same when its size was understated, and when no length is given at all.
  const { uploadUrl } = await announce(kind);
  expect(await putBytes(owner, uploadUrl, bytes)).toMatchObject(refusal);
  expect(await putBytes(owner, uploadUrl, Readable.from([bytes]))).toMatchObject(refusal);
});

test("calling a photo a video does not raise its limit", async () => {
  const bytes = Buffer.concat([await photo("jpeg")], MEDIA_LIMITS.photoBytes + 1);
  expect((await tryUpload(owner, bytes, "video")).code).toBe("photo_too_large");
});

test("an empty file is refused before it is sent", async () => {
  const reply = await owner.try.post("/media", { kind: "photo", byteSize: 0 });
  expect(reply.code).toBe("media_empty");
});
