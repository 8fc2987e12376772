import { closeSync, fstatSync, openSync, readSync } from "node:fs";
import type { VideoFormat } from "./sniff";

/** How far to move on from a header, or a verdict. */
type Step = number | "whole" | "cut";
type StepReader = (header: Buffer, remaining: number) => Step;

const HEADER_BYTES = 16;
const BOX_HEADER_BYTES = 8;
const ESSENTIAL_BOXES = ["ftyp", "moov", "moof", "mdat"];

const stepOverBox: StepReader = (header: Buffer, remaining: number): Step => {
  const shortSize = header.readUInt32BE(0);
  const size = shortSize === 1 ? Number(header.readBigUInt64BE(BOX_HEADER_BYTES)) : shortSize;
  if (size < BOX_HEADER_BYTES) return "whole";
  if (size <= remaining) return size;
  // Some phones append a trailer that is not a box at all.
  return ESSENTIAL_BOXES.includes(header.toString("latin1", 4, BOX_HEADER_BYTES)) ? "cut" : "whole";
};

/** EBML writes a number's length as the count of zero bits before its first one. */
const numberLength = (firstByte: number): number => Math.clz32(firstByte) - 23;

const MAX_ID_BYTES = 4;
const MAX_SIZE_BYTES = 8;

const stepOverElement: StepReader = (header: Buffer, remaining: number): Step => {
  const idLength = numberLength(header.readUInt8(0));
  if (idLength > MAX_ID_BYTES) return "whole";
  const sizeLength = numberLength(header.readUInt8(idLength));
  if (sizeLength > MAX_SIZE_BYTES) return "cut";

  const headerLength = idLength + sizeLength;
  const unknown = (1n << BigInt(7 * sizeLength)) - 1n;
  const size = BigInt(`0x${header.toString("hex", idLength, headerLength)}`) & unknown;
  // A live recorder leaves sizes unknown, and then the element's children follow directly.
  const step = size === unknown ? headerLength : headerLength + Number(size);
  return step <= remaining ? step : "cut";
};

const STEP_READERS: Record<VideoFormat, StepReader> = { mp4: stepOverBox, webm: stepOverElement };

/**
 * Whether a video, or a HEIC in its MP4 boxes, ends before its own structure says that it should. The
 * demuxer would take such a file for a shorter clip. Reads synchronously, so call it from a worker.
 */
export const isCutShort = (path: string, format: VideoFormat): boolean => {
  const file = openSync(path, "r");
  try {
    const { size } = fstatSync(file);
    const header = Buffer.alloc(HEADER_BYTES);
    for (let position = 0; position < size; ) {
      readSync(file, header.fill(0), 0, HEADER_BYTES, position);
      const step = STEP_READERS[format](header, size - position);
      if (typeof step === "string") return step === "cut";
      position += step;
    }
    return false;
  } finally {
    closeSync(file);
  }
};
