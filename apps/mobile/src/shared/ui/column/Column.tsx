import type { ReactElement } from "react";
import { View, type ViewProps, type ViewStyle } from "react-native";
import { SPACE, type SpaceName } from "@/theme/scales";

export type ColumnProps = ViewProps & {
  gap?: SpaceName;
  padding?: SpaceName;
  align?: ViewStyle["alignItems"];
  justify?: ViewStyle["justifyContent"];
  /** Takes the room that its siblings leave. */
  isFill?: boolean;
};

export const Column = ({
  gap = "none",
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
      { alignItems: align, justifyContent: justify },
      // On the web even a zero here would beat a `rowGap` or `columnGap` in `style`.
      gap !== "none" && { gap: SPACE[gap] },
      padding && { padding: SPACE[padding] },
      isFill && { flex: 1 },
      style,
    ]}
  />
);
