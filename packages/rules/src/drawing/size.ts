export type Size = { width: number; height: number };

/** The largest size with the picture's shape that fits in the frame. */
export const fitInside = (picture: Size, frame: Size): Size => {
  const scale = Math.min(frame.width / picture.width, frame.height / picture.height);
  return { width: picture.width * scale, height: picture.height * scale };
};
