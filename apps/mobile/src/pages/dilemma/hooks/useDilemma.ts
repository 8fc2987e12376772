import { getDilemmaOptions } from "@dfc/client/queries";
import type { Dilemma } from "@dfc/client/types";
import { type UseQueryResult, useQuery } from "@tanstack/react-query";
import { useEffect } from "react";
import { invalidate } from "@/lib/api/cache";
import { isFailure } from "@/lib/api/failure";
import { queryClient } from "@/lib/api/query-client";
import { useLiveEvent, useWatchDilemmas } from "@/lib/realtime/live";
import {
  changeDilemma,
  commentsQuery,
  dilemmaKey,
  dropCards,
  updateCards,
} from "../data/dilemma-cache";
import { withCounts } from "../data/poll-counts";

/** The dilemma, kept up to date by live events, and its cards in every list with it. */
export const useDilemma = (id: string): UseQueryResult<Dilemma, unknown> => {
  const query = useQuery(getDilemmaOptions({ path: { id } }));
  const { data, isFetchedAfterMount } = query;
  const isGone = isFailure(query.error, "not_found");
  useWatchDilemmas([id]);
  // Otherwise the comments would be asked for only once the dilemma had come.
  useEffect(() => void queryClient.prefetchInfiniteQuery(commentsQuery(id)), [id]);

  const refetchIfMine = ({ dilemmaId }: { dilemmaId: string }): void => {
    if (dilemmaId === id) invalidate(dilemmaKey(id));
  };
  useLiveEvent("dilemma", refetchIfMine);
  useLiveEvent("comment", refetchIfMine);
  // Whatever happened before the server began to watch was never sent.
  useLiveEvent("watching", ({ dilemmaIds }) => {
    if (dilemmaIds.includes(id))
      invalidate(dilemmaKey(id), commentsQuery(id).queryKey, "getComment");
  });
  useLiveEvent("vote", (event) => {
    if (event.dilemmaId !== id) return;
    changeDilemma(id, (old) => ({ ...old, poll: old.poll && withCounts(old.poll, event.counts) }));
    // Only the server knows who voted, and so whether this vote counts as feedback.
    if (data?.stage === "open") refetchIfMine(event);
  });

  useEffect(() => {
    if (isGone) dropCards(id);
    else if (data && isFetchedAfterMount) updateCards(data);
  }, [id, data, isGone, isFetchedAfterMount]);

  return query;
};
