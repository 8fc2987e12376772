import { INKS, inkAgainst, inkOf } from "@dfc/rules/drawing/inks";
import type { NumberedPin } from "@dfc/rules/drawing/pins";
import type { ReactElement } from "react";
// biome-ignore lint/style/noRestrictedImports: the number follows the ink, and not the theme.
import { type StyleProp, StyleSheet, Text, View, type ViewStyle } from "react-native";
import { FONT } from "@/theme/fonts";
import { RADIUS } from "@/theme/scales";

export const PIN_SIZE = 28;

type PinDiscProps = { pin: NumberedPin; isSelected?: boolean; style?: StyleProp<ViewStyle> };

export const PinDisc = ({ pin, isSelected, style }: PinDiscProps): ReactElement => {
  const ink = inkOf(pin);
  const colors = {
    backgroundColor: ink,
    borderColor: ink === INKS.white ? INKS.black : INKS.white,
  };
  return (
    <View style={[styles.disc, colors, isSelected && styles.selected, style]}>
      <Text allowFontScaling={false} style={[styles.number, { color: inkAgainst(ink) }]}>
        {pin.number}
      </Text>
    </View>
  );
};

const styles = StyleSheet.create({
  disc: {
    width: PIN_SIZE,
    height: PIN_SIZE,
    alignItems: "center",
    justifyContent: "center",
    borderWidth: 2,
    borderRadius: RADIUS.round,
  },
  selected: { transform: [{ scale: 1.4 }] },
  number: {
    fontFamily: FONT.display,
    fontSize: 12,
    lineHeight: 16,
    userSelect: "none",
  },
});
