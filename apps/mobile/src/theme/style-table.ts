import type { TextStyle } from "react-native";
import { StyleSheet } from "react-native";

/** A style for each name. On the web these become classes, which draw much faster than inline styles. */
export const styleTable = <Name extends string, const Style extends TextStyle>(
  names: readonly Name[],
  styleOf: (name: Name) => Style,
): Record<Name, Style> =>
  StyleSheet.create(Object.fromEntries(names.map((name) => [name, styleOf(name)]))) as Record<
    Name,
    Style
  >;

export const namesIn = <Name extends string>(scale: Record<Name, unknown>): Name[] =>
  Object.keys(scale) as Name[];
