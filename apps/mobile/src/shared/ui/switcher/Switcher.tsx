import type { ReactElement } from "react";
import { View } from "react-native";
import { haptic } from "@/shared/hooks/haptics";
import type { Choice } from "@/shared/ui/choice-tags/ChoiceTags";
import { Tap } from "@/shared/ui/tap/Tap";
import { Text } from "@/shared/ui/text/Text";
import { RADIUS, SPACE } from "@/theme/scales";
import { useIsSnug } from "@/theme/text-room";
import { themed } from "@/theme/themed";

type SwitcherProps<Value extends string> = {
  label: string;
  options: readonly Choice<Value>[];
  value: Value;
  onChange: (value: Value) => void;
  /** `tab` switches what the screen shows; `radio` sets a value in a form. */
  role?: "tab" | "radio";
};

export const Switcher = <Value extends string>({
  label,
  options,
  value,
  onChange,
  role = "tab",
}: SwitcherProps<Value>): ReactElement => {
  const styles = useStyles();
  // Equal cells would break a long word, so there each takes what its label needs, and they wrap.
  const fit = useIsSnug() ? styles.fitted : styles.equal;
  return (
    <View role={role === "tab" ? "tablist" : "radiogroup"} aria-label={label} style={styles.track}>
      {options.map((option) => {
        const isActive = option.value === value;
        return (
          <Tap
            key={option.value}
            role={role}
            aria-selected={role === "tab" ? isActive : undefined}
            aria-checked={role === "radio" ? isActive : undefined}
            style={[styles.cell, fit, isActive && styles.active]}
            onPress={() => {
              haptic("select");
              onChange(option.value);
            }}
          >
            <Text
              variant="strong"
              tone={isActive ? "onAccent" : "soft"}
              align="center"
              style={styles.label}
            >
              {option.label}
            </Text>
          </Tap>
        );
      })}
    </View>
  );
};

const useStyles = themed((colors) => ({
  track: {
    flexDirection: "row",
    flexWrap: "wrap",
    backgroundColor: colors.inset,
    borderRadius: RADIUS.sm,
  },
  equal: { flex: 1 },
  fitted: { flexGrow: 1, flexShrink: 1 },
  cell: { paddingHorizontal: SPACE.xs, borderRadius: RADIUS.sm },
  active: { backgroundColor: colors.accentFill },
  label: { fontSize: 14, lineHeight: 18 },
}));
