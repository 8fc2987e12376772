import { BY_CURSOR } from "@dfc/client/paging";
import { listHistoryInfiniteOptions } from "@dfc/client/queries";
import { useInfiniteQuery } from "@tanstack/react-query";
import { router } from "expo-router";
import Sprout from "lucide-react-native/icons/sprout";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useMe } from "@/lib/auth/session";
import { paths } from "@/shared/navigation/paths";
import { BestStyles } from "@/shared/reputation/best-styles/BestStyles";
import { LevelProgress } from "@/shared/reputation/level-progress/LevelProgress";
import { useReputation } from "@/shared/reputation/useRecord";
import { Divider } from "@/shared/ui/divider/Divider";
import { Group } from "@/shared/ui/group/Group";
import { PagedList } from "@/shared/ui/paged-list/PagedList";
import { Panel } from "@/shared/ui/panel/Panel";
import { QueryBoundary } from "@/shared/ui/query-boundary/QueryBoundary";
import { EarningRules } from "../earning-rules/EarningRules";
import { HistoryRow } from "../history-row/HistoryRow";
import { ListCell } from "../list-cell/ListCell";
import { PointsChart } from "../points-chart/PointsChart";

export const PointsHistory = ({ personId }: { personId: string }): ReactElement => {
  const { t } = useTranslation();
  const isOwn = useMe().id === personId;
  const summary = useReputation(personId);
  const history = useInfiniteQuery({
    ...listHistoryInfiniteOptions({ path: { id: personId } }),
    ...BY_CURSOR,
    staleTime: 0,
  });
  const find = { label: t("reputation.history.find"), onPress: () => router.navigate(paths.home) };

  return (
    <QueryBoundary query={summary}>
      {(reputation) => (
        <PagedList
          query={history}
          onRefresh={summary.refetch}
          separator={Divider}
          header={
            <ListCell>
              <Panel gap="lg">
                <LevelProgress reputation={reputation} />
                {reputation.weeklyTotals.some(Boolean) && (
                  <PointsChart totals={reputation.weeklyTotals} />
                )}
                <BestStyles reputation={reputation} />
              </Panel>
              <EarningRules />
              <Group title={t("reputation.history.title")} />
            </ListCell>
          }
          empty={{
            icon: Sprout,
            message: t(isOwn ? "reputation.history.emptyOwn" : "reputation.history.empty"),
            action: isOwn ? find : undefined,
          }}
          renderItem={(line) => <HistoryRow line={line} />}
        />
      )}
    </QueryBoundary>
  );
};
