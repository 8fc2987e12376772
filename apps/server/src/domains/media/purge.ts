import { readdir, rm, stat } from "node:fs/promises";
import { join } from "node:path";
import { addMs, DAY_MS, HOUR_MS } from "@dfc/rules/time";
import { and, inArray, isNull, lte, not, type SQL, sql } from "drizzle-orm";
import { feedbackImages } from "#domains/requests/tables";
import type { Context } from "#shared/context";
import { mediaFolders } from "#shared/settings";
import { keyOf } from "./files";
import { mediaItems } from "./tables";

const UNATTACHED_LIFE_MS = 7 * DAY_MS;
const DELETED_LIFE_MS = 30 * DAY_MS;
const SCRATCH_LIFE_MS = 6 * HOUR_MS;
const BATCH_SIZE = 50;

const IS_IN_A_DELIVERY = sql`exists (
  select from feedback_images image
  join feedback_requests request on request.id = image.request_id
  join users requester on requester.id = request.requester_id
  where image.media_id = media_items.id and requester.deleted_at is null)`;

/** Their own uploads, and what designers uploaded for them. */
const belongsTo = (people: SQL): SQL => sql`media_items.id in (
  select id from media_items where owner_id in (${people})
  union all select image.media_id from feedback_images image
  join feedback_requests request on request.id = image.request_id
  where request.requester_id in (${people}))`;

/** Rows are closed first and deleted last, so a failure in between leaves them due, and unusable. */
const purge = async (ctx: Context, isDue: SQL | undefined): Promise<void> => {
  for (;;) {
    const batch = ctx.db
      .select({ id: mediaItems.id })
      .from(mediaItems)
      .where(and(isDue, not(IS_IN_A_DELIVERY)))
      .limit(BATCH_SIZE)
      .for("update", { skipLocked: true });
    const closed = await ctx.db
      .update(mediaItems)
      .set({ uploadState: "failed", deletedAt: new Date(0) })
      .where(inArray(mediaItems.id, batch))
      .returning({ id: mediaItems.id, files: mediaItems.files });
    if (closed.length === 0) return;

    await ctx.storage.remove(
      closed.flatMap(({ id, files }) => Object.keys(files).map((name) => keyOf(id, name))),
    );
    const ids = closed.map(({ id }) => id);
    await ctx.db.delete(feedbackImages).where(inArray(feedbackImages.mediaId, ids));
    await ctx.db.delete(mediaItems).where(inArray(mediaItems.id, ids));
  }
};

export const purgeMedia = async (ctx: Context): Promise<void> => {
  const ago = (ms: number): Date => addMs(ctx.clock.now(), -ms);
  await purge(
    ctx,
    and(isNull(mediaItems.parentId), lte(mediaItems.createdAt, ago(UNATTACHED_LIFE_MS))),
  );
  await purge(ctx, lte(mediaItems.deletedAt, ago(DELETED_LIFE_MS)));
  await purge(ctx, belongsTo(sql`select id from users where deleted_at is not null`));
};

/**
 * Removes a deleted account's files now, but for those in deliveries that others paid for. Call it
 * once the deletion has committed. If the store is down, the hourly purge finishes the work.
 */
export const eraseMediaOf = (ctx: Context, userId: string): Promise<void> =>
  purge(ctx, belongsTo(sql`${userId}::uuid`)).catch((error) =>
    ctx.log.warn({ err: error }, "a deleted account's files are left for the next purge"),
  );

/** Removes what a killed process left half done. File times are real, so the real clock is used. */
export const clearScratch = async (ctx: Context): Promise<void> => {
  const { scratch } = mediaFolders(ctx.settings);
  for (const name of await readdir(scratch).catch(() => [])) {
    const path = join(scratch, name);
    const isStale = await stat(path).then(
      ({ mtimeMs }) => Date.now() - mtimeMs > SCRATCH_LIFE_MS,
      () => false,
    );
    if (isStale) await rm(path, { recursive: true, force: true });
  }
};
