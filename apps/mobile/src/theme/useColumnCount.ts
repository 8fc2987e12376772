import { useWindowDimensions } from "react-native";
import { COLUMN_WIDTH, CONTENT_WIDTH } from "./scales";

/** How many cards a grid puts side by side. */
export const useColumnCount = (): number => {
  const width = Math.min(useWindowDimensions().width, CONTENT_WIDTH.wide);
  return Math.max(1, Math.floor(width / COLUMN_WIDTH));
};
