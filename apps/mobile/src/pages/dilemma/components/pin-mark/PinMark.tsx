import type { Person } from "@dfc/client/types";
import type { ReactElement } from "react";
import { View } from "react-native";
import { Avatar } from "@/shared/ui/avatar/Avatar";
import { RADIUS } from "@/theme/scales";
import { themed } from "@/theme/themed";

type PinMarkProps = { person: Person; isSelected?: boolean };

/** A pin wears its author's face, since a number would change as more comments load. */
export const PinMark = ({ person, isSelected }: PinMarkProps): ReactElement => {
  const styles = useStyles();
  return (
    <View style={[styles.ring, isSelected && styles.selected]}>
      <Avatar person={person} size="sm" />
    </View>
  );
};

const useStyles = themed((colors) => ({
  // Two rings, so that one of them stands out on any wall.
  ring: {
    padding: 3,
    borderWidth: 1,
    borderColor: colors.onScrim,
    borderRadius: RADIUS.round,
    backgroundColor: colors.accentFill,
  },
  selected: { padding: 5, borderWidth: 3 },
}));
