import type { Size } from "@dfc/rules/drawing/size";

export const PHOTO_LONG_SIDE = 2560;
export const VIDEO_LONG_SIDE = 1920;
export const JPEG_QUALITY = 0.85;
export const VIDEO_BITS_PER_SECOND = 6_000_000;

/** The size that fits within `longSide`, or undefined if this one does already. */
export const reducedSize = ({ width, height }: Size, longSide: number): Size | undefined => {
  const scale = longSide / Math.max(width, height);
  if (scale >= 1) return undefined;
  const reduce = (side: number): number => Math.max(1, Math.round(side * scale));
  return { width: reduce(width), height: reduce(height) };
};
