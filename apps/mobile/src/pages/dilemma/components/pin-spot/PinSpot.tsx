import type { Media } from "@dfc/client/types";
import type { Point } from "@dfc/rules/inputs/annotation";
import type { ReactElement } from "react";
import { View } from "react-native";
import { Picture } from "@/shared/ui/picture/Picture";
import { clampBetween } from "@/shared/zoom/geometry";
import { RADIUS } from "@/theme/scales";
import { themed } from "@/theme/themed";

const SIDE = 64;
const DOT = 12;
/** The photo's short side is this many close-ups long. */
const CLOSENESS = 2.5;

/** A close-up of the spot that a comment is about. */
export const PinSpot = ({ media, at }: { media: Media; at: Point }): ReactElement => {
  const styles = useStyles();
  const scale = (SIDE * CLOSENESS) / Math.min(media.width, media.height);
  const width = media.width * scale;
  const height = media.height * scale;
  const left = clampBetween(SIDE / 2 - at.x * width, SIDE - width, 0);
  const top = clampBetween(SIDE / 2 - at.y * height, SIDE - height, 0);
  return (
    <View style={styles.frame}>
      <Picture media={media} style={{ position: "absolute", width, height, left, top }} />
      <View style={[styles.dot, { left: left + at.x * width, top: top + at.y * height }]} />
    </View>
  );
};

const useStyles = themed((colors) => ({
  frame: {
    width: SIDE,
    height: SIDE,
    overflow: "hidden",
    borderRadius: RADIUS.sm,
    backgroundColor: colors.inset,
  },
  dot: {
    position: "absolute",
    width: DOT,
    height: DOT,
    margin: -DOT / 2,
    borderWidth: 2,
    borderColor: colors.onScrim,
    borderRadius: RADIUS.round,
    backgroundColor: colors.accentFill,
  },
}));
