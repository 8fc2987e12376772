import { BY_CURSOR, dropItems, itemsOf, mapItems, type Page } from "@dfc/client/paging";
import { getDilemmaQueryKey, listCommentsInfiniteOptions } from "@dfc/client/queries";
import type { Dilemma, DilemmaSummary } from "@dfc/client/types";
import type { InfiniteData, QueryKey } from "@tanstack/react-query";
import { invalidate } from "@/lib/api/cache";
import { queryClient } from "@/lib/api/query-client";

type Cards = InfiniteData<Page<DilemmaSummary>>;

const CARD_LISTS = [
  "listForYou",
  "listFollowingFeed",
  "searchDilemmas",
  "listUserDilemmas",
] as const;
const CARD_QUERIES = CARD_LISTS.map((_id) => ({ queryKey: [{ _id, _infinite: true }] }));

export const dilemmaKey = (id: string): QueryKey => getDilemmaQueryKey({ path: { id } });

export const commentsQuery = (
  id: string,
): ReturnType<typeof listCommentsInfiniteOptions> & typeof BY_CURSOR => ({
  ...listCommentsInfiniteOptions({ path: { id } }),
  ...BY_CURSOR,
});

/** Unlike `patchCache`, this lets a fetch that is on its way finish. */
export const changeDilemma = (id: string, change: (dilemma: Dilemma) => Dilemma): void => {
  queryClient.setQueryData<Dilemma>(dilemmaKey(id), (dilemma) => dilemma && change(dilemma));
};

export const findCard = (id: string): DilemmaSummary | undefined =>
  CARD_QUERIES.flatMap((filter) => queryClient.getQueriesData<Cards>(filter))
    .flatMap(([, cards]) => itemsOf(cards))
    .find((card) => card.id === id);

const changeCardLists = (change: (cards: Cards) => Cards | undefined): void => {
  for (const filter of CARD_QUERIES) {
    queryClient.setQueriesData<Cards>(filter, (cards) => cards && change(cards));
  }
};

/** Brings the dilemma's cards up to date, so that going back needs no list to be fetched again. */
export const updateCards = ({ id, status, commentCount, poll }: Dilemma): void => {
  const update = (card: DilemmaSummary): DilemmaSummary =>
    card.id === id ? { ...card, status, commentCount, poll } : card;
  changeCardLists((cards) =>
    itemsOf(cards).some((card) => card.id === id) ? mapItems(cards, update) : undefined,
  );
};

export const dropCards = (id: string): void => {
  changeCardLists((cards) => dropItems(cards, (card) => card.id === id));
  invalidate(...CARD_LISTS);
};
