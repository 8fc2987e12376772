import { SECOND_MS } from "@dfc/rules/time";
import { ImageManipulator, SaveFormat } from "expo-image-manipulator";
import { createVideoPlayer } from "expo-video";
import { getThumbnailAsync } from "expo-video-thumbnails";
import { getVideoMetaData, Video } from "react-native-compressor";
import {
  JPEG_QUALITY,
  PHOTO_LONG_SIDE,
  reducedSize,
  VIDEO_BITS_PER_SECOND,
  VIDEO_LONG_SIDE,
} from "./sizes";

export type VideoFacts = { posterUri: string; seconds: number; byteSize: number };

/** Well above what the compressor makes, so that its output is never compressed again. */
const HEAVY_BYTES_PER_SECOND = (1.5 * VIDEO_BITS_PER_SECOND) / 8;
const LENGTH_TOLERANCE_SECONDS = 1;
const LOAD_LIMIT_MS = 10 * SECOND_MS;

/** A smaller copy of a large photo. Any other is sent as it is, with its own colour profile. */
export const shrinkPhoto = async (
  uri: string,
  isTransparent: boolean,
): Promise<string | undefined> => {
  const context = ImageManipulator.manipulate(uri);
  const whole = await context.renderAsync();
  const size = reducedSize(whole, PHOTO_LONG_SIDE);
  const reduced = size && (await context.resize(size).renderAsync());
  const saved = await reduced?.saveAsync({
    format: isTransparent ? SaveFormat.PNG : SaveFormat.JPEG,
    compress: JPEG_QUALITY,
  });
  // Left to the garbage collector, ten photos' bitmaps would fill a small phone's memory.
  for (const held of [reduced, whole, context]) held?.release();
  return saved?.uri;
};

/** Rejects if the file has no picture. */
export const inspectVideo = async (uri: string): Promise<VideoFacts> => {
  // The poster comes first: on iOS, `getVideoMetaData` never answers for a file with only sound.
  const poster = await getThumbnailAsync(uri, { quality: JPEG_QUALITY });
  const { duration, size } = await getVideoMetaData(uri);
  return { posterUri: poster.uri, seconds: duration, byteSize: size };
};

/** Only the player reads a track's transfer function. A file that it can't open counts as HDR. */
const isStandardRange = (uri: string): Promise<boolean> =>
  new Promise((resolve) => {
    const player = createVideoPlayer(null);
    const answer = (isStandard: boolean): void => {
      clearTimeout(timer);
      listener.remove();
      player.release();
      resolve(isStandard);
    };
    const timer = setTimeout(() => answer(false), LOAD_LIMIT_MS);
    const listener = player.addListener("sourceLoad", ({ availableVideoTracks: [track] }) => {
      if (track) answer(track.videoRange === "sdr");
    });
    player.replaceAsync(uri).catch(() => undefined);
  });

/** A lighter copy of a heavy video, provided that it still has its picture and its length. */
export const shrinkVideo = async (
  uri: string,
  original: VideoFacts,
): Promise<string | undefined> => {
  if (original.byteSize / original.seconds <= HEAVY_BYTES_PER_SECOND) return undefined;
  // The compressor writes 8 bits with no tone mapping, which leaves HDR pale. The server maps it.
  if (!(await isStandardRange(uri))) return undefined;
  const copyUri = await Video.compress(uri, {
    compressionMethod: "manual",
    maxSize: VIDEO_LONG_SIDE,
    bitrate: VIDEO_BITS_PER_SECOND,
  });
  const copy = await inspectVideo(copyUri);
  const isWhole = Math.abs(copy.seconds - original.seconds) <= LENGTH_TOLERANCE_SECONDS;
  return isWhole && copy.byteSize < original.byteSize ? copyUri : undefined;
};
