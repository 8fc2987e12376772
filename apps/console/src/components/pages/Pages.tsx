import { itemsOf, type Page } from "@dfc/client/paging";
import type { InfiniteData, UseInfiniteQueryResult } from "@tanstack/react-query";
import type { ReactElement, ReactNode } from "react";
import { Fault } from "../fault/Fault";

type PagesProps<Item> = {
  query: UseInfiniteQueryResult<InfiniteData<Page<Item>>, unknown>;
  empty: string;
  children: (items: Item[]) => ReactNode;
};

export const Pages = <Item,>({ query, empty, children }: PagesProps<Item>): ReactElement => {
  const items = itemsOf(query.data);
  return (
    <div className="column">
      <Fault error={query.error} />
      {items.length > 0
        ? children(items)
        : !query.error && <p className="empty">{query.data ? empty : "Loading…"}</p>}
      {query.hasNextPage && (
        <button type="button" onClick={() => query.fetchNextPage()}>
          Show more
        </button>
      )}
    </div>
  );
};
