import { StyleSheet, type ViewStyle } from "react-native";

type Options = readonly { media: unknown; swatch: string | null }[];

export const hasFaces = (options: Options): boolean =>
  options.some(({ media, swatch }) => media || swatch);

/** In a row that wraps: options with faces sit side by side, and the rest take a line each. */
export const optionCell = (options: Options): ViewStyle => {
  if (!hasFaces(options)) return styles.line;
  return options.length === 3 ? styles.third : styles.half;
};

const styles = StyleSheet.create({
  line: { width: "100%" },
  half: { flexGrow: 1, flexBasis: "40%" },
  third: { flexGrow: 1, flexBasis: "30%" },
});
