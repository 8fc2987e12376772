/// <reference path="./heic-decode.d.ts" />
import { readFile } from "node:fs/promises";
import { workerData } from "node:worker_threads";
import heic from "heic-decode";
import { isCutShort } from "./cut-short";
import { MediaFault } from "./fault";
import { reportOutcome } from "./off-thread";

export type HeicTask = { path: string; imageIndex: number };
/** Upright RGBA, in the file's own colour space. */
export type HeicPixels = { width: number; height: number; data: Uint8ClampedArray<ArrayBuffer> };

const decode = async ({ path, imageIndex }: HeicTask): Promise<HeicPixels> => {
  // The decoder would fill the missing tiles with green.
  if (isCutShort(path, "mp4")) throw new MediaFault("media_damaged");
  const image = (await heic.all({ buffer: await readFile(path) }))[imageIndex];
  if (!image) throw new MediaFault("media_damaged");
  return image.decode();
};

await reportOutcome(decode(workerData), (pixels) => [pixels.data.buffer]);
