import { readFile } from "node:fs/promises";
import { crc32, deflateSync } from "node:zlib";
import sharp, { type Sharp } from "sharp";

const PNG_HEADER_END = 33;
const NCLX_MARK = "colrnclx";
const DISPLAY_P3_PRIMARIES = 12;

const uint32 = (value: number): Buffer => {
  const bytes = Buffer.alloc(4);
  bytes.writeUInt32BE(value);
  return bytes;
};

/**
 * Says which colour space bare pixels are in. sharp reads a profile only from inside a file, so
 * they become an uncompressed PNG that carries it.
 */
export const withSourceProfile = async (pixels: Sharp, profile: Buffer): Promise<Sharp> => {
  const png = await pixels.png({ compressionLevel: 0 }).toBuffer();
  const chunk = Buffer.concat([Buffer.from("iCCPsource\0\0", "latin1"), deflateSync(profile)]);
  return sharp(
    Buffer.concat([
      png.subarray(0, PNG_HEADER_END),
      uint32(chunk.length - "iCCP".length),
      chunk,
      uint32(crc32(chunk)),
      png.subarray(PNG_HEADER_END),
    ]),
  );
};

/** HEIC and AVIF may name Display P3 by a code in place of a profile, which sharp ignores. */
export const profileFromColourCode = async (path: string): Promise<Buffer | undefined> => {
  const file = await readFile(path);
  // Only the header counts: a motion photo's video, further on, has a colour code of its own.
  const metaStart = file.indexOf("meta") - 4;
  const header = file.subarray(0, metaStart + file.readUInt32BE(metaStart));
  const mark = header.indexOf(NCLX_MARK);
  if (mark < 0 || file.readUInt16BE(mark + NCLX_MARK.length) !== DISPLAY_P3_PRIMARIES) {
    return undefined;
  }
  const sample = await sharp({ create: { width: 1, height: 1, channels: 3, background: "white" } })
    .withIccProfile("p3")
    .png()
    .toBuffer();
  return (await sharp(sample).metadata()).icc;
};
