import { BY_CURSOR, itemsOf } from "@dfc/client/paging";
import { getDilemmaOptions, listUserDilemmasInfiniteOptions } from "@dfc/client/queries";
import type { DilemmaSummary } from "@dfc/client/types";
import { canAskAbout } from "@dfc/rules/dilemma-status";
import { useInfiniteQuery, useQuery } from "@tanstack/react-query";
import { useEffect } from "react";
import { useMe } from "@/lib/auth/session";
import type { QueryProgress } from "@/shared/ui/query-boundary/QueryFallback";

export type DilemmaChoice = Pick<DilemmaSummary, "id" | "title" | "cover" | "roomType">;

type OwnDilemmas = {
  /** Undefined until it is known whether there are any. */
  choices: DilemmaChoice[] | undefined;
  progress: QueryProgress;
  showMore?: () => void;
};

/** The person's dilemmas that can take a request, with the one that they came from first. */
export const useOwnDilemmas = (firstId: string | undefined): OwnDilemmas => {
  const me = useMe();
  const list = useInfiniteQuery({
    ...listUserDilemmasInfiniteOptions({ path: { id: me.id } }),
    ...BY_CURSOR,
    refetchOnMount: "always",
  });
  const first = useQuery({
    ...getDilemmaOptions({ path: { id: firstId ?? "" } }),
    enabled: Boolean(firstId),
  }).data;

  const others = itemsOf(list.data).filter(({ id }) => id !== first?.id);
  const choices = [
    ...(first ? [{ ...first, cover: first.media[0] ?? null }] : []),
    ...others,
  ].filter(({ ownerId, status }) => ownerId === me.id && canAskAbout(status));
  const { hasNextPage, isFetching, isError, fetchNextPage } = list;
  const isStillLooking = choices.length === 0 && (!list.data || hasNextPage);

  useEffect(() => {
    if (isStillLooking && hasNextPage && !isFetching && !isError) fetchNextPage();
  }, [isStillLooking, hasNextPage, isFetching, isError, fetchNextPage]);

  return {
    choices: isStillLooking ? undefined : choices,
    progress: list,
    showMore: hasNextPage ? () => fetchNextPage() : undefined,
  };
};
