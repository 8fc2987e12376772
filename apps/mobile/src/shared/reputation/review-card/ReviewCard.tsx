import type { Review } from "@dfc/client/types";
import { router } from "expo-router";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { useFormat } from "@/lib/i18n/useFormat";
import { paths } from "@/shared/navigation/paths";
import { Panel } from "@/shared/ui/panel/Panel";
import { PersonLine } from "@/shared/ui/person-line/PersonLine";
import { Tap } from "@/shared/ui/tap/Tap";
import { Text } from "@/shared/ui/text/Text";
import { SPACE } from "@/theme/scales";
import { Stars } from "../stars/Stars";

export const ReviewCard = ({ review }: { review: Review }): ReactElement => {
  const { ago } = useFormat();
  const { rating, dilemma } = review;
  return (
    <Panel role="article" gap="sm" style={styles.card}>
      <PersonLine person={review.author} detail={ago(review.createdAt)}>
        <Stars value={rating} />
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
