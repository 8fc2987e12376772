import type { ReactElement } from "react";
import { Column, type ColumnProps } from "@/shared/ui/column/Column";
import { BORDER, RADIUS } from "@/theme/scales";
import { themed } from "@/theme/themed";

type PanelProps = ColumnProps & { variant?: "card" | "inset" | "accent" };

export const Panel = ({ variant = "card", style, ...rest }: PanelProps): ReactElement => {
  const styles = useStyles();
  return <Column gap="md" padding="lg" {...rest} style={[styles.panel, styles[variant], style]} />;
};

const useStyles = themed((colors) => ({
  panel: { borderWidth: BORDER, borderRadius: RADIUS.lg },
  card: { backgroundColor: colors.card, borderColor: colors.softRule },
  inset: { backgroundColor: colors.inset, borderColor: colors.inset },
  accent: { backgroundColor: colors.card, borderColor: colors.accentFill },
}));
