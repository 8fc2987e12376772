import { type RefObject, useEffect } from "react";
import type { View } from "react-native";
import type { ResumableZoomRefType } from "react-native-zoom-toolkit";
import { clampBetween } from "../geometry";

/** Scrolling this far doubles the zoom. A trackpad's pinch comes as a slow wheel with Ctrl held. */
const DOUBLING = { wheel: 300, pinch: 70 } as const;

/** Zooms with the wheel, keeping the spot under the pointer where it is. */
export const useWheelZoom = (
  frame: RefObject<View | null>,
  zoom: RefObject<ResumableZoomRefType | null>,
): void => {
  useEffect(() => {
    const element = frame.current as unknown as HTMLElement;
    const turn = (event: WheelEvent): void => {
      if (!zoom.current) return;
      event.preventDefault();
      const before = zoom.current.getState();
      const doublings = -event.deltaY / DOUBLING[event.ctrlKey ? "pinch" : "wheel"];
      const scale = clampBetween(before.scale * 2 ** doublings, 1, before.maxScale);
      const growth = scale / before.scale;
      const box = element.getBoundingClientRect();
      const x = event.clientX - box.left - box.width / 2;
      const y = event.clientY - box.top - box.height / 2;
      const translateX = x - (x - before.translateX) * growth;
      const translateY = y - (y - before.translateY) * growth;
      zoom.current.setTransformState({ scale, translateX, translateY }, false);
    };
    element.addEventListener("wheel", turn, { passive: false });
    return () => element.removeEventListener("wheel", turn);
  }, [frame, zoom]);
};
