import { BY_CURSOR } from "@dfc/client/paging";
import { listFollowingFeedInfiniteOptions, listForYouInfiniteOptions } from "@dfc/client/queries";
import { queryClient } from "@/lib/api/query-client";
import { preloadPicture } from "@/shared/ui/picture/preload-picture";

import { readLastView } from "./last-view";

export const FEED_QUERIES = {
  forYou: () => ({ ...listForYouInfiniteOptions(), ...BY_CURSOR }),
  following: () => ({ ...listFollowingFeedInfiniteOptions(), ...BY_CURSOR }),
};

/** Fetches the feed that Home will open on, and its first picture, before there is a screen. */
export const prefetchHome = async (userId: string): Promise<void> => {
  const view = await readLastView(userId);
  if (view !== "forYou" && view !== "following") return;
  const query = FEED_QUERIES[view]();
  await queryClient.prefetchInfiniteQuery(query);
  const cover = queryClient.getQueryData(query.queryKey)?.pages[0]?.items[0]?.cover?.pictures?.card;
  if (cover) preloadPicture(cover);
};
