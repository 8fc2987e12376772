import type { Media } from "@dfc/client/types";
import House from "lucide-react-native/icons/house";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Icon } from "@/shared/ui/icon/Icon";
import { Picture } from "@/shared/ui/picture/Picture";
import { RADIUS } from "@/theme/scales";
import { themed } from "@/theme/themed";

const SIDES = { md: 56, lg: 88 } as const;

type CoverSquareProps = { cover: Media | null | undefined; size?: keyof typeof SIDES };

/** A dilemma's cover at the start of a row. */
export const CoverSquare = ({ cover, size = "md" }: CoverSquareProps): ReactElement => (
  <View style={[useStyles().square, { width: SIDES[size], height: SIDES[size] }]}>
    {cover ? (
      <Picture media={cover} size="thumb" style={StyleSheet.absoluteFill} />
    ) : (
      <Icon icon={House} tone="muted" />
    )}
  </View>
);

const useStyles = themed((colors) => ({
  square: {
    alignItems: "center",
    justifyContent: "center",
    overflow: "hidden",
    borderRadius: RADIUS.sm,
    backgroundColor: colors.inset,
  },
}));
