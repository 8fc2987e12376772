import { useWindowDimensions } from "react-native";
import { COLUMN_WIDTH } from "@/theme/scales";

/** Whether the grid puts cards side by side. */
export const useHasColumns = (): boolean => useWindowDimensions().width >= 2 * COLUMN_WIDTH;
