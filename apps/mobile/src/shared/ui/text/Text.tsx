import type { ReactElement } from "react";
import { Text as NativeText, type TextProps as NativeTextProps } from "react-native";
import type { Tone } from "@/theme/colors";
import { type TextVariant, TYPE } from "@/theme/fonts";
import { namesIn, styleTable } from "@/theme/style-table";
import { themed } from "@/theme/themed";

export type TextProps = NativeTextProps & {
  variant?: TextVariant;
  tone?: Tone;
  align?: "left" | "center" | "right";
};

/** Display type is large already; at 200% one word would be wider than a phone. */
const SCALE_LIMITS: Partial<Record<TextVariant, number>> = { poster: 1.1, title: 1.4 };

const VARIANTS = styleTable(namesIn(TYPE), (variant) => ({ ...TYPE[variant], flexShrink: 1 }));
const ALIGNS = styleTable(["left", "center", "right"], (textAlign) => ({ textAlign }));

export const Text = ({
  variant = "body",
  tone = "text",
  align,
  style,
  ...rest
}: TextProps): ReactElement => {
  const tones = useTones();
  return (
    <NativeText
      maxFontSizeMultiplier={SCALE_LIMITS[variant]}
      {...rest}
      style={[VARIANTS[variant], tones[tone], align && ALIGNS[align], style]}
    />
  );
};

const useTones = themed((colors) =>
  styleTable(namesIn(colors), (tone) => ({ color: colors[tone] })),
);
