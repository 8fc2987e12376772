import type { InfiniteData } from "@tanstack/react-query";

export type Page<Item> = { items: Item[]; nextCursor: string | null };

/** Spread after a generated `…InfiniteOptions()` to page through a cursor list. */
export const BY_CURSOR = {
  // The generated query takes an object as extra parameters, so this sends no cursor.
  initialPageParam: {} as never,
  getNextPageParam: ({ nextCursor }: { nextCursor: string | null }): string | null => nextCursor,
};

export const itemsOf = <Item>(data: InfiniteData<Page<Item>> | undefined): Item[] =>
  data?.pages.flatMap(({ items }) => items) ?? [];

/** A cached list with `change` applied to each item, for an optimistic update. */
export const mapItems = <Data extends InfiniteData<Page<unknown>>>(
  data: Data,
  change: (item: Data["pages"][number]["items"][number]) => Data["pages"][number]["items"][number],
): Data => ({
  ...data,
  pages: data.pages.map((page) => ({ ...page, items: page.items.map(change) })),
});

/** A cached list without the items that `isGone` picks. */
export const dropItems = <Item>(
  data: InfiniteData<Page<Item>>,
  isGone: (item: Item) => boolean,
): InfiniteData<Page<Item>> => ({
  ...data,
  pages: data.pages.map((page) => ({ ...page, items: page.items.filter((item) => !isGone(item)) })),
});
