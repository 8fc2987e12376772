import type { LucideIcon } from "lucide-react-native";
import type { ReactElement } from "react";
import { View } from "react-native";
import { useColors } from "@/theme/appearance";
import type { Tone } from "@/theme/colors";
import { ICON_SIZE, ICON_STROKE, type IconSize } from "@/theme/scales";

export type Glyph = LucideIcon;

type IconProps = { icon: Glyph; size?: IconSize; tone?: Tone; isFilled?: boolean };

/** Decoration: the control around it carries the label. */
export const Icon = ({
  icon: Drawing,
  size = "md",
  tone = "text",
  isFilled,
}: IconProps): ReactElement => {
  const color = useColors()[tone];
  return (
    <View aria-hidden>
      <Drawing
        size={ICON_SIZE[size]}
        color={color}
        fill={isFilled ? color : "none"}
        strokeWidth={ICON_STROKE}
      />
    </View>
  );
};
