import { readFile } from "node:fs/promises";
import { MEDIA_LIMITS } from "@dfc/rules/limits";
import sharp from "sharp";
import { thumbHashToAverageRGBA } from "thumbhash";
import { expect, test } from "vitest";
import { sharedCommunity } from "#test/community";
import { download, putBytes, storedFiles, upload } from "#test/media";
import { BLUE, CAMERA, quarterColours, quarters, RED, seedFile, WHITE } from "#test/samples";
import { expectColours, UPRIGHT } from "./colours";
import { sharedPerson } from "./person";

const community = sharedCommunity();
const owner = sharedPerson(community);

const sizesOf = ({ pictures }) =>
  Promise.all(
    [pictures.thumb, pictures.card, pictures.large].map(
      async (url) => (await download(community, url)).bytes,
    ),
  );

const expectServedAs = async (item, colours) => {
  for (const picture of await sizesOf(item)) await expectColours(picture, colours);
};

test.each(["jpeg", "png", "webp", "avif", "gif"] as const)("accepts %s", async (format) => {
  const item = await upload(owner, await quarters().toFormat(format).toBuffer());
  expect(item).toMatchObject({ kind: "photo", uploadState: "ready", width: 96, height: 64 });
  expect(item.durationSec).toBeNull();
  await expectServedAs(item, UPRIGHT);
});

test("makes three sizes and a placeholder, and reports the original's size", async () => {
  const item = await upload(owner, await quarters(3000, 1500).jpeg().toBuffer());
  expect(item).toMatchObject({ width: 3000, height: 1500, url: item.pictures.large });
  const sizes = await Promise.all((await sizesOf(item)).map((bytes) => sharp(bytes).metadata()));
  expect(sizes.map(({ format, width, height }) => [format, width, height])).toEqual([
    ["webp", 320, 160],
    ["webp", 960, 480],
    ["webp", 2560, 1280],
  ]);
  const average = thumbHashToAverageRGBA(Buffer.from(item.pictures.placeholder, "base64"));
  expect(average.b * 255).toBeCloseTo((RED[2] + 3 * BLUE[2]) / 4, -1.5);
});

test.each([
  [1, 0],
  [2, 1],
  [3, 3],
  [4, 2],
  [5, 0],
  [6, 1],
  [7, 3],
  [8, 2],
])("a photo with orientation %i is served upright and unmirrored", async (orientation, red) => {
  const item = await upload(
    owner,
    await quarters().withMetadata({ orientation }).jpeg().toBuffer(),
  );
  const [width, height] = orientation > 4 ? [64, 96] : [96, 64];
  expect(item).toMatchObject({ width, height });
  for (const picture of await sizesOf(item)) {
    expect(await sharp(picture).metadata()).toMatchObject({ width, height });
    await expectColours(
      picture,
      UPRIGHT.map((_, quarter) => (quarter === red ? RED : BLUE)),
    );
  }
});

test("a HEIC file sent as a JPEG is accepted, in true colour", async () => {
  const heic = seedFile("display-p3.heic");
  const { uploadUrl } = await owner.post("/media", { kind: "photo", byteSize: heic.length });
  const { body } = await putBytes(owner, uploadUrl, heic, { "content-type": "image/jpeg" });
  expect(body).toMatchObject({ width: 96, height: 64 });
  await expectServedAs(body, UPRIGHT);
});

test.each([
  ["a Display P3 JPEG", () => quarters().withIccProfile("p3").jpeg({ quality: 95 })],
  ["a Display P3 AVIF", () => quarters().withIccProfile("p3").avif({ quality: 95 })],
  ["a 16-bit PNG", () => quarters().toColourspace("rgb16").png()],
  ["a 16-bit Display P3 PNG", () => quarters().withIccProfile("p3").toColourspace("rgb16").png()],
])("the colours of %s are not dulled", async (_name, make) => {
  await expectServedAs(await upload(owner, await make().toBuffer()), UPRIGHT);
});

test("Display P3 named by a colour code, with no profile, is not dulled", async () => {
  const heic = seedFile("display-p3.heic");
  heic.write("colrnclx\0\x0c\0\x0d\0\x06\x80", heic.indexOf("colrprof"), "latin1");
  expect((await sharp(heic).metadata()).icc).toBeUndefined();
  await expectServedAs(await upload(owner, heic), UPRIGHT);
});

test("CMYK and grey photos come out in their own colours", async () => {
  const cmyk = await quarters().toColourspace("cmyk").jpeg().toBuffer();
  await expectServedAs(await upload(owner, cmyk), await quarterColours(cmyk));
  const grey = await quarters().toColourspace("b-w").png().toBuffer();
  await expectServedAs(await upload(owner, grey), await quarterColours(grey));
});

test("transparency becomes white, so dark lines stay readable", async () => {
  const plan = await sharp({ create: { width: 32, height: 32, channels: 4, background: "black" } })
    .extend({ right: 32, bottom: 32, background: { r: 0, g: 0, b: 0, alpha: 0 } })
    .png()
    .toBuffer();
  const item = await upload(owner, plan);
  await expectServedAs(item, [[0, 0, 0], WHITE, WHITE, WHITE]);
});

test("no stored picture keeps a location or anything else about the camera", async () => {
  const exif = {
    IFD0: { Make: CAMERA },
    IFD3: { GPSLatitudeRef: "N", GPSLatitude: "48/1 51/1 0/1" },
  };
  const photo = await quarters().withExif(exif).jpeg().toBuffer();
  expect(photo.includes(CAMERA)).toBe(true);
  const items = [await upload(owner, photo), await upload(owner, seedFile("display-p3.heic"))];

  const paths = (await storedFiles(community)).filter((path) =>
    items.some(({ id }) => path.includes(id)),
  );
  expect(paths).toHaveLength(6);
  for (const path of paths) {
    // The simple form of WebP is one picture chunk, with no room for metadata.
    expect((await readFile(path)).toString("latin1", 8, 16)).toBe("WEBPVP8 ");
  }
});

test("a photo of exactly 20 MB is accepted", async () => {
  const photo = Buffer.concat([await quarters().jpeg().toBuffer()], MEDIA_LIMITS.photoBytes);
  await expectServedAs(await upload(owner, photo), UPRIGHT);
});
