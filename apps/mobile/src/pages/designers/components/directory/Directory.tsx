import { BY_CURSOR, itemsOf } from "@dfc/client/paging";
import { listDesignersInfiniteOptions, listRisingOptions } from "@dfc/client/queries";
import { useInfiniteQuery, useQuery } from "@tanstack/react-query";
import { router } from "expo-router";
import PencilRuler from "lucide-react-native/icons/pencil-ruler";
import SearchX from "lucide-react-native/icons/search-x";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { useMe } from "@/lib/auth/session";
import { useCatalogNames } from "@/lib/i18n/useCatalogNames";
import { DesignerCard } from "@/shared/cards/designer-card/DesignerCard";
import { paths } from "@/shared/navigation/paths";
import { Column } from "@/shared/ui/column/Column";
import { Group } from "@/shared/ui/group/Group";
import { PagedList } from "@/shared/ui/paged-list/PagedList";
import { SPACE } from "@/theme/scales";
import { useColumnCount } from "@/theme/useColumnCount";
import { type FiltersProps, hasFilters } from "../../filters";
import { FilterBar } from "../filter-bar/FilterBar";
import { GridCell } from "../grid-cell/GridCell";
import { RisingDesigners } from "../rising-designers/RisingDesigners";

export const Directory = ({ filters, onChange }: FiltersProps): ReactElement => {
  const { t } = useTranslation();
  const { styleName } = useCatalogNames();
  const me = useMe();
  const hasColumns = useColumnCount() > 1;
  const wantedStyles = filters.style ? [filters.style] : me.styles;
  const isFiltered = hasFilters(filters);
  const query = useInfiniteQuery({
    // Naming the styles puts them in the cache key, so new interests rank afresh.
    ...listDesignersInfiniteOptions({ query: { ...filters, forStyles: wantedStyles } }),
    ...BY_CURSOR,
  });
  const rising = useQuery(listRisingOptions());
  // The rising row sits above the list, and would push it down if it came second.
  const isWaiting = !isFiltered && rising.isLoading && rising.failureCount === 0;
  const designers = isWaiting ? [] : itemsOf(query.data);
  const newcomers = isFiltered || query.isLoading ? [] : (rising.data?.items ?? []);
  const ranking = filters.style
    ? t("designers.ranked.forStyle", { style: styleName(filters.style) })
    : t(me.styles.length > 0 ? "designers.ranked.forYou" : "designers.ranked.overall");

  const noMatch = {
    icon: SearchX,
    message: t("designers.empty.filtered"),
    action: { label: t("designers.filters.clear"), onPress: () => onChange({}) },
  };
  const nobody = {
    icon: PencilRuler,
    message: t("designers.empty.directory"),
    action: {
      label: t("designers.empty.become"),
      onPress: () => router.push(paths.designerSettings),
    },
  };
  const empty = isFiltered ? noMatch : nobody;

  return (
    <PagedList
      isGrid
      query={query}
      items={designers}
      onRefresh={rising.refetch}
      empty={isWaiting ? { message: t("common.loading") } : empty}
      header={
        <Column gap="md">
          <FilterBar filters={filters} onChange={onChange} />
          {newcomers.length > 0 && <RisingDesigners designers={newcomers} />}
          {designers.length > 0 && <Group title={ranking} style={styles.ranking} />}
        </Column>
      }
      renderItem={(designer) => (
        <GridCell>
          <DesignerCard designer={designer} wantedStyles={wantedStyles} isInGrid={hasColumns} />
        </GridCell>
      )}
    />
  );
};

const styles = StyleSheet.create({
  ranking: { paddingHorizontal: SPACE.lg, paddingVertical: SPACE.sm },
});
