import { type SQL, sql } from "drizzle-orm";
import type { Context } from "#shared/context";
import type { Viewer } from "#shared/viewer";
import { keyOf } from "./files";
import { queryGranting } from "./signatures";
import type { FileName, MediaRow } from "./tables";
import type { MediaView, UploadView } from "./views";

export type MediaFacts = Pick<
  MediaRow,
  | "id"
  | "kind"
  | "uploadState"
  | "width"
  | "height"
  | "durationSec"
  | "caption"
  | "placeholder"
  | "videoFile"
>;

/** `MediaFacts` of the `media_items` row in scope, for loading media inside another query. */
export const MEDIA_FACTS_JSON: SQL = sql`(select row_to_json(item) from (select media_items.id, media_items.kind,
  media_items.upload_state as "uploadState", media_items.width, media_items.height,
  media_items.duration_sec as "durationSec", media_items.caption, media_items.placeholder,
  media_items.video_file as "videoFile") item)`;

export const mediaFactsOf = (mediaId: SQL): SQL<MediaFacts | null> =>
  sql`(select ${MEDIA_FACTS_JSON} from media_items where media_items.id = ${mediaId})`;

const addressOf = (mediaId: string, file: FileName): string => `/media/${keyOf(mediaId, file)}`;

export const avatarUrlOf = (mediaId: string | null): string | null =>
  mediaId && addressOf(mediaId, "thumb.webp");

/** `audience` is "public" for what anyone may read, and otherwise the viewer to sign for. */
export const presentMedia = (
  ctx: Context,
  item: MediaFacts,
  audience: Pick<Viewer, "id"> | "public",
): MediaView => {
  const query =
    audience === "public"
      ? ""
      : queryGranting(ctx, { purpose: "read", mediaId: item.id }, audience.id);
  const urlOf = (file: FileName): string => addressOf(item.id, file) + query;
  const large = urlOf("large.webp");
  return {
    id: item.id,
    kind: item.kind,
    uploadState: item.uploadState,
    width: item.width,
    height: item.height,
    durationSec: item.durationSec,
    caption: item.caption,
    url: item.videoFile ? urlOf(item.videoFile) : large,
    pictures:
      item.placeholder === null
        ? null
        : {
            thumb: urlOf("thumb.webp"),
            card: urlOf("card.webp"),
            large,
            placeholder: item.placeholder,
          },
  };
};

export const presentOwnMedia = (ctx: Context, item: MediaRow): MediaView =>
  presentMedia(ctx, item, { id: item.ownerId });

export const presentUpload = (
  ctx: Context,
  { id, ownerId, uploadState }: MediaRow,
): UploadView => ({
  id,
  uploadUrl: `/media/${id}/bytes${queryGranting(ctx, { purpose: "upload", mediaId: id }, ownerId)}`,
  uploadState,
});
