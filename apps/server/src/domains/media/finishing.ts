import { createWriteStream } from "node:fs";
import { stat } from "node:fs/promises";
import { join } from "node:path";
import { pipeline } from "node:stream/promises";
import { addMs, HOUR_MS } from "@dfc/rules/time";
import { and, eq, isNull, lte, sql } from "drizzle-orm";
import type { Clip } from "#lib/media/ffmpeg";
import type { Context } from "#shared/context";
import { keyOf, storeFiles, withScratchFolder } from "./files";
import { type MediaRow, mediaItems } from "./tables";
import { storePoster } from "./uploads";

/** Also how long a claim lasts, so it is longer than ffmpeg may run. */
const RETRY_MS = HOUR_MS;
const MAX_ATTEMPTS = 5;

/** Moving `finishAfter` claims the row without holding a lock while ffmpeg runs. */
const claimNext = async (ctx: Context): Promise<MediaRow | undefined> => {
  const now = ctx.clock.now();
  const next = ctx.db
    .select({ id: mediaItems.id })
    .from(mediaItems)
    .where(and(lte(mediaItems.finishAfter, now), isNull(mediaItems.deletedAt)))
    .orderBy(mediaItems.finishAfter)
    .limit(1)
    .for("no key update", { skipLocked: true });
  const [row] = await ctx.db
    .update(mediaItems)
    .set({ finishAfter: addMs(now, RETRY_MS), finishAttempts: sql`finish_attempts + 1` })
    .where(eq(mediaItems.id, sql`(${next})`))
    .returning();
  return row;
};

const fetchClip = async (ctx: Context, item: MediaRow, path: string): Promise<Clip> => {
  const format = item.files["video.webm"] ? "webm" : "mp4";
  const stored = await ctx.storage.read(keyOf(item.id, `video.${format}`));
  if (!stored || !item.colour) throw new Error("The video is missing from the store");
  await pipeline(stored, createWriteStream(path));
  return { path, format, colour: item.colour };
};

const finish = (ctx: Context, item: MediaRow): Promise<void> =>
  withScratchFolder(ctx, async (folder) => {
    const clip = await fetchClip(ctx, item, join(folder, "clip"));
    if (item.placeholder === null) {
      const path = join(folder, "poster.png");
      await ctx.ffmpeg.grabFrame(clip, path);
      await storePoster(ctx, item.id, path);
    }
    if (item.needsRendition) {
      const path = join(folder, "h264.mp4");
      await ctx.ffmpeg.transcode(clip, path);
      const files = { "h264.mp4": { path, byteSize: (await stat(path)).size } };
      const facts = { videoFile: "h264.mp4", needsRendition: false } as const;
      if (!(await storeFiles(ctx, item.id, files, facts))) throw new Error("It was not stored");
    }
  });

/** Gives videos the poster and the H.264 rendition that they lack. Without ffmpeg they wait. */
export const finishVideos = async (ctx: Context): Promise<void> => {
  while (await ctx.ffmpeg.isAvailable()) {
    const item = await claimNext(ctx);
    if (!item) return;
    try {
      if (item.placeholder === null || item.needsRendition) await finish(ctx, item);
    } catch (error) {
      ctx.log.warn({ err: error, mediaId: item.id }, "a video could not be converted");
      if (item.finishAttempts < MAX_ATTEMPTS) continue;
    }
    await ctx.db.update(mediaItems).set({ finishAfter: null }).where(eq(mediaItems.id, item.id));
  }
};
