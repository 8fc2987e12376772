import type { ReactElement } from "react";
import { View } from "react-native";
import { type Glyph, Icon } from "@/shared/ui/icon/Icon";
import { Tap } from "@/shared/ui/tap/Tap";
import { Text } from "@/shared/ui/text/Text";
import { BORDER, RADIUS, SPACE } from "@/theme/scales";
import { themed } from "@/theme/themed";

type TagProps = {
  label: string;
  icon?: Glyph;
  isSelected?: boolean;
  onPress?: () => void;
  role?: "button" | "link" | "checkbox" | "radio";
};

export const Tag = ({
  label,
  icon,
  isSelected = false,
  onPress,
  role = "button",
}: TagProps): ReactElement => {
  const styles = useStyles();
  const tone = isSelected ? "accent" : "soft";
  const face = (
    <View style={[styles.tag, onPress && styles.pressable, isSelected && styles.selected]}>
      <Text variant="mono" tone={tone} numberOfLines={1}>
        {label}
      </Text>
      {icon && <Icon icon={icon} size="xs" tone={tone} />}
    </View>
  );
  if (!onPress) return face;
  const isChoice = role === "checkbox" || role === "radio";
  return (
    <Tap role={role} aria-checked={isChoice ? isSelected : undefined} onPress={onPress}>
      {face}
    </Tap>
  );
};

const useStyles = themed((colors) => ({
  tag: {
    maxWidth: "100%",
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: SPACE.xs,
    paddingHorizontal: SPACE.sm,
    paddingVertical: 2,
    borderWidth: BORDER,
    borderColor: colors.rule,
    borderRadius: RADIUS.sm,
  },
  pressable: { paddingHorizontal: SPACE.md, paddingVertical: SPACE.sm },
  selected: { backgroundColor: colors.accentTint, borderColor: colors.accent },
}));
