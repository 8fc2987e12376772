import { useWindowDimensions } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { CONTENT_WIDTH } from "@/theme/scales";
import { useIsWide } from "@/theme/useIsWide";

const PICTURES_SHARE = 0.55;

/** The room that the dilemma's pictures have, known before anything is measured. */
export const usePicturesWidth = (): number => {
  const { left, right } = useSafeAreaInsets();
  const width = Math.min(useWindowDimensions().width - left - right, CONTENT_WIDTH.wide);
  return useIsWide() ? Math.round(width * PICTURES_SHARE) : width;
};
