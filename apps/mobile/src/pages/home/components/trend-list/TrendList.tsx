import { BY_CURSOR, type Page } from "@dfc/client/paging";
import { getTrendingQueryKey } from "@dfc/client/queries";
import { getTrending } from "@dfc/client/sdk";
import { useInfiniteQuery } from "@tanstack/react-query";
import { router } from "expo-router";
import TrendingUpIcon from "lucide-react-native/icons/trending-up";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { POST_BUTTON_SPACE } from "@/pages/home/components/post-button/PostButton";
import { TrendRow } from "@/pages/home/components/trend-row/TrendRow";
import type { Interest } from "@/pages/home/hooks/useInterest";
import { paths } from "@/shared/navigation/paths";
import { Group } from "@/shared/ui/group/Group";
import { PagedList } from "@/shared/ui/paged-list/PagedList";
import { SPACE } from "@/theme/scales";

type Trend = { interest: Interest; rank: number; score: number };

/** The trends as the one page of a list, which gives them its refresh and its states. */
const fetchTrends = async (): Promise<Page<Trend>> => {
  const { data } = await getTrending();
  const items = (["styles", "stores"] as const).flatMap((kind) =>
    data[kind].map(({ value, score }, index) => ({
      interest: { kind, value } as Interest,
      rank: index + 1,
      score,
    })),
  );
  return { items, nextCursor: null };
};

export const TrendList = (): ReactElement => {
  const { t } = useTranslation();
  const query = useInfiniteQuery({
    queryKey: getTrendingQueryKey(),
    queryFn: fetchTrends,
    ...BY_CURSOR,
  });
  const action = { label: t("home.postFirst"), onPress: () => router.push(paths.compose) };
  return (
    <PagedList
      query={query}
      keyOf={({ interest }) => interest.value}
      endSpace={POST_BUTTON_SPACE}
      empty={{ icon: TrendingUpIcon, message: t("home.trends.empty"), action }}
      renderItem={(trend) => (
        <>
          {trend.rank === 1 && (
            <Group title={t(`home.trends.${trend.interest.kind}`)} style={styles.heading} />
          )}
          <TrendRow {...trend} />
        </>
      )}
    />
  );
};

const styles = StyleSheet.create({
  heading: { paddingHorizontal: SPACE.lg, paddingTop: SPACE.lg, paddingBottom: SPACE.xs },
});
