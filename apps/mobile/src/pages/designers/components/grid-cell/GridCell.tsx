import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { SPACE } from "@/theme/scales";
import { useColumnCount } from "@/theme/useColumnCount";

/** Margins for a card on a phone. With several columns, the list spaces its own cells. */
export const GridCell = ({ children }: { children: ReactNode }): ReactElement => (
  <View style={useColumnCount() > 1 ? styles.fill : styles.alone}>{children}</View>
);

const styles = StyleSheet.create({
  alone: { paddingHorizontal: SPACE.lg, paddingBottom: SPACE.md },
  fill: { flexGrow: 1 },
});
