import type { Reputation } from "@dfc/client/types";
import { progressOf } from "@dfc/rules/reputation";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Column } from "@/shared/ui/column/Column";
import { ProgressBar } from "@/shared/ui/progress-bar/ProgressBar";
import { Row } from "@/shared/ui/row/Row";
import { Text } from "@/shared/ui/text/Text";
import { useIsCramped } from "@/theme/text-room";

/** The level, the total, and what is still missing for the next level. */
export const LevelProgress = ({ reputation }: { reputation: Reputation }): ReactElement => {
  const { t } = useTranslation();
  const isCramped = useIsCramped();
  const { level, points, peopleHelped } = reputation;
  const progress = progressOf(reputation);
  const missing = [
    progress?.missingPoints && t("reputation.missing.points", { count: progress.missingPoints }),
    progress?.missingPeople && t("reputation.missing.people", { count: progress.missingPeople }),
  ].filter(Boolean);

  return (
    <Column gap="sm">
      <Row gap="md" justify="space-between" align="flex-end" canWrap>
        <Column>
          <Text variant={isCramped ? "strong" : "title"}>{t(`catalog.levels.${level}`)}</Text>
          <Text variant="mono" tone="muted">
            {t("reputation.peopleHelped", { count: peopleHelped })}
          </Text>
        </Column>
        <Text variant="strong" tone="accent">
          {t("reputation.points", { count: points })}
        </Text>
      </Row>
      <ProgressBar label={t("reputation.progress")} value={progress?.share ?? 1} />
      <Text variant="small" tone="soft">
        {progress
          ? t("reputation.toNext", {
              level: t(`catalog.levels.${progress.next}`),
              missing: missing.join(t("reputation.missing.and")),
            })
          : t("reputation.topLevel")}
      </Text>
    </Column>
  );
};
