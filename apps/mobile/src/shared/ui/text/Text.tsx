import type { ReactElement } from "react";
import { Text as NativeText, type TextProps as NativeTextProps } from "react-native";
import { useColors } from "@/theme/appearance";
import type { Tone } from "@/theme/colors";
import { type TextVariant, TYPE } from "@/theme/fonts";

export type TextProps = NativeTextProps & {
  variant?: TextVariant;
  tone?: Tone;
  align?: "left" | "center" | "right";
};

/** Display type is large already; at 200% one word would be wider than a phone. */
const SCALE_LIMITS: Partial<Record<TextVariant, number>> = { poster: 1.1, title: 1.4 };

export const Text = ({
  variant = "body",
  tone = "text",
  align,
  style,
  ...rest
}: TextProps): ReactElement => {
  const colors = useColors();
  return (
    <NativeText
      maxFontSizeMultiplier={SCALE_LIMITS[variant]}
      {...rest}
      style={[TYPE[variant], { color: colors[tone], textAlign: align, flexShrink: 1 }, style]}
    />
  );
};
