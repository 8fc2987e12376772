import { Dimensions, useWindowDimensions } from "react-native";
import { WIDE_FROM } from "./scales";

const TABLET_FROM = 600;

/** Never on a phone: turning it would rebuild the screen, and close the photo that was open. */
export const useIsWide = (): boolean => {
  const { width, height } = Dimensions.get("screen");
  return useWindowDimensions().width >= WIDE_FROM && Math.min(width, height) >= TABLET_FROM;
};
