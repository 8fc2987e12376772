import Star from "lucide-react-native/icons/star";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useFormat } from "@/lib/i18n/useFormat";
import { Icon } from "@/shared/ui/icon/Icon";
import { Row } from "@/shared/ui/row/Row";
import { Text } from "@/shared/ui/text/Text";

type RatingLineProps = { ratingAvg: number | null; ratingCount: number };

/** "★ 4.8 (40)". */
export const RatingLine = ({ ratingAvg, ratingCount }: RatingLineProps): ReactElement => {
  const { t } = useTranslation();
  const { number } = useFormat();
  if (ratingAvg === null) {
    return (
      <Text variant="mono" tone="muted">
        {t("reputation.unrated")}
      </Text>
    );
  }
  const rating = number(ratingAvg, 1);
  return (
    <Row
      gap="xs"
      accessible
      role="img"
      aria-label={t("reputation.rated", { rating, count: ratingCount })}
    >
      <Icon icon={Star} size="xs" tone="accent" isFilled />
      <Text variant="mono">{rating}</Text>
      <Text variant="mono" tone="muted">
        ({number(ratingCount)})
      </Text>
    </Row>
  );
};
