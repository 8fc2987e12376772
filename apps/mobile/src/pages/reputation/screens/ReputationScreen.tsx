import { getProfileOptions } from "@dfc/client/queries";
import { useQuery } from "@tanstack/react-query";
import { useLocalSearchParams } from "expo-router";
import Share2 from "lucide-react-native/icons/share-2";
import type { ReactElement } from "react";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { paths } from "@/shared/navigation/paths";
import { shareLink } from "@/shared/navigation/share-link";
import { IconButton } from "@/shared/ui/icon-button/IconButton";
import { QueryBoundary } from "@/shared/ui/query-boundary/QueryBoundary";
import { Screen } from "@/shared/ui/screen/Screen";
import { Switcher } from "@/shared/ui/switcher/Switcher";
import { SPACE } from "@/theme/scales";
import { PointsHistory } from "../components/points-history/PointsHistory";
import { PortfolioList } from "../components/portfolio-list/PortfolioList";
import { ReviewList } from "../components/review-list/ReviewList";

const LISTS = { points: PointsHistory, portfolio: PortfolioList, reviews: ReviewList };
type ViewName = keyof typeof LISTS;
const VIEWS = Object.keys(LISTS) as ViewName[];

export const ReputationScreen = (): ReactElement => {
  const { t } = useTranslation();
  const params = useLocalSearchParams<{ id: string; view?: string }>();
  const { id } = params;
  const [view, setView] = useState<ViewName>(
    VIEWS.find((name) => name === params.view) ?? "points",
  );
  const profile = useQuery(getProfileOptions({ path: { id } }));
  const title = profile.data && !profile.error ? `@${profile.data.handle}` : t("reputation.title");
  const List = LISTS[view];

  return (
    <Screen
      title={title}
      actions={
        <IconButton
          icon={Share2}
          label={t("reputation.share")}
          onPress={() => shareLink(paths.person(id), title)}
        />
      }
    >
      <QueryBoundary query={profile}>
        {() => (
          <>
            <View style={styles.switcher}>
              <Switcher
                label={t("reputation.title")}
                options={VIEWS.map((value) => ({ value, label: t(`reputation.views.${value}`) }))}
                value={view}
                onChange={setView}
              />
            </View>
            <List personId={id} />
          </>
        )}
      </QueryBoundary>
    </Screen>
  );
};

const styles = StyleSheet.create({
  switcher: { paddingHorizontal: SPACE.lg, paddingBottom: SPACE.xs },
});
