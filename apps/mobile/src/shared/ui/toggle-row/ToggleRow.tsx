import type { ReactElement } from "react";
import { View } from "react-native";
import { haptic } from "@/shared/hooks/haptics";
import { OptionRow, type OptionRowProps } from "@/shared/ui/option-row/OptionRow";
import { BORDER, RADIUS } from "@/theme/scales";
import { themed } from "@/theme/themed";

type ToggleRowProps = Pick<OptionRowProps, "label" | "hint" | "icon" | "isDisabled"> & {
  value: boolean;
  onChange: (value: boolean) => void;
};

/** The whole row is the switch, so the target is large and its label is read with it. */
export const ToggleRow = ({ value, onChange, ...row }: ToggleRowProps): ReactElement => {
  const styles = useStyles();
  const toggle = (): void => {
    haptic("select");
    onChange(!value);
  };
  return (
    <OptionRow {...row} role="switch" aria-checked={value} onPress={toggle}>
      <View style={[styles.track, value && styles.trackOn]}>
        <View style={[styles.knob, value && styles.knobOn]} />
      </View>
    </OptionRow>
  );
};

const KNOB = 20;

const useStyles = themed((colors) => ({
  track: {
    width: 50,
    padding: 3,
    borderWidth: BORDER,
    borderColor: colors.muted,
    borderRadius: RADIUS.round,
  },
  trackOn: { backgroundColor: colors.accentFill, borderColor: colors.accentFill },
  knob: { width: KNOB, height: KNOB, borderRadius: RADIUS.round, backgroundColor: colors.muted },
  knobOn: { alignSelf: "flex-end", backgroundColor: colors.onAccent },
}));
