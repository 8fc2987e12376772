import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useFormat } from "@/lib/i18n/useFormat";
import { Column } from "@/shared/ui/column/Column";
import { Row } from "@/shared/ui/row/Row";
import { Text } from "@/shared/ui/text/Text";
import { useColors } from "@/theme/appearance";

const HEIGHT = 72;
const BASELINE = 2;

/** The total at the end of each week, as bars from zero. */
export const PointsChart = ({ totals }: { totals: number[] }): ReactElement => {
  const { t } = useTranslation();
  const { number } = useFormat();
  const colors = useColors();
  const highest = Math.max(1, ...totals);
  const count = totals.length;
  const bars = totals.map((total, index) => ({
    weeksAgo: count - 1 - index,
    height: Math.max(BASELINE, (HEIGHT * total) / highest),
  }));
  const label = t("reputation.chart.label", {
    from: number(totals[0] ?? 0),
    to: number(totals.at(-1) ?? 0),
    count,
  });

  return (
    <Column gap="xs" accessible role="img" aria-label={label}>
      <Row gap="xs" align="flex-end" style={{ height: HEIGHT }}>
        {bars.map(({ weeksAgo, height }) => (
          <View
            key={weeksAgo}
            style={{
              flex: 1,
              height,
              backgroundColor: weeksAgo === 0 ? colors.accentFill : colors.rule,
            }}
          />
        ))}
      </Row>
      <Row justify="space-between" gap="sm">
        <Text variant="label" tone="muted">
          {t("reputation.chart.start", { count })}
        </Text>
        <Text variant="label" tone="muted">
          {t("reputation.chart.end")}
        </Text>
      </Row>
    </Column>
  );
};
