import { createHmac } from "node:crypto";
import { HOUR_MS } from "@dfc/rules/time";
import { type SQL, sql } from "drizzle-orm";
import type { Context } from "#shared/context";
import type { Viewer } from "#shared/viewer";
import type { MediaRow } from "./tables";
import type { MediaView } from "./views";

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
export const MEDIA_FACTS_JSON: SQL = sql`json_build_object(
  'id', media_items.id, 'kind', media_items.kind, 'uploadState', media_items.upload_state,
  'width', media_items.width, 'height', media_items.height, 'durationSec', media_items.duration_sec,
  'caption', media_items.caption, 'placeholder', media_items.placeholder,
  'videoFile', media_items.video_file)`;

export const mediaFactsOf = (mediaId: SQL): SQL<MediaFacts | null> =>
  sql`(select ${MEDIA_FACTS_JSON} from media_items where media_items.id = ${mediaId})`;

/** An address stays the same for this long, so that it caches, and works for up to twice as long. */
const SIGNATURE_STEP_MS = 12 * HOUR_MS;

export const mediaSignature = (
  ctx: Context,
  mediaId: string,
  viewerId: string,
  expires: number,
): string =>
  createHmac("sha256", ctx.signingKey)
    .update(`${mediaId} ${viewerId} ${expires}`)
    .digest("base64url");

const signedQuery = (ctx: Context, mediaId: string, viewer: Viewer): string => {
  const expires =
    (Math.floor(ctx.clock.now().getTime() / SIGNATURE_STEP_MS) + 2) * SIGNATURE_STEP_MS;
  return `?viewer=${viewer.id}&expires=${expires}&signature=${mediaSignature(ctx, mediaId, viewer.id, expires)}`;
};

const addressOf = (mediaId: string, file: string): string => `/media/${mediaId}-${file}`;

export const avatarUrlOf = (mediaId: string | null): string | null =>
  mediaId && addressOf(mediaId, "thumb.webp");

/** `audience` is "public" for what anyone may read, and otherwise the viewer to sign for. */
export const presentMedia = (
  ctx: Context,
  item: MediaFacts,
  audience: Viewer | "public",
): MediaView => {
  const query = audience === "public" ? "" : signedQuery(ctx, item.id, audience);
  const urlOf = (file: string): string => addressOf(item.id, file) + query;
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
