import { useState } from "react";
import type { GestureResponderEvent } from "react-native";
import type { Leaving } from "./useLeaving";

/** A browser draws nothing while the next screen is built, so the press is shown first. */
export const useLeaving = (onPress: Leaving["leave"]): Leaving => {
  const [isLeaving, setIsLeaving] = useState(false);
  const leave = (event: GestureResponderEvent): void => {
    if (isLeaving) return;
    setIsLeaving(true);
    // A timer set during a frame fires once that frame is drawn.
    requestAnimationFrame(() =>
      setTimeout(() => {
        setIsLeaving(false);
        onPress?.(event);
      }),
    );
  };
  return { isLeaving, leave };
};
