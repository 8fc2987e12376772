import type { Annotation } from "@dfc/rules/inputs/annotation";
import { type SQL, sql } from "drizzle-orm";
import { MEDIA_FACTS_JSON, type MediaFacts, presentMedia } from "#domains/media/present";
import type { Context } from "#shared/context";
import type { Viewer } from "#shared/viewer";
import type { AnnotatedImageView } from "./views";

export type ImageFacts = { media: MediaFacts; annotations: Annotation[] };

/** A delivery's annotated photos, in order. Null when it has none. */
export const imageFactsOf = (requestId: SQL): SQL<ImageFacts[] | null> => sql`(
  select json_agg(json_build_object('media', ${MEDIA_FACTS_JSON}, 'annotations', image.annotations)
    order by image.sort_index)
  from feedback_images image join media_items on media_items.id = image.media_id
  where image.request_id = ${requestId})`;

/** Always signed, since the right to read them comes from the delivery and not from the photo. */
export const presentImages = (
  ctx: Context,
  viewer: Viewer,
  images: ImageFacts[] | null,
): AnnotatedImageView[] =>
  (images ?? []).map(({ media, annotations }) => ({
    mediaId: media.id,
    media: presentMedia(ctx, media, viewer),
    annotations,
  }));
