import { router } from "expo-router";
import Check from "lucide-react-native/icons/check";
import Plus from "lucide-react-native/icons/plus";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { useCatalogNames } from "@/lib/i18n/useCatalogNames";
import { type Interest, useInterest } from "@/pages/home/hooks/useInterest";
import { paths } from "@/shared/navigation/paths";
import { ActionSheet } from "@/shared/ui/action-menu/ActionSheet";
import { Button } from "@/shared/ui/button/Button";
import { Column } from "@/shared/ui/column/Column";
import { Row } from "@/shared/ui/row/Row";
import { Tap } from "@/shared/ui/tap/Tap";
import { Text } from "@/shared/ui/text/Text";
import { CONTENT_WIDTH, SPACE } from "@/theme/scales";

type TrendRowProps = { interest: Interest; rank: number; score: number };

export const TrendRow = ({ interest, rank, score }: TrendRowProps): ReactElement => {
  const { t } = useTranslation();
  const { styleName, storeName } = useCatalogNames();
  const { isFollowed, rivals, follow, unfollow } = useInterest(interest);
  const [isSwapping, setIsSwapping] = useState(false);
  const nameOf = (item: Interest): string =>
    item.kind === "styles" ? styleName(item.value) : storeName(item.value);
  const name = nameOf(interest);

  const toggle = (): void => {
    if (isFollowed) unfollow();
    else if (rivals.length > 0) setIsSwapping(true);
    else follow();
  };
  const params = {
    kind: "dilemmas",
    style: interest.kind === "styles" ? interest.value : "",
    store: interest.kind === "stores" ? interest.value : "",
    room: "",
  };

  return (
    <Row gap="md" canWrap style={styles.row}>
      <Tap
        role="link"
        style={styles.link}
        onPress={() => router.navigate({ pathname: paths.search, params })}
      >
        <Row gap="md">
          <Text variant="heading" tone="accent" style={styles.rank}>
            {rank}
          </Text>
          <Column isFill>
            <Text variant="strong">{name}</Text>
            <Text variant="small" tone="muted">
              {t("home.trends.score", { count: score })}
            </Text>
          </Column>
        </Row>
      </Tap>
      <Button
        isCompact
        icon={isFollowed ? Check : Plus}
        variant={isFollowed ? "outlined" : "inset"}
        label={t(isFollowed ? "home.trends.following" : "home.trends.follow")}
        aria-label={t(isFollowed ? "home.trends.unfollowName" : "home.trends.followName", { name })}
        onPress={toggle}
      />
      <ActionSheet
        title={t("home.trends.swap", { name })}
        isOpen={isSwapping}
        onClose={() => setIsSwapping(false)}
        actions={rivals.map((rival) => ({ label: nameOf(rival), onPress: () => follow(rival) }))}
      />
    </Row>
  );
};

const LEAST_TEXT_WIDTH = 140;

const styles = StyleSheet.create({
  row: { paddingHorizontal: SPACE.lg, paddingVertical: SPACE.xs, maxWidth: CONTENT_WIDTH.narrow },
  link: { flexGrow: 1, flexBasis: LEAST_TEXT_WIDTH },
  rank: { minWidth: SPACE.xl + SPACE.xs },
});
