import { createContext } from "react";
import type { EdgeInsets } from "react-native-safe-area-context";

/** For what covers the whole window. A screen's own insets lose their top under the offline banner. */
export const WindowInsetsContext = createContext<EdgeInsets>({
  top: 0,
  right: 0,
  bottom: 0,
  left: 0,
});
