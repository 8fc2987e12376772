import { MEDIA_LIMITS } from "@dfc/rules/limits";
import { SECOND_MS } from "@dfc/rules/time";
import type * as phone from "./convert";
import { saveFrame } from "./frame";
import { PHOTO_LONG_SIDE, reducedSize } from "./sizes";

const LOAD_LIMIT_MS = 10 * SECOND_MS;

/** Safari may never load a video that is off the page, hence the time limit. */
const nextEvent = (element: HTMLElement, name: string): Promise<unknown> =>
  new Promise((resolve, reject) => {
    element.addEventListener(name, resolve);
    element.addEventListener("error", reject);
    setTimeout(reject, LOAD_LIMIT_MS);
  });

const blobAt = async (uri: string): Promise<Blob> => (await fetch(uri)).blob();

const JPEG_START = "255,216";

export const shrinkPhoto: typeof phone.shrinkPhoto = async (uri) => {
  // Chromium ignores the orientation of a WebP, so a reduced copy would lie on its side for good.
  const blob = await blobAt(uri);
  if (new Uint8Array(await blob.slice(0, 2).arrayBuffer()).join() !== JPEG_START) return undefined;

  // Loading reads only the header, so a pixel bomb goes to the server undecoded, to be refused.
  const image = Object.assign(new Image(), { src: uri });
  await nextEvent(image, "load");
  const size = reducedSize(image, PHOTO_LONG_SIDE);
  if (!size || image.width * image.height > MEDIA_LIMITS.photoPixels) return undefined;

  // Unlike the element, this rejects a cut-off file, which would otherwise be sent half grey.
  const bitmap = await createImageBitmap(blob);
  return saveFrame(bitmap, size).finally(() => bitmap.close());
};

export const inspectVideo: typeof phone.inspectVideo = async (uri) => {
  const video = Object.assign(document.createElement("video"), {
    muted: true,
    playsInline: true,
    preload: "auto",
    src: uri,
  });
  await nextEvent(video, "loadeddata");
  const seek = (seconds: number): Promise<unknown> => {
    video.currentTime = seconds;
    return nextEvent(video, "seeked");
  };
  // A browser's recording states no length until its end has been read.
  if (video.duration === Infinity) await seek(Number.MAX_SAFE_INTEGER);
  await seek(0);
  return {
    posterUri: await saveFrame(video, { width: video.videoWidth, height: video.videoHeight }),
    seconds: video.duration,
    byteSize: (await blobAt(uri)).size,
  };
};

/** A browser sends a video as it is. */
export const shrinkVideo: typeof phone.shrinkVideo = async () => undefined;
