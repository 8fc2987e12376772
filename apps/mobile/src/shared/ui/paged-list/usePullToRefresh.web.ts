import { type RefObject, useEffect } from "react";
import type { View } from "react-native";

const PULL_DISTANCE = 80;

const isScrolled = (element: Element | null, frame: Element): boolean =>
  element !== null &&
  element !== frame &&
  (element.scrollTop > 0 || isScrolled(element.parentElement, frame));

/** `RefreshControl` does nothing on the web, so a downward drag from the top is read here. */
export const usePullToRefresh = (frame: RefObject<View | null>, onRefresh: () => void): void => {
  useEffect(() => {
    const element = frame.current as unknown as HTMLElement;
    let startY: number | undefined;
    const start = ({ target, touches }: TouchEvent): void => {
      startY = isScrolled(target as Element, element) ? undefined : touches[0]?.clientY;
    };
    const end = ({ changedTouches }: TouchEvent): void => {
      const endY = changedTouches[0]?.clientY ?? 0;
      if (startY !== undefined && endY - startY > PULL_DISTANCE) onRefresh();
    };
    element.addEventListener("touchstart", start, { passive: true });
    element.addEventListener("touchend", end);
    return () => {
      element.removeEventListener("touchstart", start);
      element.removeEventListener("touchend", end);
    };
  }, [frame, onRefresh]);
};
