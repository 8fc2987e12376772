import { listPortfolioInfiniteOptions, listReviewsInfiniteOptions } from "@dfc/client/queries";
import type { PortfolioPiece, Review } from "@dfc/client/types";
import type { InfiniteData, UseInfiniteQueryResult } from "@tanstack/react-query";
import { useInfiniteQuery } from "@tanstack/react-query";
import type { Page } from "@/lib/api/paging";
import { BY_CURSOR } from "@/lib/api/paging";

type List<Item> = UseInfiniteQueryResult<InfiniteData<Page<Item>>, unknown>;

// A profile and the Reputation screen share these, so the second opens already filled.

export const usePortfolio = (id: string): List<PortfolioPiece> =>
  useInfiniteQuery({ ...listPortfolioInfiniteOptions({ path: { id } }), ...BY_CURSOR });

export const useReviews = (id: string): List<Review> =>
  useInfiniteQuery({ ...listReviewsInfiniteOptions({ path: { id } }), ...BY_CURSOR });
