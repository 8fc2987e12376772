import { dropItems, itemsOf, type Page } from "@dfc/client/paging";
import { getCommentOptions, getCommentQueryKey } from "@dfc/client/queries";
import type { Comment } from "@dfc/client/types";
import {
  type InfiniteData,
  type UseInfiniteQueryResult,
  type UseQueryResult,
  useInfiniteQuery,
  useQueries,
} from "@tanstack/react-query";
import { useState } from "react";
import { patchCache } from "@/lib/api/cache";
import { isFailure } from "@/lib/api/failure";
import { queryClient } from "@/lib/api/query-client";
import { useLiveEvent } from "@/lib/realtime/live";
import { commentsQuery } from "../data/dilemma-cache";
import { arrangeComments } from "../data/thread-order";

type Pages = InfiniteData<Page<Comment>>;

export type Thread = {
  query: UseInfiniteQueryResult<Pages, unknown>;
  comments: Comment[];
  /** Shows the viewer's new comment. */
  add: (comment: Comment) => void;
  /** Shows a comment as the server has just returned it. */
  replace: (comment: Comment) => void;
  remove: (commentId: string) => void;
};

const including =
  (id: string) =>
  (ids: string[]): string[] =>
    ids.includes(id) ? ids : [...ids, id];

const combine = (
  results: UseQueryResult<Comment, unknown>[],
): { data: Comment | undefined; isGone: boolean }[] =>
  results.map(({ data, error }) => ({ data, isGone: isFailure(error, "not_found") }));

/**
 * A dilemma's comments. One that arrives or changes is fetched alone and laid over the pages, so
 * it shows whichever pages are loaded, and no page is fetched again for it.
 */
export const useThread = (dilemmaId: string, linkedId?: string): Thread => {
  const options = commentsQuery(dilemmaId);
  const query = useInfiniteQuery(options);
  const [freshIds, setFreshIds] = useState(linkedId ? [linkedId] : []);
  const [liftedIds, setLiftedIds] = useState<string[]>([]);
  const [deletedIds, setDeletedIds] = useState<string[]>([]);
  const fresh = useQueries({
    queries: freshIds.map((id) => getCommentOptions({ path: { id } })),
    combine,
  });

  // A linked reply makes no sense without what it answers.
  const linkedParentId = fresh.find(({ data }) => data && data.id === linkedId)?.data?.parentId;
  if (linkedParentId && !freshIds.includes(linkedParentId)) setFreshIds(including(linkedParentId));
  const isLinkFar = linkedId && !query.data?.pages[0]?.items.some(({ id }) => id === linkedId);

  const track = (id: string): void => {
    setFreshIds(including(id));
    // The pages lack this change, so the next visit must not trust them.
    queryClient.invalidateQueries({ queryKey: options.queryKey, refetchType: "none" });
  };
  const reload = async (id: string): Promise<void> => {
    const single = getCommentOptions({ path: { id } });
    // A reply already on its way may be older than the change.
    await queryClient.cancelQueries(single);
    await queryClient.prefetchQuery({ ...single, staleTime: 0 });
    track(id);
  };
  const replace = (comment: Comment): void => {
    queryClient.setQueryData(getCommentQueryKey({ path: { id: comment.id } }), comment);
    track(comment.id);
  };

  useLiveEvent("comment", (event) => {
    if (event.dilemmaId === dilemmaId) reload(event.commentId);
  });

  return {
    query,
    replace,
    comments: arrangeComments({
      paged: itemsOf(query.data),
      fresh: fresh.flatMap(({ data }) => (data?.dilemmaId === dilemmaId ? [data] : [])),
      goneIds: [...deletedIds, ...freshIds.filter((_, index) => fresh[index]?.isGone)],
      liftedIds: isLinkFar ? [linkedId, ...liftedIds] : liftedIds,
    }),
    add: (comment) => {
      if (query.hasNextPage && !comment.parentId) setLiftedIds(including(comment.id));
      replace(comment);
    },
    remove: (id) => {
      setDeletedIds(including(id));
      patchCache<Pages>(options.queryKey, (pages) => dropItems(pages, (item) => item.id === id));
    },
  };
};
