import type { ReactElement, ReactNode } from "react";
import {
  Pressable,
  type PressableProps,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from "react-native";
import { OPACITY, TOUCH_TARGET } from "@/theme/scales";
import { useLeaving } from "./useLeaving";

export type TapProps = Omit<PressableProps, "style" | "children" | "disabled"> & {
  /** What a screen reader says, when the text inside doesn't say it. */
  label?: string;
  isDisabled?: boolean;
  /** It leads to another screen, as a link always does. */
  doesLeave?: boolean;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
};

/** The base of everything that can be pressed: a role, a thumb-sized target, a pressed state. */
export const Tap = ({
  role = "button",
  label,
  isDisabled,
  doesLeave,
  onPress,
  style,
  ...rest
}: TapProps): ReactElement => {
  const { isLeaving, leave } = useLeaving(onPress);
  return (
    <Pressable
      role={role}
      aria-label={label}
      disabled={isDisabled}
      onPress={(doesLeave ?? role === "link") ? leave : onPress}
      {...rest}
      style={({ pressed }) => [
        styles.target,
        isDisabled && styles.disabled,
        style,
        (pressed || isLeaving) && styles.pressed,
      ]}
    />
  );
};

const styles = StyleSheet.create({
  target: { minHeight: TOUCH_TARGET, minWidth: TOUCH_TARGET, justifyContent: "center" },
  disabled: { opacity: OPACITY.disabled },
  pressed: { opacity: OPACITY.pressed },
});
