import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { Text } from "@/shared/ui/text/Text";

/** "+25" or "−10". */
export const PointsChange = ({ points }: { points: number }): ReactElement => {
  const [sign, tone] = points < 0 ? (["−", "danger"] as const) : (["+", "success"] as const);
  return (
    <Text variant="strong" tone={points === 0 ? "muted" : tone} style={styles.figure}>
      {points === 0 ? "0" : `${sign}${Math.abs(points)}`}
    </Text>
  );
};

const styles = StyleSheet.create({ figure: { flexShrink: 0, fontVariant: ["tabular-nums"] } });
