import type { ReactElement, ReactNode } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { COLUMN_WIDTH, SPACE } from "@/theme/scales";

/** Margins for a card on a phone. With several columns, the list spaces its own cells. */
export const GridCell = ({ children }: { children: ReactNode }): ReactElement => (
  <View style={useWindowDimensions().width < 2 * COLUMN_WIDTH ? styles.alone : styles.fill}>
    {children}
  </View>
);

const styles = StyleSheet.create({
  alone: { paddingHorizontal: SPACE.lg, paddingBottom: SPACE.md },
  fill: { flexGrow: 1 },
});
