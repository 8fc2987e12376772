import { BY_CURSOR } from "@dfc/client/paging";
import { searchPeopleInfiniteOptions } from "@dfc/client/queries";
import { keepPreviousData, useInfiniteQuery } from "@tanstack/react-query";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { PeopleList } from "@/shared/people/people-list/PeopleList";
import { useNobodyFound } from "../../hooks/useNobodyFound";

export const PeopleResults = ({ q }: { q: string }): ReactElement => {
  const { t } = useTranslation();
  const query = useInfiniteQuery({
    ...searchPeopleInfiniteOptions({ query: { q } }),
    ...BY_CURSOR,
    placeholderData: keepPreviousData,
  });
  return <PeopleList query={query} empty={useNobodyFound(t("search.noPeople"))} />;
};
