import { fitInside, type Size } from "@dfc/rules/drawing/size";
import type { Point } from "@dfc/rules/inputs/annotation";
import { HOUR_MS } from "@dfc/rules/time";
import { type ReactElement, type ReactNode, type RefObject, useRef, useState } from "react";
import { Platform, StyleSheet, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import { useSharedValue } from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";
import {
  type CommonZoomState,
  ResumableZoom,
  type ResumableZoomRefType,
  type SwipeDirection,
} from "react-native-zoom-toolkit";
import { clampBetween } from "../geometry";
import { ZoomScaleContext } from "../zoom-scale";
import { useWheelZoom } from "./useWheelZoom";

const MAX_ZOOM = 4;
const TAP_SLOP = 10;

type ZoomFrameProps = {
  /** The picture's own size. Only its shape matters. */
  picture: Size;
  /** Laid out in a box that is exactly the picture, so overlays zoom and move with it. */
  children: ReactNode | ((size: Size) => ReactNode);
  /** A tap on the picture, from 0 to 1. It takes the place of double-tap zoom. */
  onPoint?: (point: Point) => void;
  onSwipe?: (direction: SwipeDirection) => void;
  /** Leaves taps and one-finger drags to the parent, which reads and moves the zoom through this. */
  controls?: RefObject<ResumableZoomRefType | null>;
};

/** Fills its parent. Pinch, double tap and the wheel zoom the picture, and a drag moves it. */
export const ZoomFrame = ({
  picture,
  children,
  onPoint,
  onSwipe,
  controls,
}: ZoomFrameProps): ReactElement => {
  const frame = useRef<View>(null);
  const ownControls = useRef<ResumableZoomRefType>(null);
  const zoom = controls ?? ownControls;
  const scale = useSharedValue(1);
  const [room, setRoom] = useState<Size>({ width: 0, height: 0 });
  const size = fitInside(picture, room);
  useWheelZoom(frame, zoom);

  const noteScale = (state: CommonZoomState<number>): void => {
    "worklet";
    scale.set(state.scale);
  };
  // The library calls this one on the UI thread, unlike its taps.
  const passSwipe = (direction: SwipeDirection): void => {
    "worklet";
    if (onSwipe) scheduleOnRN(onSwipe, direction);
  };
  const pointing = Gesture.Tap()
    .withTestId("point")
    .enabled(Boolean(onPoint))
    .maxDistance(TAP_SLOP)
    .runOnJS(true)
    .onStart(({ x, y }) => {
      // Phones report a tap in the picture's own units, and the web in the screen's.
      const units = Platform.OS === "web" ? scale.get() : 1;
      const share = (at: number, side: number): number => clampBetween(at / units / side, 0, 1);
      onPoint?.({ x: share(x, size.width), y: share(y, size.height) });
    });

  return (
    <View
      ref={frame}
      testID="zoom-frame"
      style={styles.frame}
      onLayout={({ nativeEvent }) => setRoom(nativeEvent.layout)}
    >
      <ResumableZoom
        ref={zoom}
        extendGestures
        maxScale={MAX_ZOOM}
        tapsEnabled={!onPoint && !controls}
        panEnabled={!controls}
        // The library's long press can't be turned off, and would swallow a drag that starts slowly.
        longPressDuration={HOUR_MS}
        onSwipe={onSwipe && passSwipe}
        onUpdate={noteScale}
      >
        <GestureDetector gesture={pointing}>
          <View collapsable={false} testID="zoom-picture" style={size}>
            <ZoomScaleContext value={scale}>
              {typeof children === "function" ? children(size) : children}
            </ZoomScaleContext>
          </View>
        </GestureDetector>
      </ResumableZoom>
    </View>
  );
};

const styles = StyleSheet.create({ frame: { flex: 1, overflow: "hidden" } });
