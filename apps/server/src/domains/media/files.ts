import { mkdir, mkdtemp, rm } from "node:fs/promises";
import { join } from "node:path";
import { and, eq, isNull, type SQL, sql } from "drizzle-orm";
import type { Photo } from "#lib/media/photo";
import { byteSizeOf, type Content, throwOutage } from "#lib/storage/storage";
import type { Context } from "#shared/context";
import { mediaFolders } from "#shared/settings";
import { type FileName, type MediaRow, mediaItems } from "./tables";

const CONTENT_TYPES: Record<FileName, string> = {
  "thumb.webp": "image/webp",
  "card.webp": "image/webp",
  "large.webp": "image/webp",
  "video.mp4": "video/mp4",
  "video.webm": "video/webm",
  "h264.mp4": "video/mp4",
};

export type Files = Partial<Record<FileName, Content>>;

export const contentTypeOf = (name: FileName): string => CONTENT_TYPES[name];

export const keyOf = (mediaId: string, name: string): string => `${mediaId}-${name}`;

export const pictureFiles = ({ sizes }: Photo): Files => ({
  "thumb.webp": sizes.thumb,
  "card.webp": sizes.card,
  "large.webp": sizes.large,
});

const isDiskFull = (error: NodeJS.ErrnoException): boolean =>
  error.code === "ENOSPC" || error.code === "EDQUOT";

/** Lends `work` a folder, and leaves nothing of it behind. */
export const withScratchFolder = async <Result>(
  ctx: Context,
  work: (folder: string) => Promise<Result>,
): Promise<Result> => {
  const { scratch } = mediaFolders(ctx.settings);
  await mkdir(scratch, { recursive: true }).catch(throwOutage);
  const folder = await mkdtemp(join(scratch, "work-")).catch(throwOutage);
  try {
    return await work(folder);
  } catch (error) {
    throw isDiskFull(error as NodeJS.ErrnoException) ? throwOutage(error) : error;
  } finally {
    await rm(folder, { recursive: true, force: true });
  }
};

/**
 * Adds files to an item, and then the facts that make them show. Resolves to nothing if the item is
 * gone, no longer meets `condition`, or already has other files of these names.
 *
 * The sizes are recorded first. So a crash leaves no file that a purge would miss, and of two
 * racing writers the second goes on only if it brings the same files.
 */
export const storeFiles = async (
  ctx: Context,
  id: string,
  files: Files,
  facts: Partial<MediaRow>,
  condition?: SQL,
): Promise<MediaRow | undefined> => {
  const entries = Object.entries(files) as Array<[FileName, Content]>;
  const names = entries.map(([name]) => name);
  const sizes = JSON.stringify(
    Object.fromEntries(entries.map(([name, content]) => [name, byteSizeOf(content)])),
  );
  const isWanted = and(eq(mediaItems.id, id), isNull(mediaItems.deletedAt), condition);
  const isFree = sql`(files @> ${sizes}::jsonb or not files ?| ${sql.param(names)}::text[])`;

  const [claimed] = await ctx.db
    .update(mediaItems)
    .set({ files: sql`files || ${sizes}::jsonb` })
    .where(and(isWanted, isFree))
    .returning({ id: mediaItems.id });
  if (!claimed) return undefined;

  await Promise.all(
    entries.map(([name, content]) =>
      ctx.storage.write(keyOf(id, name), content, contentTypeOf(name)),
    ),
  );

  const [row] = await ctx.db.update(mediaItems).set(facts).where(isWanted).returning();
  const wasPurged = !row && (await ctx.db.$count(mediaItems, eq(mediaItems.id, id))) === 0;
  if (wasPurged) await ctx.storage.remove(names.map((name) => keyOf(id, name)));
  return row;
};
