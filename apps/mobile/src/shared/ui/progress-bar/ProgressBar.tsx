import type { ReactElement } from "react";
import { View } from "react-native";
import { useColors } from "@/theme/appearance";
import type { Tone } from "@/theme/colors";
import { RADIUS, SPACE } from "@/theme/scales";
import { themed } from "@/theme/themed";

type ProgressBarProps = { label: string /** From 0 to 1. */; value: number; tone?: Tone };

export const ProgressBar = ({
  label,
  value,
  tone = "accentFill",
}: ProgressBarProps): ReactElement => {
  const styles = useStyles();
  const backgroundColor = useColors()[tone];
  const percent = Math.round(Math.min(1, Math.max(0, value)) * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <View style={{ width: `${percent}%`, height: SPACE.xs, backgroundColor }} />
    </View>
  );
};

const useStyles = themed((colors) => ({
  track: { backgroundColor: colors.rule, borderRadius: RADIUS.sm, overflow: "hidden" },
}));
