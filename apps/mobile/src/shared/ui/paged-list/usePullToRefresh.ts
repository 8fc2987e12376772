import type { RefObject } from "react";
import type { View } from "react-native";

/** Phones pull through the list's own refresh control; only the web twin has work to do. */
export const usePullToRefresh = (
  _frame: RefObject<View | null>,
  _onRefresh: () => void,
): void => {};
