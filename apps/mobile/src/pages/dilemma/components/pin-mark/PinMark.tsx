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
  ring: { padding: 2, borderRadius: RADIUS.round, backgroundColor: colors.onScrim },
  selected: { padding: 5, backgroundColor: colors.accentFill },
}));
