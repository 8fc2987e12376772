import { workerData } from "node:worker_threads";
import { MEDIA_LIMITS } from "@dfc/rules/limits";
import {
  type AudioCodec,
  Conversion,
  FilePathSource,
  Input,
  type InputAudioTrack,
  type InputTrack,
  type InputVideoTrack,
  MATROSKA,
  MP4,
  Mp4OutputFormat,
  Output,
  type OutputFormat,
  QTFF,
  type VideoCodec,
  WEBM,
  WebMOutputFormat,
} from "mediabunny";
import { isCutShort } from "./cut-short";
import { MediaFault } from "./fault";
import { reportOutcome } from "./off-thread";
import type { VideoFormat } from "./sniff";
import { writeVideoFile } from "./video-file";

export type VideoTask = { sourcePath: string; sourceFormat: VideoFormat; targetPath: string };
export type VideoColour = { isHdr: boolean; isBt709: boolean; isFullRange: boolean };
export type Video = {
  format: VideoFormat;
  /** As displayed. */
  width: number;
  height: number;
  seconds: number;
  colour: VideoColour;
  /** Whether it is 8-bit H.264 in standard range with AAC or no sound, as every player takes. */
  isUniversal: boolean;
};

/** For reading and for writing. The defaults of 8 and 16 MB raise the peak several times that. */
const BUFFER_BYTES = 1024 * 1024;
const HDR_TRANSFERS = ["pq", "hlg"];
/** Baseline, Main and High; the profiles above them are 10-bit or not 4:2:0. */
const UNIVERSAL_H264 = /^avc[13]\.(42|4d|64)/i;

/** The first sound that can be copied. A clip is refused sooner than silently losing its sound. */
const pickSound = async (input: Input): Promise<InputAudioTrack | null> => {
  const tracks = await input.getAudioTracks();
  for (const track of tracks) if (await track.getCodec()) return track;
  if (tracks.length > 0) throw new MediaFault("video_codec");
  return null;
};

const countPackets = async (track: InputTrack): Promise<number> =>
  (await track.computePacketStats()).packetCount;

const measureSeconds = async (input: Input, tracks: InputTrack[]): Promise<number> =>
  (await input.computeDuration(tracks)) - Math.max(0, await input.getFirstTimestamp(tracks));

const chooseContainer = (picture: VideoCodec, sound: AudioCodec | null): OutputFormat => {
  const webm = new WebMOutputFormat();
  const codecs = webm.getSupportedCodecs();
  const fitsWebm = codecs.includes(picture) && (!sound || codecs.includes(sound));
  // Reserving room for the index puts it first without holding the clip in memory.
  return fitsWebm ? webm : new Mp4OutputFormat({ fastStart: "reserve" });
};

/** Copies one picture and one sound track into a new file, so nothing else comes along. */
const copyTracks = async (input: Input, tracks: InputTrack[], output: Output): Promise<void> => {
  const optionsFor = async (track: InputTrack): Promise<object> =>
    tracks.includes(track) ? { maximumPacketCount: await countPackets(track) } : { discard: true };
  const conversion = await Conversion.init({
    input,
    output,
    video: optionsFor,
    audio: optionsFor,
    tags: {},
    // WebM cannot start before zero, as AAC and Opus do, so all tracks may shift together.
    copy: { mode: "forced", shiftTolerance: Number.POSITIVE_INFINITY },
    showWarnings: false,
  });
  if (conversion.utilizedTracks.length < tracks.length) throw new MediaFault("video_codec");
  // Cameras write their own name on a track.
  for (const track of output.tracks) track.metadata.name = undefined;
  await conversion.execute();
};

const colourOf = async (picture: InputVideoTrack): Promise<VideoColour> => {
  const { transfer, matrix, fullRange } = await picture.getColorSpace();
  return {
    isHdr: HDR_TRANSFERS.includes(transfer ?? ""),
    isBt709: matrix === "bt709",
    isFullRange: fullRange === true,
  };
};

const isUniversal = async (picture: InputVideoTrack, sound: AudioCodec | null): Promise<boolean> =>
  UNIVERSAL_H264.test((await picture.getCodecParameterString()) ?? "") &&
  !(await colourOf(picture)).isHdr &&
  (sound === null || sound === "aac");

const remux = async (input: Input, targetPath: string): Promise<Video> => {
  const picture = await input.getPrimaryVideoTrack();
  if (!picture || (await countPackets(picture)) === 0) {
    const hasSound = (await input.getAudioTracks()).length > 0;
    throw new MediaFault(hasSound ? "video_no_picture" : "media_damaged");
  }
  const pictureCodec = await picture.getCodec();
  if (!pictureCodec) throw new MediaFault("video_codec");

  const sound = await pickSound(input);
  const soundCodec = (await sound?.getCodec()) ?? null;
  const tracks = sound ? [picture, sound] : [picture];
  const seconds = await measureSeconds(input, tracks);
  if (seconds > MEDIA_LIMITS.videoSeconds + MEDIA_LIMITS.videoGraceSeconds) {
    throw new MediaFault("video_too_long");
  }

  const format = chooseContainer(pictureCodec, soundCodec);
  await writeVideoFile(targetPath, BUFFER_BYTES, (target) =>
    copyTracks(input, tracks, new Output({ format, target })),
  );
  return {
    format: format instanceof WebMOutputFormat ? "webm" : "mp4",
    width: await picture.getDisplayWidth(),
    height: await picture.getDisplayHeight(),
    seconds,
    colour: await colourOf(picture),
    isUniversal: await isUniversal(picture, soundCodec),
  };
};

const clean = async ({ sourcePath, sourceFormat, targetPath }: VideoTask): Promise<Video> => {
  if (isCutShort(sourcePath, sourceFormat)) throw new MediaFault("media_damaged");
  const source = new FilePathSource(sourcePath, { maxCacheSize: BUFFER_BYTES });
  const input = new Input({ source, formats: [MP4, QTFF, WEBM, MATROSKA] });
  return remux(input, targetPath).finally(() => input.dispose());
};

await reportOutcome(clean(workerData));
