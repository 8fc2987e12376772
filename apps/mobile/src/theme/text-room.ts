import { PixelRatio, useWindowDimensions, type ViewStyle } from "react-native";

/** Widths at the normal text size. Doubling the text halves the room. */
const SNUG_BELOW = 360;
const CRAMPED_BELOW = 280;

const useTextRoom = (): number => {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale;
};

/** The smallest phones, or any phone with larger text. */
export const useIsSnug = (): boolean => useTextRoom() < SNUG_BELOW;

/** Text so large that one long word can fill a line. */
export const useIsCramped = (): boolean => useTextRoom() < CRAMPED_BELOW;

/** Fills a row that can wrap. The row wraps rather than leave the text less than `width`. */
export const textCell = (width: number): ViewStyle => ({
  flexGrow: 1,
  flexShrink: 1,
  flexBasis: width * PixelRatio.getFontScale(),
});
