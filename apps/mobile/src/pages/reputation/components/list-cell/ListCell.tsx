import type { ReactElement, ReactNode } from "react";
import { StyleSheet } from "react-native";
import { Column } from "@/shared/ui/column/Column";
import { SPACE } from "@/theme/scales";

export const ListCell = ({ children }: { children: ReactNode }): ReactElement => (
  <Column gap="md" style={styles.cell}>
    {children}
  </Column>
);

const styles = StyleSheet.create({ cell: { paddingHorizontal: SPACE.lg, paddingTop: SPACE.md } });
