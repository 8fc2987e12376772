import { listFollowingFeedInfiniteOptions, listForYouInfiniteOptions } from "@dfc/client/queries";
import { BY_CURSOR } from "@/lib/api/paging";
import { queryClient } from "@/lib/api/query-client";

import { readLastView } from "./last-view";

export const FEED_QUERIES = {
  forYou: () => ({ ...listForYouInfiniteOptions(), ...BY_CURSOR }),
  following: () => ({ ...listFollowingFeedInfiniteOptions(), ...BY_CURSOR }),
};

/** Fetches the feed that Home will open on before there is a screen. */
export const prefetchHome = async (userId: string): Promise<void> => {
  const view = await readLastView(userId);
  if (view === "forYou" || view === "following")
    await queryClient.prefetchInfiniteQuery(FEED_QUERIES[view]());
};
