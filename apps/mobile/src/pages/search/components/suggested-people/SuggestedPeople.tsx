import { BY_CURSOR, itemsOf } from "@dfc/client/paging";
import { suggestPeopleQueryKey } from "@dfc/client/queries";
import { suggestPeople } from "@dfc/client/sdk";
import { useInfiniteQuery } from "@tanstack/react-query";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { useCatalogNames } from "@/lib/i18n/useCatalogNames";
import { FollowButton } from "@/shared/people/follow-button/FollowButton";
import { PeopleList } from "@/shared/people/people-list/PeopleList";
import { Group } from "@/shared/ui/group/Group";
import { SPACE } from "@/theme/scales";
import { useNobodyFound } from "../../hooks/useNobodyFound";

/** For someone who knows no handle yet. */
export const SuggestedPeople = (): ReactElement => {
  const { t } = useTranslation();
  const { styleName } = useCatalogNames();
  const empty = useNobodyFound(t("search.typeHandle"));
  const query = useInfiniteQuery({
    queryKey: suggestPeopleQueryKey(),
    queryFn: async () => (await suggestPeople()).data,
    ...BY_CURSOR,
  });
  const heading = <Group title={t("search.suggested")} style={styles.heading} />;
  return (
    <PeopleList
      query={query}
      header={itemsOf(query.data).length > 0 ? heading : undefined}
      empty={empty}
      detailFor={({ styles: [style] }) => style && styleName(style)}
      actionFor={({ id, isFollowing }) => (
        <FollowButton personId={id} isFollowing={isFollowing} variant="inset" isCompact />
      )}
    />
  );
};

const styles = StyleSheet.create({
  heading: { paddingHorizontal: SPACE.lg, paddingTop: SPACE.md, paddingBottom: SPACE.xs },
});
