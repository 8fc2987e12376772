import { BY_CURSOR, itemsOf, type Page } from "@dfc/client/paging";
import { listMessagesInfiniteOptions } from "@dfc/client/queries";
import type { Message } from "@dfc/client/types";
import {
  type InfiniteData,
  type UseInfiniteQueryResult,
  useInfiniteQuery,
} from "@tanstack/react-query";

export type Messages = {
  query: UseInfiniteQueryResult<InfiniteData<Page<Message>>, unknown>;
  /** Oldest first. */
  messages: Message[];
};

export const useMessages = (id: string): Messages => {
  const query = useInfiniteQuery({
    ...listMessagesInfiniteOptions({ path: { id } }),
    ...BY_CURSOR,
  });
  return { query, messages: itemsOf(query.data).reverse() };
};
