import type { Annotation } from "@dfc/client/types";
import type { Size } from "@dfc/rules/drawing/size";
import type { Point } from "@dfc/rules/inputs/annotation";
import { type RefObject, useRef, useState } from "react";
import { type ComposedGesture, Gesture } from "react-native-gesture-handler";
import type { CommonZoomState, ResumableZoomRefType } from "react-native-zoom-toolkit";
import { type Drag, type Scene, startDrag, targetAt } from "../drawing/drag";
import { isOnPhoto, ontoPhoto } from "../drawing/shapes";

/** A finger that travels further than this is dragging, and no longer tapping. */
const TAP_SLOP = 6;
const SLOW_TAP_MS = 2000;

export type DrawingHandlers = {
  onSelect: (index: number | undefined) => void;
  onAdd: (annotation: Annotation) => void;
  onChange: (index: number, annotation: Annotation) => void;
};

/** The shape under the finger, which is not in the draft until the finger lifts. */
type Sketch = { index: number | undefined; annotation: Annotation };

type Drawing = {
  gesture: ComposedGesture;
  zoom: RefObject<ResumableZoomRefType | null>;
  sketch: Sketch | undefined;
};

type Zoom = CommonZoomState<number>;
type Touch = { origin: Point; view: Zoom; drag: Drag | undefined };

const shownSize = ({ childSize, scale }: Zoom): Size => ({
  width: childSize.width * scale,
  height: childSize.height * scale,
});

/** From a position in the frame to one on the photo, whose centre is at 0.5. */
const spotAt = ({ x, y }: Point, view: Zoom): Point => {
  const { width, height } = shownSize(view);
  return {
    x: 0.5 + (x - view.containerSize.width / 2 - view.translateX) / width,
    y: 0.5 + (y - view.containerSize.height / 2 - view.translateY) / height,
  };
};

/** One finger draws, selects and moves. Two are left to the zoom. */
export const useDrawing = (
  setting: Omit<Scene, "shown">,
  { onSelect, onAdd, onChange }: DrawingHandlers,
): Drawing => {
  const zoom = useRef<ResumableZoomRefType>(null);
  const touch = useRef<Touch>(undefined);
  const [sketch, setSketch] = useState<Sketch>();
  const sceneIn = (view: Zoom): Scene => ({ ...setting, shown: shownSize(view) });

  const tap = (position: Point): void => {
    const view = zoom.current?.getState();
    if (!view) return;
    const spot = spotAt(position, view);
    const index = targetAt(spot, sceneIn(view));
    if (index === undefined && setting.tool === "pin" && isOnPhoto(spot)) {
      onAdd({ type: "pin", ...ontoPhoto(spot), note: "", color: setting.ink });
    } else onSelect(index);
  };

  const press = ({ x, y }: Point): void => {
    const view = zoom.current?.getState();
    const origin = { x, y };
    touch.current = view && { origin, view, drag: startDrag(spotAt(origin, view), sceneIn(view)) };
  };

  const slide = (position: Point): void => {
    if (!touch.current) return;
    const { origin, view, drag } = touch.current;
    if (drag) {
      const annotation = drag.follow(spotAt(position, view));
      setSketch(annotation && { index: drag.index, annotation });
      return;
    }
    const translateX = view.translateX + position.x - origin.x;
    const translateY = view.translateY + position.y - origin.y;
    zoom.current?.setTransformState({ scale: view.scale, translateX, translateY }, false);
  };

  const lift = (position: Point, isComplete: boolean): void => {
    setSketch(undefined);
    if (!touch.current?.drag || !isComplete) return;
    const { view, drag } = touch.current;
    const annotation = drag.follow(spotAt(position, view));
    if (!annotation) return;
    if (drag.index === undefined) onAdd(annotation);
    else onChange(drag.index, annotation);
  };

  const gesture = Gesture.Race(
    Gesture.Pan()
      .withTestId("draw")
      .runOnJS(true)
      .maxPointers(1)
      .minDistance(TAP_SLOP)
      .onBegin(press)
      .onUpdate(slide)
      .onEnd(lift),
    Gesture.Tap()
      .withTestId("mark")
      .runOnJS(true)
      .maxDistance(TAP_SLOP)
      .maxDuration(SLOW_TAP_MS)
      .onStart(tap),
  );
  return { gesture, zoom, sketch };
};
