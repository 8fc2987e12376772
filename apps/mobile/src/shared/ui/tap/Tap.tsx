import type { ReactElement, ReactNode } from "react";
import {
  Pressable,
  type PressableProps,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from "react-native";
import { OPACITY, TOUCH_TARGET } from "@/theme/scales";

export type TapProps = Omit<PressableProps, "style" | "children" | "disabled"> & {
  /** What a screen reader says, when the text inside doesn't say it. */
  label?: string;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
};

/** The base of everything that can be pressed: a role, a thumb-sized target, a pressed state. */
export const Tap = ({
  role = "button",
  label,
  isDisabled,
  style,
  ...rest
}: TapProps): ReactElement => (
  <Pressable
    role={role}
    aria-label={label}
    disabled={isDisabled}
    {...rest}
    style={({ pressed }) => [
      styles.target,
      isDisabled && styles.disabled,
      style,
      pressed && styles.pressed,
    ]}
  />
);

const styles = StyleSheet.create({
  target: { minHeight: TOUCH_TARGET, minWidth: TOUCH_TARGET, justifyContent: "center" },
  disabled: { opacity: OPACITY.disabled },
  pressed: { opacity: OPACITY.pressed },
});
