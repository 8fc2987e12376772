import { readFileSync } from "node:fs";
import { crc32 } from "node:zlib";
import {
  ALL_FORMATS,
  BufferSource,
  BufferTarget,
  EncodedAudioPacketSource,
  EncodedPacketSink,
  EncodedVideoPacketSource,
  Input,
  MovOutputFormat,
  Mp4OutputFormat,
  Output,
} from "mediabunny";
import sharp from "sharp";

export const RED = [200, 60, 40];
export const BLUE = [40, 60, 200];
export const WHITE = [255, 255, 255];
export const LOCATION = "+48.8500+002.3500/";
export const CAMERA = "Acme Snapper";

export const seedFile = (name: string) =>
  readFileSync(new URL(`../media/files/${name}`, import.meta.url));

/** A blue field with a red top-left quarter, so that any turn or flip shows. */
export const quarters = (width = 96, height = 64) => {
  const pixels = Buffer.alloc(width * height * 3);
  for (let index = 0; index < width * height; index++) {
    const isRed = index % width < width / 2 && index / width < height / 2;
    pixels.set(isRed ? RED : BLUE, index * 3);
  }
  return sharp(pixels, { raw: { width, height, channels: 3 } });
};

/** The colours at the centres of the quarters, in reading order. */
export const quarterColours = async (picture: Buffer) => {
  const { data, info } = await sharp(picture).raw().toBuffer({ resolveWithObject: true });
  const at = (x: number, y: number) => {
    const start =
      (Math.floor(y * info.height) * info.width + Math.floor(x * info.width)) * info.channels;
    return [...data.subarray(start, start + 3)];
  };
  return [at(0.25, 0.25), at(0.75, 0.25), at(0.25, 0.75), at(0.75, 0.75)];
};

/** A tiny PNG whose header claims the given size. */
export const pngClaiming = async (width: number, height: number) => {
  const png = await quarters().png().toBuffer();
  png.writeUInt32BE(width, 16);
  png.writeUInt32BE(height, 20);
  png.writeUInt32BE(crc32(png.subarray(12, 29)), 29);
  return png;
};

export const openVideo = (bytes: Buffer) =>
  new Input({ source: new BufferSource(bytes), formats: ALL_FORMATS });

/** An H.264 filler unit, which decoders skip. */
const filler = (length: number) => {
  const unit = Buffer.alloc(length, 0xff);
  unit.writeUInt32BE(length - 4);
  unit[4] = 12;
  unit[length - 1] = 0x80;
  return unit;
};

type ClipOptions = {
  seed?: string;
  seconds?: number;
  framesPerSecond?: number;
  rotation?: 0 | 90 | 180 | 270;
  hasPicture?: boolean;
  hasSound?: boolean;
  container?: "mp4" | "mov";
  isIndexFirst?: boolean;
  /** Added to each frame, to make a large file. */
  fillerBytes?: number;
};

/** A clip as a phone writes it: the index last, with a location and the camera's name. */
export const clip = async ({
  seed = "h264-aac.mp4",
  seconds = 2,
  framesPerSecond = 2,
  rotation = 0,
  hasPicture = true,
  hasSound = true,
  container = "mp4",
  isIndexFirst = false,
  fillerBytes = 0,
}: ClipOptions = {}) => {
  const picture = await openVideo(seedFile(seed)).getPrimaryVideoTrack();
  const sound = await openVideo(seedFile("h264-aac.mp4")).getPrimaryAudioTrack();
  const frame = picture && (await new EncodedPacketSink(picture).getFirstPacket());
  const tone = sound && (await new EncodedPacketSink(sound).getPacket(0.5));
  if (!picture || !sound || !frame || !tone) throw new Error(`${seed} lacks a track`);

  const Format = container === "mov" ? MovOutputFormat : Mp4OutputFormat;
  const target = new BufferTarget();
  const output = new Output({
    format: new Format({ fastStart: isIndexFirst && "in-memory" }),
    target,
  });
  const frames = new EncodedVideoPacketSource((await picture.getCodec()) ?? "avc");
  const tones = new EncodedAudioPacketSource("aac");
  if (hasPicture) output.addVideoTrack(frames, { rotation, name: CAMERA });
  if (hasSound) output.addAudioTrack(tones);
  output.setMetadataTags({ comment: CAMERA, raw: { "©xyz": LOCATION } });
  await output.start();

  const data = fillerBytes ? Buffer.concat([frame.data, filler(fillerBytes)]) : frame.data;
  const pictureSetup = { decoderConfig: (await picture.getDecoderConfig()) ?? undefined };
  for (let index = 0; hasPicture && index < seconds * framesPerSecond; index++) {
    const timing = { timestamp: index / framesPerSecond, duration: 1 / framesPerSecond };
    await frames.add(frame.clone({ data, ...timing }), pictureSetup);
  }
  const soundSetup = { decoderConfig: (await sound.getDecoderConfig()) ?? undefined };
  for (let index = 0; hasSound && (index + 1) * tone.duration <= seconds; index++) {
    await tones.add(tone.clone({ timestamp: index * tone.duration }), soundSetup);
  }
  await output.finalize();
  return Buffer.from(target.buffer ?? new ArrayBuffer(0));
};

/** A one-minute clip of exactly this many bytes, nearly all of them picture data. */
export const clipOfSize = async (byteSize: number) => {
  const FRAMES = 60 * 30;
  const body = await clip({
    seconds: 60,
    framesPerSecond: 30,
    fillerBytes: Math.floor(byteSize / FRAMES) - 200,
  });
  const spare = Buffer.alloc(byteSize - body.length);
  spare.writeUInt32BE(spare.length);
  spare.write("free", 4);
  return Buffer.concat([body, spare]);
};
