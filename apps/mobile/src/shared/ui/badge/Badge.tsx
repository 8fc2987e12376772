import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { type Glyph, Icon } from "@/shared/ui/icon/Icon";
import { Row } from "@/shared/ui/row/Row";
import { Text } from "@/shared/ui/text/Text";
import { useColors } from "@/theme/appearance";
import type { Tone } from "@/theme/colors";
import { RADIUS, SPACE } from "@/theme/scales";

type BadgeProps = {
  label: string;
  tone?: Tone;
  icon?: Glyph;
  /** `solid` is orange and `overlay` reads on a photo; both ignore `tone`. */
  variant?: "outlined" | "solid" | "overlay";
};

export const Badge = ({
  label,
  tone = "soft",
  icon,
  variant = "outlined",
}: BadgeProps): ReactElement => {
  const colors = useColors();
  const ink = ({ outlined: tone, solid: "onAccent", overlay: "onScrim" } as const)[variant];
  const ground = { outlined: undefined, solid: colors.accentFill, overlay: colors.scrim }[variant];
  const borderColor = ground ? "transparent" : colors[tone];
  return (
    <Row gap="xs" style={[styles.badge, { backgroundColor: ground, borderColor }]}>
      {icon && <Icon icon={icon} size="xs" tone={ink} />}
      <Text variant="label" tone={ink} numberOfLines={1}>
        {label}
      </Text>
    </Row>
  );
};

const styles = StyleSheet.create({
  badge: {
    maxWidth: "100%",
    paddingHorizontal: SPACE.xs + 2,
    paddingVertical: 1,
    borderWidth: 1,
    borderRadius: RADIUS.sm,
  },
});
