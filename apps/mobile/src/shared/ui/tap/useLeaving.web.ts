import { useState } from "react";
import type { GestureResponderEvent } from "react-native";
import { afterPaint } from "@/lib/after-paint";
import type { Leaving } from "./useLeaving";

/** A browser draws nothing while the next screen is built, so the press is shown first. */
export const useLeaving = (onPress: Leaving["leave"]): Leaving => {
  const [isLeaving, setIsLeaving] = useState(false);
  const leave = (event: GestureResponderEvent): void => {
    if (isLeaving) return;
    setIsLeaving(true);
    afterPaint(() => {
      setIsLeaving(false);
      onPress?.(event);
    });
  };
  return { isLeaving, leave };
};
