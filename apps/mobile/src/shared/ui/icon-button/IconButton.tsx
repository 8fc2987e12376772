import type { ReactElement } from "react";
import { type Glyph, Icon } from "@/shared/ui/icon/Icon";
import { Tap, type TapProps } from "@/shared/ui/tap/Tap";
import type { Tone } from "@/theme/colors";
import { RADIUS } from "@/theme/scales";
import { themed } from "@/theme/themed";

const INKS = { bare: "text", inset: "text", primary: "onAccent", overlay: "onScrim" } as const;

type IconButtonProps = Omit<TapProps, "children"> & {
  icon: Glyph;
  label: string;
  /** `overlay` stays readable on a photo. */
  variant?: keyof typeof INKS;
  tone?: Tone;
  isFilled?: boolean;
};

export const IconButton = ({
  icon,
  variant = "bare",
  tone,
  isFilled,
  style,
  ...rest
}: IconButtonProps): ReactElement => {
  const styles = useStyles();
  return (
    <Tap {...rest} style={[styles.base, styles[variant], style]}>
      <Icon icon={icon} tone={tone ?? INKS[variant]} isFilled={isFilled} />
    </Tap>
  );
};

const useStyles = themed((colors) => ({
  base: { alignItems: "center", borderRadius: RADIUS.sm },
  bare: {},
  inset: { backgroundColor: colors.inset },
  primary: { backgroundColor: colors.accentFill },
  overlay: { backgroundColor: colors.scrim, borderRadius: RADIUS.round },
}));
