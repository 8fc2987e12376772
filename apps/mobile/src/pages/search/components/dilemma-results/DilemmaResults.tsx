import { BY_CURSOR } from "@dfc/client/paging";
import { searchDilemmasInfiniteOptions } from "@dfc/client/queries";
import { keepPreviousData, useInfiniteQuery } from "@tanstack/react-query";
import { router } from "expo-router";
import SearchIcon from "lucide-react-native/icons/search";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { SearchFilters } from "@/pages/search/hooks/useSearchFilters";
import { DilemmaList } from "@/shared/cards/dilemma-list/DilemmaList";
import { paths } from "@/shared/navigation/paths";

export const DilemmaResults = ({
  q,
  filters,
}: {
  q: string;
  filters: SearchFilters;
}): ReactElement => {
  const { t } = useTranslation();
  const query = useInfiniteQuery({
    ...searchDilemmasInfiniteOptions({ query: { q, ...filters } }),
    ...BY_CURSOR,
    placeholderData: keepPreviousData,
  });
  const isNarrowed = [q, ...Object.values(filters)].some(Boolean);
  const post = { label: t("home.postFirst"), onPress: () => router.push(paths.compose) };
  return (
    <DilemmaList
      query={query}
      empty={
        isNarrowed
          ? { icon: SearchIcon, message: t("search.noDilemmas") }
          : { icon: SearchIcon, message: t("search.noneYet"), action: post }
      }
    />
  );
};
