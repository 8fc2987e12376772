import { STAGES, type Stage } from "@dfc/rules/dilemma-status";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Column } from "@/shared/ui/column/Column";
import { Row } from "@/shared/ui/row/Row";
import { Text } from "@/shared/ui/text/Text";
import { RADIUS, SPACE } from "@/theme/scales";
import { themed } from "@/theme/themed";

export const StageTracker = ({ stage }: { stage: Stage }): ReactElement => {
  const { t } = useTranslation();
  const styles = useStyles();
  const reached = STAGES.indexOf(stage);
  const label = t("dilemma.stage", {
    number: reached + 1,
    total: STAGES.length,
    stage: t(`catalog.stages.${stage}`),
  });
  return (
    <Row accessible role="img" aria-label={label} gap="xs" align="flex-start">
      {STAGES.map((name, index) => (
        <Column key={name} gap="xs" isFill>
          <View style={[styles.bar, index <= reached && styles.reached]} />
          <Text variant="label" tone={name === stage ? "text" : "muted"} style={styles.name}>
            {t(`catalog.stages.${name}`)}
          </Text>
        </Column>
      ))}
    </Row>
  );
};

const useStyles = themed((colors) => ({
  bar: { height: SPACE.xs, borderRadius: RADIUS.sm, backgroundColor: colors.rule },
  reached: { backgroundColor: colors.accentFill },
  name: { letterSpacing: 0 },
}));
