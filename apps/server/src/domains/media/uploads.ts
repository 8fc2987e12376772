import { randomUUID } from "node:crypto";
import { createReadStream } from "node:fs";
import { stat } from "node:fs/promises";
import { join } from "node:path";
import { Readable } from "node:stream";
import { and, eq, isNull, ne, type SQL } from "drizzle-orm";
import { digestOf } from "#lib/digest";
import { MediaFault } from "#lib/media/fault";
import { processPhoto } from "#lib/media/photo";
import { sniff, type VideoFormat } from "#lib/media/sniff";
import { processVideo } from "#lib/media/video";
import type { Context } from "#shared/context";
import { found, Refusal } from "#shared/refusal";
import { type Files, pictureFiles, storeFiles, withScratchFolder } from "./files";
import { asOneOfFewUploads, checkQuota } from "./quota";
import { checkByteSize, type Incoming, receive } from "./receive";
import { type MediaRow, mediaItems } from "./tables";
import type { UploadInput } from "./views";

type Prepared = { files: Files; facts: Partial<MediaRow> };

const IS_UNFINISHED = ne(mediaItems.uploadState, "ready");

const isOwn = (ownerId: string, id: string): SQL | undefined =>
  and(eq(mediaItems.id, id), eq(mediaItems.ownerId, ownerId), isNull(mediaItems.deletedAt));

export const getOwnMedia = async (ctx: Context, ownerId: string, id: string): Promise<MediaRow> =>
  found(await ctx.db.select().from(mediaItems).where(isOwn(ownerId, id)));

/** Until its bytes are in, an item may be announced again with another kind or size. */
export const announceUpload = async (
  ctx: Context,
  ownerId: string,
  { id = randomUUID(), kind, byteSize }: UploadInput,
): Promise<MediaRow> => {
  if (byteSize === 0) throw new MediaFault("media_empty");
  checkByteSize(kind, byteSize);
  await checkQuota(ctx, { id, ownerId, byteSize });

  const inputDigest = digestOf(`${kind} ${byteSize}`);
  const announced = { kind, byteSize, inputDigest, uploadState: "pending" } as const;
  const [created] = await ctx.db
    .insert(mediaItems)
    .values({ ...announced, id, ownerId, createdAt: ctx.clock.now() })
    .onConflictDoUpdate({
      target: mediaItems.id,
      set: announced,
      setWhere: and(isOwn(ownerId, id), IS_UNFINISHED),
    })
    .returning();
  if (created) return created;

  const [earlier] = await ctx.db.select().from(mediaItems).where(isOwn(ownerId, id));
  if (earlier?.inputDigest !== inputDigest) throw new Refusal("id_taken", "id");
  return earlier;
};

const preparePhoto = async (path: string): Promise<Prepared> => {
  const photo = await processPhoto(path);
  const { width, height, thumbhash: placeholder } = photo;
  return { files: pictureFiles(photo), facts: { width, height, placeholder } };
};

const prepareVideo = async (
  ctx: Context,
  sourcePath: string,
  sourceFormat: VideoFormat,
): Promise<Prepared> => {
  const path = `${sourcePath}.clean`;
  const video = await processVideo({ sourcePath, sourceFormat, targetPath: path });
  const videoFile = `video.${video.format}` as const;
  return {
    files: { [videoFile]: { path, byteSize: (await stat(path)).size } },
    facts: {
      width: video.width,
      height: video.height,
      durationSec: Math.max(1, Math.round(video.seconds)),
      videoFile,
      colour: video.colour,
      needsRendition: !video.isUniversal,
      finishAfter: ctx.clock.now(),
    },
  };
};

const ingest = (ctx: Context, item: MediaRow, body: Incoming): Promise<MediaRow | undefined> =>
  withScratchFolder(ctx, async (folder) => {
    const path = join(folder, "upload");
    const byteSize = await receive(body, item.kind, path);
    const sniffed = await sniff(path);
    checkByteSize(sniffed.kind, byteSize);
    await checkQuota(ctx, { ...item, byteSize });

    const { files, facts } =
      sniffed.kind === "photo"
        ? await preparePhoto(path)
        : await prepareVideo(ctx, path, sniffed.format);
    const ready = { ...facts, kind: sniffed.kind, byteSize, uploadState: "ready" } as const;
    return storeFiles(ctx, item.id, files, ready, IS_UNFINISHED);
  });

/** Safe to repeat: a finished item is returned as it is, and any other is tried afresh. */
export const uploadBytes = async (
  ctx: Context,
  ownerId: string,
  id: string,
  body: Incoming,
): Promise<MediaRow> => {
  const item = await getOwnMedia(ctx, ownerId, id);
  if (item.uploadState === "ready") return item;

  try {
    const stored = await asOneOfFewUploads(ownerId, () => ingest(ctx, item, body));
    const latest = stored ?? (await getOwnMedia(ctx, ownerId, id));
    if (latest.uploadState !== "ready") throw new Refusal("id_taken");
    return latest;
  } catch (error) {
    if (error instanceof MediaFault) {
      await ctx.db
        .update(mediaItems)
        .set({ uploadState: "failed" })
        .where(and(eq(mediaItems.id, id), IS_UNFINISHED));
    }
    throw error;
  }
};

/** Gives a video the picture at `path` as its poster, unless it has one by now. */
export const storePoster = async (ctx: Context, id: string, path: string): Promise<void> => {
  const poster = await processPhoto(path);
  const facts = { placeholder: poster.thumbhash };
  await storeFiles(ctx, id, pictureFiles(poster), facts, isNull(mediaItems.placeholder));
};

export const uploadPoster = async (
  ctx: Context,
  ownerId: string,
  id: string,
  body: Incoming,
): Promise<MediaRow> => {
  const item = await getOwnMedia(ctx, ownerId, id);
  if (item.uploadState !== "ready") throw new Refusal("media_not_ready");
  if (item.placeholder !== null) return item;

  await asOneOfFewUploads(ownerId, () =>
    withScratchFolder(ctx, async (folder) => {
      const path = join(folder, "poster");
      await receive(body, "photo", path);
      if ((await sniff(path)).kind !== "photo") throw new Refusal("media_not_photo");
      await storePoster(ctx, id, path);
    }),
  );
  return getOwnMedia(ctx, ownerId, id);
};

/** A whole upload from inside the server, of a buffer or of the file at a path. */
export const addMedia = async (
  ctx: Context,
  ownerId: string,
  source: Buffer | string,
): Promise<MediaRow> => {
  const isPath = typeof source === "string";
  const byteSize = isPath ? (await stat(source)).size : source.length;
  // The bytes decide the kind, so this only picks the larger limit until they are read.
  const { id } = await announceUpload(ctx, ownerId, { kind: "video", byteSize });
  const stream = isPath ? createReadStream(source) : Readable.from(source);
  return uploadBytes(ctx, ownerId, id, { stream });
};
