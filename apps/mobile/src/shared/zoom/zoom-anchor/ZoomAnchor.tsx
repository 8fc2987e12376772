import type { Point } from "@dfc/rules/inputs/annotation";
import { type ReactElement, type ReactNode, use } from "react";
import { StyleSheet } from "react-native";
import Animated, { useAnimatedStyle } from "react-native-reanimated";
import { TOUCH_TARGET } from "@/theme/scales";
import { ZoomScaleContext } from "../zoom-scale";

type ZoomAnchorProps = { at: Point; children: ReactNode };

/** Centres a marker on a spot of its parent, from 0 to 1. Zooming moves it but never enlarges it. */
export const ZoomAnchor = ({ at, children }: ZoomAnchorProps): ReactElement => {
  const scale = use(ZoomScaleContext);
  const steady = useAnimatedStyle(() => ({ transform: [{ scale: 1 / (scale?.get() ?? 1) }] }));
  return (
    <Animated.View
      style={[styles.anchor, { left: `${at.x * 100}%`, top: `${at.y * 100}%` }, steady]}
    >
      {children}
    </Animated.View>
  );
};

const styles = StyleSheet.create({
  anchor: {
    position: "absolute",
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    marginLeft: -TOUCH_TARGET / 2,
    marginTop: -TOUCH_TARGET / 2,
    alignItems: "center",
    justifyContent: "center",
  },
});
