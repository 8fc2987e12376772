import type { BottomSheetBackgroundProps } from "@gorhom/bottom-sheet";
import type { ReactElement } from "react";
import { View } from "react-native";
import { RADIUS } from "@/theme/scales";
import { themed } from "@/theme/themed";

/** The library's own background calls itself a slider, in English. */
export const SheetBackground = ({ style }: BottomSheetBackgroundProps): ReactElement => (
  <View style={[style, useStyles().ground]} />
);

const useStyles = themed((colors) => ({
  ground: {
    backgroundColor: colors.card,
    borderTopLeftRadius: RADIUS.lg,
    borderTopRightRadius: RADIUS.lg,
    pointerEvents: "none",
  },
}));
