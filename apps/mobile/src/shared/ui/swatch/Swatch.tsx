import type { ReactElement } from "react";
import { View } from "react-native";
import { RADIUS } from "@/theme/scales";
import { themed } from "@/theme/themed";

type SwatchProps = { color: string; size?: number };

export const Swatch = ({ color, size = 20 }: SwatchProps): ReactElement => (
  <View style={[useStyles().chip, { width: size, height: size, backgroundColor: color }]} />
);

const useStyles = themed((colors) => ({
  chip: { borderWidth: 1, borderColor: colors.muted, borderRadius: RADIUS.sm },
}));
