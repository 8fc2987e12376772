import type { Review } from "@dfc/client/types";
import { COUNT_LIMITS } from "@dfc/rules/limits";
import { router } from "expo-router";
import Star from "lucide-react-native/icons/star";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { useFormat } from "@/lib/i18n/useFormat";
import { paths } from "@/shared/navigation/paths";
import { Icon } from "@/shared/ui/icon/Icon";
import { Panel } from "@/shared/ui/panel/Panel";
import { PersonLine } from "@/shared/ui/person-line/PersonLine";
import { Row } from "@/shared/ui/row/Row";
import { Tap } from "@/shared/ui/tap/Tap";
import { Text } from "@/shared/ui/text/Text";
import { SPACE } from "@/theme/scales";

const STARS = Array.from({ length: COUNT_LIMITS.rating.max }, (_, index) => index + 1);

export const ReviewCard = ({ review }: { review: Review }): ReactElement => {
  const { t } = useTranslation();
  const { ago } = useFormat();
  const { rating, dilemma } = review;
  return (
    <Panel role="article" gap="sm" style={styles.card}>
      <PersonLine person={review.author} detail={ago(review.createdAt)}>
        <Row accessible role="img" aria-label={t("reputation.stars", { count: rating })}>
          {STARS.map((star) => (
            <Icon
              key={star}
              icon={Star}
              size="xs"
              tone={star <= rating ? "accent" : "muted"}
              isFilled={star <= rating}
            />
          ))}
        </Row>
      </PersonLine>
      {review.review !== "" && <Text>{review.review}</Text>}
      <Tap role="link" onPress={() => router.push(paths.dilemma(dilemma.id))}>
        <Text variant="mono" tone="accent" numberOfLines={1}>
          {dilemma.title}
        </Text>
      </Tap>
    </Panel>
  );
};

const styles = StyleSheet.create({ card: { paddingBottom: SPACE.xs } });
