import { STAGES, type Stage } from "@dfc/rules/dilemma-status";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Column } from "@/shared/ui/column/Column";
import { Row } from "@/shared/ui/row/Row";
import { Text } from "@/shared/ui/text/Text";
import { RADIUS, SPACE } from "@/theme/scales";
import { useIsCramped } from "@/theme/text-room";
import { themed } from "@/theme/themed";

export const StageTracker = ({ stage }: { stage: Stage }): ReactElement => {
  const { t } = useTranslation();
  const styles = useStyles();
  const isCramped = useIsCramped();

  const nameOf = (named: Stage): string => t(`catalog.stages.${named}`);
  const reached = STAGES.indexOf(stage);
  const label = t("dilemma.stage", {
    number: reached + 1,
    total: STAGES.length,
    stage: nameOf(stage),
  });
  return (
    <Column accessible role="img" aria-label={label} gap="xs">
      <Row gap="xs" align="flex-start">
        {STAGES.map((name, index) => (
          <Column key={name} gap="xs" isFill>
            <View style={[styles.bar, index <= reached && styles.reached]} />
            {!isCramped && (
              <Text variant="label" tone={name === stage ? "text" : "muted"} style={styles.name}>
                {nameOf(name)}
              </Text>
            )}
          </Column>
        ))}
      </Row>
      {isCramped && <Text variant="label">{nameOf(stage)}</Text>}
    </Column>
  );
};

const useStyles = themed((colors) => ({
  bar: { height: SPACE.xs, borderRadius: RADIUS.sm, backgroundColor: colors.rule },
  reached: { backgroundColor: colors.accentFill },
  name: { letterSpacing: 0 },
}));
