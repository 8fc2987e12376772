import type { ReactElement } from "react";
import { type Glyph, Icon } from "@/shared/ui/icon/Icon";
import { Spinner } from "@/shared/ui/spinner/Spinner";
import { Tap, type TapProps } from "@/shared/ui/tap/Tap";
import { Text } from "@/shared/ui/text/Text";
import type { Tone } from "@/theme/colors";
import { BORDER, CONTROL_HEIGHT, RADIUS, SPACE, TOUCH_TARGET } from "@/theme/scales";
import { themed } from "@/theme/themed";

const INKS = {
  primary: "onAccent",
  inset: "text",
  outlined: "text",
  bare: "accent",
  danger: "danger",
} as const satisfies Record<string, Tone>;

export type ButtonProps = Omit<TapProps, "children"> & {
  label: string;
  variant?: keyof typeof INKS;
  icon?: Glyph;
  isBusy?: boolean;
  isCompact?: boolean;
};

export const Button = ({
  label,
  variant = "primary",
  icon,
  isBusy = false,
  isCompact,
  isDisabled,
  style,
  ...rest
}: ButtonProps): ReactElement => {
  const styles = useStyles();
  const tone = INKS[variant];
  return (
    <Tap
      label={label}
      aria-busy={isBusy}
      isDisabled={isDisabled || isBusy}
      {...rest}
      style={[styles.base, styles[variant], isCompact && styles.compact, style]}
    >
      {isBusy ? <Spinner tone={tone} /> : icon && <Icon icon={icon} size="sm" tone={tone} />}
      <Text variant="strong" tone={tone} align="center">
        {label}
      </Text>
    </Tap>
  );
};

const useStyles = themed((colors) => ({
  base: {
    minHeight: CONTROL_HEIGHT,
    flexDirection: "row",
    alignItems: "center",
    gap: SPACE.sm,
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.xs,
    borderWidth: BORDER,
    borderColor: "transparent",
    borderRadius: RADIUS.sm,
  },
  compact: { minHeight: TOUCH_TARGET, paddingHorizontal: SPACE.md },
  primary: { backgroundColor: colors.accentFill },
  inset: { backgroundColor: colors.inset },
  outlined: { borderColor: colors.rule },
  bare: {},
  danger: { borderColor: colors.danger },
}));
