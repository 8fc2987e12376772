import { StyleSheet } from "react-native";
import { useScheme } from "./appearance";
import { COLORS, type Colors } from "./colors";

/** Builds a sheet once for each theme, and returns the hook that picks the current one. */
export const themed = <Sheet extends StyleSheet.NamedStyles<Sheet>>(
  build: (colors: Colors) => Sheet,
): (() => Sheet) => {
  const sheets = {
    dark: StyleSheet.create(build(COLORS.dark)),
    light: StyleSheet.create(build(COLORS.light)),
  };
  // biome-ignore lint/correctness/noComponentHookFactories: it is called once, at the foot of a file
  const useSheet = (): Sheet => sheets[useScheme()];
  return useSheet;
};
