import { BY_CURSOR } from "@dfc/client/paging";
import { searchPeopleInfiniteOptions } from "@dfc/client/queries";
import { keepPreviousData, useInfiniteQuery } from "@tanstack/react-query";
import { router } from "expo-router";
import UsersIcon from "lucide-react-native/icons/users";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { paths } from "@/shared/navigation/paths";
import { PeopleList } from "@/shared/people/people-list/PeopleList";

export const PeopleResults = ({ q }: { q: string }): ReactElement => {
  const { t } = useTranslation();
  const query = useInfiniteQuery({
    ...searchPeopleInfiniteOptions({ query: { q } }),
    ...BY_CURSOR,
    placeholderData: keepPreviousData,
  });
  const action = {
    label: t("search.browseDesigners"),
    onPress: () => router.navigate(paths.designers),
  };
  return (
    <PeopleList
      query={query}
      empty={{ icon: UsersIcon, message: t(q ? "search.noPeople" : "search.typeHandle"), action }}
    />
  );
};
