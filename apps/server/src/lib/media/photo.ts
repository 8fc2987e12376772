import { MEDIA_LIMITS } from "@dfc/rules/limits";
import pLimit from "p-limit";
import sharp, { type Metadata, type ResizeOptions, type Sharp } from "sharp";
import { rgbaToThumbHash } from "thumbhash";
import { profileFromColourCode, withSourceProfile } from "./colour-profile";
import { MediaFault, throwDamaged } from "./fault";
import type { HeicPixels, HeicTask } from "./heic.worker";
import { runOffThread } from "./off-thread";

/** Each size is the longest side in pixels; a smaller photo is never enlarged. */
export const PHOTO_SIZES = {
  thumb: { side: 320, quality: 72 },
  card: { side: 960, quality: 70 },
  large: { side: 2560, quality: 82 },
} as const;
export const WEBP_EFFORT = 2;

export type PhotoSize = keyof typeof PHOTO_SIZES;
export type Photo = {
  /** Of the original, as displayed. */
  width: number;
  height: number;
  thumbhash: string;
  sizes: Record<PhotoSize, Buffer>;
};

const THUMBHASH_SIDE = 48;

// Every file is read once, so the cache would only hold memory and open files.
sharp.cache(false);
// sharp shares Node's four pool threads with file reads, which must not starve.
const inPhotoSlot = pLimit(2);
// A 12-megapixel HEIC takes half a gigabyte to decode.
const inHeicSlot = pLimit(1);

const within = (side: number): ResizeOptions => ({
  width: side,
  height: side,
  fit: "inside",
  withoutEnlargement: true,
});

/** Resolves to a way of starting any number of pipelines from `image`'s result. */
const render = async (image: Sharp): Promise<() => Sharp> => {
  const { data, info } = await image.raw().toBuffer({ resolveWithObject: true });
  const raw = { width: info.width, height: info.height, channels: info.channels };
  return () => sharp(data, { raw });
};

const encode = (image: Sharp, size: PhotoSize): Promise<Buffer> =>
  image.webp({ quality: PHOTO_SIZES[size].quality, effort: WEBP_EFFORT }).toBuffer();

const thumbhashOf = async (image: Sharp): Promise<string> => {
  const { data, info } = await image
    .resize(within(THUMBHASH_SIDE))
    .ensureAlpha()
    .raw()
    .toBuffer({ resolveWithObject: true });
  return Buffer.from(rgbaToThumbHash(info.width, info.height, data)).toString("base64");
};

const makeSmallSizes = async (large: Sharp): Promise<[Buffer, Buffer, string]> => {
  const card = await render(large.resize(within(PHOTO_SIZES.card.side)));
  const thumb = await render(card().resize(within(PHOTO_SIZES.thumb.side)));
  return [await encode(card(), "card"), await encode(thumb(), "thumb"), await thumbhashOf(thumb())];
};

/** Decodes once, to upright sRGB pixels, so no metadata can reach the encoded sizes. */
const makeSizes = async (source: Sharp): Promise<Pick<Photo, "sizes" | "thumbhash">> => {
  const pixels = await render(
    source.autoOrient().resize(within(PHOTO_SIZES.large.side)).flatten({ background: "white" }),
  );
  const [large, [card, thumb, thumbhash]] = await Promise.all([
    encode(pixels(), "large"),
    makeSmallSizes(pixels()),
  ]);
  return { sizes: { thumb, card, large }, thumbhash };
};

const decodeHeic = async (path: string, metadata: Metadata): Promise<Sharp> => {
  const task: HeicTask = { path, imageIndex: metadata.pagePrimary ?? 0 };
  const { data, width, height } = await inHeicSlot(() =>
    runOffThread<HeicPixels>(new URL("./heic.worker.ts", import.meta.url), task),
  );
  return sharp(data, { raw: { width, height, channels: 4 } });
};

// Phones write JPEGs with harmless flaws, which the default of "warning" would refuse.
const openFile = (path: string): Sharp => sharp(path, { failOn: "error", limitInputPixels: false });

const openInTrueColour = async (path: string, metadata: Metadata): Promise<Sharp> => {
  const isHeic = metadata.compression === "hevc";
  // Unless told, sharp leaves a 16-bit picture that has a profile in Display P3.
  if (!isHeic && metadata.icc) return openFile(path).withIccProfile("srgb");
  if (metadata.format !== "heif") return openFile(path);

  const image = isHeic ? await decodeHeic(path, metadata) : openFile(path);
  const profile = metadata.icc ?? (await profileFromColourCode(path));
  if (!profile) return image;
  return withSourceProfile(image.resize(within(PHOTO_SIZES.large.side)), profile).catch(
    throwDamaged,
  );
};

/** Makes the served sizes of a file that `sniff` has recognised as a photo. */
export const processPhoto = async (path: string): Promise<Photo> => {
  const metadata = await openFile(path).metadata().catch(throwDamaged);
  const { width, height } = metadata.autoOrient;
  if (width * height > MEDIA_LIMITS.photoPixels) throw new MediaFault("photo_too_many_pixels");

  return inPhotoSlot(async () => {
    const source = await openInTrueColour(path, metadata);
    return { width, height, ...(await makeSizes(source).catch(throwDamaged)) };
  });
};
