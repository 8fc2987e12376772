import { roomId, storeId, styleId } from "@dfc/rules/inputs/fields";
import { router, useLocalSearchParams } from "expo-router";
import * as z from "zod";

const filtersOf = z.object({
  style: styleId.optional().catch(undefined),
  store: storeId.optional().catch(undefined),
  room: roomId.optional().catch(undefined),
});

export type SearchFilters = z.output<typeof filtersOf>;

/** Filters live in the address, so that a trend can open them. */
export const useSearchFilters = (): SearchFilters => filtersOf.parse(useLocalSearchParams());

export const setSearchFilter = (name: keyof SearchFilters, value = ""): void =>
  router.setParams({ [name]: value });
