import type { Page } from "@dfc/client/paging";
import { BY_CURSOR } from "@dfc/client/paging";
import {
  getReputationOptions,
  listPortfolioInfiniteOptions,
  listReviewsInfiniteOptions,
} from "@dfc/client/queries";
import type { PortfolioPiece, Reputation, Review } from "@dfc/client/types";
import type { InfiniteData, UseInfiniteQueryResult } from "@tanstack/react-query";
import { type UseQueryResult, useInfiniteQuery, useQuery } from "@tanstack/react-query";
import { useIsFocused } from "expo-router";

type List<Item> = UseInfiniteQueryResult<InfiniteData<Page<Item>>, unknown>;

// A profile and the Reputation screen share these, so the second opens already filled.
// Other people change them, so each visit checks with the server, also to a tab that stayed mounted.
const useFreshness = (): { staleTime: number; subscribed: boolean } => ({
  staleTime: 0,
  subscribed: useIsFocused(),
});

export const useReputation = (id: string): UseQueryResult<Reputation, unknown> =>
  useQuery({ ...getReputationOptions({ path: { id } }), ...useFreshness() });

export const usePortfolio = (id: string): List<PortfolioPiece> =>
  useInfiniteQuery({
    ...listPortfolioInfiniteOptions({ path: { id } }),
    ...BY_CURSOR,
    ...useFreshness(),
  });

export const useReviews = (id: string): List<Review> =>
  useInfiniteQuery({
    ...listReviewsInfiniteOptions({ path: { id } }),
    ...BY_CURSOR,
    ...useFreshness(),
  });
