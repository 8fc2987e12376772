import { INKS } from "@dfc/rules/drawing/inks";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Row } from "@/shared/ui/row/Row";
import { Tap } from "@/shared/ui/tap/Tap";
import { RADIUS, SPACE } from "@/theme/scales";
import { themed } from "@/theme/themed";

const NAMES = Object.keys(INKS) as (keyof typeof INKS)[];

type InkPickerProps = { value: string; onChange: (ink: string) => void };

export const InkPicker = ({ value, onChange }: InkPickerProps): ReactElement => {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Row role="radiogroup" aria-label={t("annotate.ink")}>
      {NAMES.map((name) => (
        <Tap
          key={name}
          role="radio"
          label={t(`annotate.inks.${name}`)}
          aria-checked={INKS[name] === value}
          style={styles.target}
          onPress={() => onChange(INKS[name])}
        >
          <View style={[styles.ring, INKS[name] === value && styles.chosen]}>
            <View style={[styles.dot, { backgroundColor: INKS[name] }]} />
          </View>
        </Tap>
      ))}
    </Row>
  );
};

const useStyles = themed((colors) => ({
  target: { alignItems: "center" },
  ring: { padding: 3, borderWidth: 2, borderColor: "transparent", borderRadius: RADIUS.round },
  chosen: { borderColor: colors.text },
  dot: {
    width: SPACE.xl,
    height: SPACE.xl,
    borderWidth: 1,
    borderColor: colors.muted,
    borderRadius: RADIUS.round,
  },
}));
