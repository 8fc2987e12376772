import type { ReactElement } from "react";
import type { ViewProps } from "react-native";
import { StyleSheet, View } from "react-native";
import { SPACE, type SpaceName } from "@/theme/scales";
import { namesIn, styleTable } from "@/theme/style-table";

const GAPS = styleTable(namesIn(SPACE), (name) => ({ gap: SPACE[name] }));
const PADDINGS = styleTable(namesIn(SPACE), (name) => ({ padding: SPACE[name] }));
const ALIGNS = styleTable(
  ["flex-start", "center", "flex-end", "stretch", "baseline"],
  (alignItems) => ({ alignItems }),
);
const JUSTIFIES = styleTable(["center", "flex-end", "space-between"], (justifyContent) => ({
  justifyContent,
}));

export type ColumnProps = ViewProps & {
  gap?: SpaceName;
  padding?: SpaceName;
  align?: keyof typeof ALIGNS;
  justify?: keyof typeof JUSTIFIES;
  /** Takes the room that its siblings leave. */
  isFill?: boolean;
};

export const Column = ({
  gap,
  padding,
  align,
  justify,
  isFill,
  style,
  ...rest
}: ColumnProps): ReactElement => (
  <View
    {...rest}
    style={[
      gap && GAPS[gap],
      padding && PADDINGS[padding],
      align && ALIGNS[align],
      justify && JUSTIFIES[justify],
      isFill && styles.fill,
      style,
    ]}
  />
);

const styles = StyleSheet.create({ fill: { flex: 1 } });
