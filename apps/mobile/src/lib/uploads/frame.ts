import type { Size } from "@dfc/rules/drawing/size";
import { JPEG_QUALITY } from "./sizes";

/** In a browser: draws a picture, or a video's present frame, and resolves to its address. */
export const saveFrame = async (
  picture: CanvasImageSource,
  { width, height }: Size,
): Promise<string> => {
  const canvas = new OffscreenCanvas(width, height);
  const context = canvas.getContext("2d");
  if (!context) throw new Error("The browser could not make a canvas.");
  context.imageSmoothingQuality = "high";
  context.drawImage(picture, 0, 0, width, height);
  return URL.createObjectURL(
    await canvas.convertToBlob({ type: "image/jpeg", quality: JPEG_QUALITY }),
  );
};
