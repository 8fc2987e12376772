import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Column } from "@/shared/ui/column/Column";
import { Row } from "@/shared/ui/row/Row";
import { Screen } from "@/shared/ui/screen/Screen";
import { Text } from "@/shared/ui/text/Text";

const RULES = ["kind", "own", "privacy", "spam", "paid", "report"] as const;

export const RulesScreen = (): ReactElement => {
  const { t } = useTranslation();
  return (
    <Screen title={t("settings.rules.title")} isScroll>
      {RULES.map((rule, index) => (
        <Row key={rule} gap="lg" align="flex-start">
          <Text variant="heading" tone="accent">
            {index + 1}
          </Text>
          <Column isFill gap="xs">
            <Text variant="strong" role="heading" aria-level={2}>
              {t(`settings.rules.${rule}.title`)}
            </Text>
            <Text tone="soft">{t(`settings.rules.${rule}.body`)}</Text>
          </Column>
        </Row>
      ))}
    </Screen>
  );
};
