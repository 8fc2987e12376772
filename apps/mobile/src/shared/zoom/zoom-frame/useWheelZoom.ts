import type { RefObject } from "react";
import type { View } from "react-native";
import type { ResumableZoomRefType } from "react-native-zoom-toolkit";

/** Phones have no wheel; only the web twin has work to do. */
export const useWheelZoom = (
  _frame: RefObject<View | null>,
  _zoom: RefObject<ResumableZoomRefType | null>,
): void => {};
