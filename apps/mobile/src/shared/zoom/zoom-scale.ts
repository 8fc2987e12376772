import { createContext } from "react";
import type { SharedValue } from "react-native-reanimated";

/** How far the enclosing `ZoomFrame` is zoomed in. Undefined outside one. */
export const ZoomScaleContext = createContext<SharedValue<number> | undefined>(undefined);
