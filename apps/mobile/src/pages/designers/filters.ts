import type { ListDesignersData } from "@dfc/client/types";

export type Filters = Omit<NonNullable<ListDesignersData["query"]>, "cursor" | "forStyles">;
export type FiltersProps = { filters: Filters; onChange: (filters: Filters) => void };

export const hasFilters = (filters: Filters): boolean => Object.values(filters).some(Boolean);
