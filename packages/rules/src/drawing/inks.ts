/** Saved with each annotation and drawn on a photo, so they are the same in both themes. */
export const INKS = {
  orange: "#ff5b1f",
  yellow: "#ffd23f",
  green: "#3ddc84",
  blue: "#4cb5ff",
  white: "#ffffff",
  black: "#17171a",
} as const;

export const inkOf = ({ color }: { color?: string }): string => color ?? INKS.orange;

const LUMA_WEIGHTS = [0.2126, 0.7152, 0.0722] as const;
const GAMMA = 2.2;
/** The luminance at which black and white contrast equally. */
const MIDDLE_LUMINANCE = 0.19;

/** Black or white, whichever stands out against a `#rrggbb` colour. */
export const inkAgainst = (color: string): string => {
  const luminance = LUMA_WEIGHTS.reduce((sum, weight, channel) => {
    const level = Number.parseInt(color.slice(1 + channel * 2, 3 + channel * 2), 16) / 255;
    return sum + weight * level ** GAMMA;
  }, 0);
  return luminance > MIDDLE_LUMINANCE ? INKS.black : INKS.white;
};
