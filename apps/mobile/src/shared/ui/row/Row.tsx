import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { Column, type ColumnProps } from "@/shared/ui/column/Column";

type RowProps = ColumnProps & { canWrap?: boolean };

export const Row = ({ align = "center", canWrap, style, ...rest }: RowProps): ReactElement => (
  <Column {...rest} align={align} style={[styles.row, canWrap && styles.wrapping, style]} />
);

const styles = StyleSheet.create({ row: { flexDirection: "row" }, wrapping: { flexWrap: "wrap" } });
