import type { Reputation } from "@dfc/client/types";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { useFormat } from "@/lib/i18n/useFormat";
import { Panel } from "@/shared/ui/panel/Panel";
import { Row } from "@/shared/ui/row/Row";
import { Text } from "@/shared/ui/text/Text";
import { useIsCramped } from "@/theme/text-room";

/** How paid work went. It shows nothing until a request was delivered or missed. */
export const TrackRecord = ({ reputation }: { reputation: Reputation }): ReactElement | null => {
  const { t } = useTranslation();
  const { number, span } = useFormat();
  const isCramped = useIsCramped();
  const { ratingAvg, ratingCount, onTimeRate, averageTurnaroundMs, deliveredCount } = reputation;
  if (onTimeRate === null) return null;

  const figures = [
    {
      value: number(deliveredCount),
      label: t("reputation.track.delivered", { count: deliveredCount }),
    },
    ratingAvg !== null && {
      value: t("reputation.track.outOfFive", { rating: number(ratingAvg, 1) }),
      label: t("reputation.track.ratings", { count: ratingCount }),
    },
    {
      // Rounded down, so that 100% means that none was ever late.
      value: t("reputation.track.percent", { percent: Math.floor(onTimeRate * 100 + 1e-9) }),
      label: t("reputation.track.onTime"),
    },
    averageTurnaroundMs !== null && {
      value: span(averageTurnaroundMs),
      label: t("reputation.track.turnaround"),
    },
  ].filter((figure) => figure !== false);

  return (
    <Row gap="sm" canWrap align="stretch">
      {figures.map(({ value, label }) => (
        <Panel
          key={label}
          accessible
          variant="inset"
          gap="xs"
          padding="md"
          style={[styles.figure, isCramped && styles.alone]}
        >
          <Text variant="heading">{value}</Text>
          <Text variant="label" tone="soft">
            {label}
          </Text>
        </Panel>
      ))}
    </Row>
  );
};

const styles = StyleSheet.create({
  figure: { flexGrow: 1, flexBasis: "40%" },
  alone: { flexBasis: "100%" },
});
