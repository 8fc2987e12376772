import { open } from "node:fs/promises";
import { MediaFault } from "./fault";

export type PhotoFormat = "jpeg" | "png" | "gif" | "webp" | "heic" | "avif";
export type VideoFormat = "mp4" | "webm";
export type Sniffed =
  { kind: "photo"; format: PhotoFormat } | { kind: "video"; format: VideoFormat };

const HEAD_BYTES = 256;
const AVIF_BRANDS = ["avif", "avis"];
const HEIC_BRANDS = ["heic", "heix", "hevc", "hevx", "mif1", "msf1"];
/** QuickTime files from before `ftyp` existed start with one of these boxes. */
const QUICKTIME_BOXES = ["moov", "mdat", "wide", "free", "skip"];

const brandsOf = (head: Buffer): string[] =>
  head.toString("latin1", 8, head.readUInt32BE(0)).match(/.{4}/gs) ?? [];

const recognise = (head: Buffer): Sniffed | null => {
  const text = head.toString("latin1");
  if (text.startsWith("\xff\xd8\xff")) return { kind: "photo", format: "jpeg" };
  if (text.startsWith("\x89PNG\r\n\x1a\n")) return { kind: "photo", format: "png" };
  if (/^GIF8[79]a/.test(text)) return { kind: "photo", format: "gif" };
  if (/^RIFF.{4}WEBP/s.test(text)) return { kind: "photo", format: "webp" };
  if (text.startsWith("\x1a\x45\xdf\xa3")) return { kind: "video", format: "webm" };

  const firstBox = text.slice(4, 8);
  if (QUICKTIME_BOXES.includes(firstBox)) return { kind: "video", format: "mp4" };
  if (firstBox !== "ftyp") return null;

  const brands = brandsOf(head);
  if (brands.some((brand) => AVIF_BRANDS.includes(brand))) return { kind: "photo", format: "avif" };
  if (brands.some((brand) => HEIC_BRANDS.includes(brand))) return { kind: "photo", format: "heic" };
  return { kind: "video", format: "mp4" };
};

/** Tells what a file is from its first bytes. Only formats named here ever reach a decoder. */
export const sniff = async (path: string): Promise<Sniffed> => {
  const file = await open(path, "r");
  const { buffer, bytesRead } = await file
    .read(Buffer.alloc(HEAD_BYTES), 0, HEAD_BYTES, 0)
    .finally(() => file.close());
  if (bytesRead === 0) throw new MediaFault("media_empty");

  const sniffed = recognise(buffer.subarray(0, bytesRead));
  if (!sniffed) throw new MediaFault("media_unsupported");
  return sniffed;
};
