import type { ReactElement } from "react";
import { type Glyph, Icon } from "@/shared/ui/icon/Icon";
import { Tap } from "@/shared/ui/tap/Tap";
import { Text } from "@/shared/ui/text/Text";
import { BORDER, RADIUS, SPACE } from "@/theme/scales";
import { themed } from "@/theme/themed";

type AddTileProps = {
  icon: Glyph;
  label: string;
  isLarge?: boolean;
  isLabelHidden?: boolean;
  onPress: () => void;
};

/** An empty slot: a dashed square as wide as its parent. */
export const AddTile = ({
  icon,
  label,
  isLarge,
  isLabelHidden,
  onPress,
}: AddTileProps): ReactElement => (
  <Tap label={label} style={useStyles().slot} onPress={() => onPress()}>
    <Icon icon={icon} size={isLarge ? "xl" : "md"} tone={isLarge ? "accent" : "soft"} />
    {!isLabelHidden && (
      <Text
        variant={isLarge ? "heading" : "label"}
        tone={isLarge ? "text" : "soft"}
        align="center"
        numberOfLines={2}
      >
        {label}
      </Text>
    )}
  </Tap>
);

const useStyles = themed((colors) => ({
  slot: {
    aspectRatio: 1,
    alignItems: "center",
    gap: SPACE.sm,
    borderWidth: BORDER,
    borderStyle: "dashed",
    borderColor: colors.muted,
    borderRadius: RADIUS.sm,
    backgroundColor: colors.card,
  },
}));
