import { execFile } from "node:child_process";
import { promisify } from "node:util";
import { MINUTE_MS } from "@dfc/rules/time";
import type { VideoFormat } from "./sniff";
import type { VideoColour } from "./video.worker";

/** A video that this server has already cleaned. */
export type Clip = { path: string; format: VideoFormat; colour: VideoColour };

export type Ffmpeg = {
  /** Whether it is installed and has not been stopped. */
  isAvailable: () => Promise<boolean>;
  /** Writes an upright H.264/AAC copy of at most 1080p, in standard range. */
  transcode: (clip: Clip, targetPath: string) => Promise<void>;
  /** Writes the first frame as an upright PNG. */
  grabFrame: (clip: Clip, targetPath: string) => Promise<void>;
  /** Ends whatever is running, for shutdown. */
  stop: () => void;
};

const TIME_LIMIT_MS = 15 * MINUTE_MS;
const THREADS = ["-threads", "2"];
const LONG_SIDE = 1920;
/** 8K. A small file can claim frames far larger, which would exhaust the memory. */
const MAX_PIXELS = String(8192 * 4352);

// `sar` is applied so that pixels end up square, and H.264 needs even sides.
const SHRINK = `min(1,${LONG_SIDE}/max(iw*sar,ih))`;
const FIT = `scale=w='max(2,trunc(iw*sar*${SHRINK}/2)*2)':h='max(2,trunc(ih*${SHRINK}/2)*2)'`;
// HDR's reference white is 203 nits. Mobius leaves colours below its knee as they were.
const TONE_MAP = [
  "zscale=t=linear:npl=203",
  "format=gbrpf32le",
  "zscale=p=bt709",
  "tonemap=mobius:param=0.5:desat=0:peak=4.9",
  "zscale=t=bt709:m=bt709:r=tv",
];

const toBt709 = ({ format, colour }: Clip): string => {
  // Browsers tag a VP8 recording's colour in the container alone, and ffmpeg's decoder drops that.
  const isTagged = format === "webm" && colour.isBt709;
  const source = `:in_color_matrix=bt709:in_range=${colour.isFullRange ? "pc" : "tv"}`;
  return `${FIT}:out_color_matrix=bt709:out_range=tv${isTagged ? source : ""}`;
};

const filtersFor = (clip: Clip, pixelFormat: string): string => {
  const steps = clip.colour.isHdr
    ? [`${FIT}:out_color_matrix=bt2020`, ...TONE_MAP]
    : [toBt709(clip)];
  return [...steps, "setsar=1", `format=${pixelFormat}`].join(",");
};

const H264_AAC = [
  ...["-map", "0:a:0?", "-c:a", "aac", "-b:a", "128k", "-ac", "2"],
  ...["-c:v", "libx264", "-preset", "veryfast", "-crf", "23", "-maxrate", "8M", "-bufsize", "16M"],
  ...["-colorspace", "bt709", "-color_primaries", "bt709", "-color_trc", "bt709"],
  // A browser's recording has no steady frame rate, and would be padded out to 1,000 a second.
  ...["-vsync", "vfr", "-movflags", "+faststart", "-f", "mp4"],
];
const ONE_PNG = ["-frames:v", "1", "-c:v", "png", "-f", "image2"];

export const createFfmpeg = (command: string): Ffmpeg => {
  const shutdown = new AbortController();
  let isInstalled: Promise<boolean> | undefined;
  const run = async (args: string[]): Promise<void> => {
    await promisify(execFile)(command, ["-nostdin", "-loglevel", "fatal", ...args], {
      signal: shutdown.signal,
      timeout: TIME_LIMIT_MS,
      killSignal: "SIGKILL",
    });
  };

  // The container is named, so that ffmpeg never guesses at one that could point to other files.
  const convert = (clip: Clip, pixelFormat: string, output: string[]): Promise<void> =>
    run([
      ...[...THREADS, "-max_pixels", MAX_PIXELS, "-f", clip.format, "-i", clip.path],
      ...["-map", "0:v:0", "-map_metadata", "-1", "-vf", filtersFor(clip, pixelFormat)],
      ...[...THREADS, "-y", ...output],
    ]);

  return {
    isAvailable: async (): Promise<boolean> => {
      isInstalled ??= run(["-version"]).then(
        () => true,
        () => false,
      );
      return (await isInstalled) && !shutdown.signal.aborted;
    },
    transcode: (clip: Clip, targetPath: string): Promise<void> =>
      convert(clip, "yuv420p", [...H264_AAC, targetPath]),
    grabFrame: (clip: Clip, targetPath: string): Promise<void> =>
      convert(clip, "rgb24", [...ONE_PNG, targetPath]),
    stop: (): void => shutdown.abort(),
  };
};
