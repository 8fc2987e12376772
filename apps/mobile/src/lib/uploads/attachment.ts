import type { Media } from "@dfc/client/types";
import * as z from "zod";
import { newId } from "@/lib/new-id";

export const attachmentSchema = z.object({
  /** Also its id on the server, so that sending it twice makes one item. */
  id: z.string(),
  kind: z.enum(["photo", "video"]),
  /** Relative, because iOS moves the app's folder in an update. Null if only the server has it. */
  path: z.string().nullable(),
  caption: z.string(),
});

/** What a form holds for one photo or video. Its progress is in `useUploads`. */
export type Attachment = z.output<typeof attachmentSchema>;

/** A file fresh from the library or the camera, somewhere that the system may empty. */
export type Source = {
  uri: string;
  kind: Attachment["kind"];
  mimeType?: string;
  byteSize?: number;
  seconds?: number;
};

export type PickRules = { limit: number; isPhotosOnly?: boolean };

const MAY_BE_TRANSPARENT = /png|webp|gif|avif/;

// The server reads the bytes, but iOS opens a video only under a video's name.
const extensionOf = ({ kind, mimeType = "" }: Source): string => {
  if (kind === "video") return "mp4";
  return MAY_BE_TRANSPARENT.test(mimeType) ? "png" : "jpg";
};

export const newAttachment = (source: Source, folder: string): Attachment => {
  const id = newId();
  const path = `${folder}/${id}/media.${extensionOf(source)}`;
  return { id, kind: source.kind, path, caption: "" };
};

export const attachmentOf = ({ id, kind, caption }: Media): Attachment => ({
  id,
  kind,
  path: null,
  caption,
});

export const folderOf = (path: string): string => path.slice(0, path.lastIndexOf("/"));

export const posterPathOf = (path: string): string => `${folderOf(path)}/poster.jpg`;

/** A JPEG would turn a floor plan's transparent ground black. */
export const needsTransparency = (path: string): boolean => path.endsWith(".png");
