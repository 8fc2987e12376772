import { uuid } from "@dfc/rules/inputs/fields";
import * as z from "zod";
import { MEDIA_KINDS, UPLOAD_STATES } from "./tables";

export const mediaView = z
  .object({
    id: z.string(),
    kind: z.enum(MEDIA_KINDS),
    uploadState: z.enum(UPLOAD_STATES),
    /** As displayed, after any rotation. */
    width: z.int(),
    height: z.int(),
    durationSec: z.int().nullable(),
    caption: z.string(),
    /** The largest picture, or the video. */
    url: z.string(),
    /** A photo's sizes or a video's poster. Null for a video that has no poster. */
    pictures: z
      .object({ thumb: z.string(), card: z.string(), large: z.string(), placeholder: z.string() })
      .nullable(),
  })
  .meta({ id: "Media" });
export type MediaView = z.output<typeof mediaView>;

export const uploadInput = z.object({
  id: uuid.optional(),
  kind: z.enum(MEDIA_KINDS),
  /** Lets a file that is too large be refused before it is sent. */
  byteSize: z.int().min(0),
});
export type UploadInput = z.output<typeof uploadInput>;

export const uploadView = z
  .object({ id: z.string(), uploadUrl: z.string(), uploadState: z.enum(UPLOAD_STATES) })
  .meta({ id: "Upload" });
export type UploadView = z.output<typeof uploadView>;
