import type { Annotation } from "@dfc/rules/inputs/annotation";
import { type SQL, sql } from "drizzle-orm";
import { MEDIA_FACTS_JSON, type MediaFacts, presentMedia } from "#domains/media/present";
import type { Context } from "#shared/context";
import type { Viewer } from "#shared/viewer";
import type { AnnotatedImageView } from "./views";

export type ImageFacts = { media: MediaFacts; annotations: Annotation[] };

/** The annotated photos that meet a condition on `image`, in order. Null when there are none. */
export const imageFactsWhere = (condition: SQL): SQL<ImageFacts[] | null> => sql`(
  select json_agg(json_build_object('media', ${MEDIA_FACTS_JSON}, 'annotations', image.annotations)
    order by image.sort_index)
  from feedback_images image join media_items on media_items.id = image.media_id
  where ${condition})`;

/** What a delivery's comment shows: not a photo that the owner has since removed. */
export const pinnedImageFacts = (
  requestId: SQL,
  condition: SQL = sql`true`,
): SQL<ImageFacts[] | null> =>
  imageFactsWhere(
    sql`image.request_id = ${requestId} and media_items.deleted_at is null and ${condition}`,
  );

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
