import { BY_CURSOR, type Page } from "@dfc/client/paging";
import { listRequestsInfiniteOptions } from "@dfc/client/queries";
import type { RequestSummary } from "@dfc/client/types";
import {
  type InfiniteData,
  type UseInfiniteQueryResult,
  useInfiniteQuery,
} from "@tanstack/react-query";

/** Open requests by what is due next, then ended ones. Without a role, both sent and received. */
export const useRequestList = (
  role?: "sent" | "received",
): UseInfiniteQueryResult<InfiniteData<Page<RequestSummary>>, unknown> =>
  useInfiniteQuery({ ...listRequestsInfiniteOptions({ query: { role } }), ...BY_CURSOR });
