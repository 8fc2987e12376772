import type { Media } from "@dfc/client/types";
import ChevronsLeftRight from "lucide-react-native/icons/chevrons-left-right";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { Platform, StyleSheet, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import Animated, { useAnimatedStyle, useSharedValue } from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";
import { Badge } from "@/shared/ui/badge/Badge";
import { Icon } from "@/shared/ui/icon/Icon";
import { Picture, type PictureSize } from "@/shared/ui/picture/Picture";
import { Row } from "@/shared/ui/row/Row";
import { clampBetween } from "@/shared/zoom/geometry";
import { RADIUS, SPACE, TOUCH_TARGET } from "@/theme/scales";
import { themed } from "@/theme/themed";

const HALF = 0.5;
const SHAPES = { tallest: 4 / 5, widest: 16 / 9 } as const;
const DRAG_FROM = 6;
const LINE = 2;

/** How far each screen-reader action, or key on the web, moves the divider. */
const MOVES: Record<string, number> = {
  increment: 0.1,
  decrement: -0.1,
  ArrowRight: 0.1,
  ArrowLeft: -0.1,
  End: 1,
  Home: -1,
};
const ACTIONS = [{ name: "increment" }, { name: "decrement" }];

type BeforeAfterProps = { before: Media; after: Media; size?: PictureSize };

/** Two photos in one frame, as wide as its parent. A drag or a tap moves the line between them. */
export const BeforeAfter = ({ before, after, size = "card" }: BeforeAfterProps): ReactElement => {
  const { t } = useTranslation();
  const styles = useStyles();
  const width = useSharedValue(0);
  const split = useSharedValue(HALF);
  const [restingSplit, setRestingSplit] = useState(HALF);
  const percent = Math.round(restingSplit * 100);

  const follow = ({ x }: { x: number }): void => {
    "worklet";
    split.set(clampBetween(x / width.get(), 0, 1));
  };
  const rest = (event: { x: number }): void => {
    "worklet";
    follow(event);
    scheduleOnRN(setRestingSplit, split.get());
  };
  // Only a sideways drag is taken, so the page still scrolls from here.
  const gesture = Gesture.Race(
    Gesture.Pan().activeOffsetX([-DRAG_FROM, DRAG_FROM]).onUpdate(follow).onEnd(rest),
    Gesture.Tap().maxDistance(DRAG_FROM).onStart(rest),
  );
  const move = (name: string): void => {
    const next = clampBetween(restingSplit + (MOVES[name] ?? 0), 0, 1);
    split.set(next);
    setRestingSplit(next);
  };
  const keys = Platform.OS === "web" && { onKeyDown: ({ key }: { key: string }) => move(key) };

  // A window slides one way and the photo in it the other, so a drag lays nothing out.
  const slide = useAnimatedStyle(() => ({
    transform: [{ translateX: `${(split.get() - 1) * 100}%` }],
  }));
  const slideBack = useAnimatedStyle(() => ({
    transform: [{ translateX: `${(1 - split.get()) * 100}%` }],
  }));
  const slideLine = useAnimatedStyle(() => ({
    transform: [{ translateX: `${(split.get() - HALF) * 100}%` }],
  }));
  const aspectRatio = clampBetween(after.width / after.height, SHAPES.tallest, SHAPES.widest);

  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View
        accessible
        // VoiceOver does not know `role="slider"`.
        accessibilityRole="adjustable"
        tabIndex={0}
        aria-label={t("dilemma.beforeAfter.label")}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={percent}
        aria-valuetext={t("dilemma.beforeAfter.value", { before: percent, after: 100 - percent })}
        accessibilityActions={ACTIONS}
        onAccessibilityAction={({ nativeEvent }) => move(nativeEvent.actionName)}
        {...keys}
        onLayout={({ nativeEvent }) => width.set(nativeEvent.layout.width)}
        style={[styles.frame, { aspectRatio }]}
      >
        <View style={styles.layer}>
          <Picture media={after} size={size} style={StyleSheet.absoluteFill} />
          <Row padding="sm" justify="flex-end">
            <Badge variant="overlay" label={t("dilemma.beforeAfter.after")} />
          </Row>
        </View>
        <Animated.View style={[styles.layer, slide]}>
          <Animated.View style={[styles.layer, slideBack]}>
            <Picture media={before} size={size} style={StyleSheet.absoluteFill} />
            <Row padding="sm">
              <Badge variant="overlay" label={t("dilemma.beforeAfter.before")} />
            </Row>
          </Animated.View>
        </Animated.View>
        <Animated.View style={[styles.layer, styles.divider, slideLine]}>
          <View style={styles.line} />
          <View style={styles.handle}>
            <Icon icon={ChevronsLeftRight} tone="onAccent" />
          </View>
          <View style={styles.line} />
        </Animated.View>
      </View>
    </GestureDetector>
  );
};

const useStyles = themed((colors) => ({
  frame: { width: "100%", overflow: "hidden", backgroundColor: colors.inset, cursor: "pointer" },
  layer: { position: "absolute", inset: SPACE.none, overflow: "hidden", pointerEvents: "none" },
  divider: { alignItems: "center" },
  line: { flex: 1, width: LINE, backgroundColor: colors.onScrim },
  handle: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: RADIUS.round,
    backgroundColor: colors.onScrim,
  },
}));
