import pLimit from "p-limit";
import { runOffThread } from "./off-thread";
import type { Video, VideoTask } from "./video.worker";

const inVideoSlot = pLimit(2);

/** Checks a video and writes a copy with its index first and no metadata. Nothing is re-encoded. */
export const processVideo = (task: VideoTask): Promise<Video> =>
  inVideoSlot(() => runOffThread<Video>(new URL("./video.worker.ts", import.meta.url), task));
