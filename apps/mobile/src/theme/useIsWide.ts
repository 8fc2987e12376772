import { useWindowDimensions } from "react-native";
import { WIDE_FROM } from "./scales";

export const useIsWide = (): boolean => useWindowDimensions().width >= WIDE_FROM;
