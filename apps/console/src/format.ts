import { type Money, toMajorUnits } from "@dfc/rules/money";

export const formatTime = (time: string): string =>
  new Date(time).toLocaleString("en", { dateStyle: "medium", timeStyle: "short" });

export const formatMoney = (money: Money): string =>
  toMajorUnits(money).toLocaleString("en", { style: "currency", currency: money.currency });

export const BY_CURSOR = {
  initialPageParam: {} as never,
  getNextPageParam: (page: { nextCursor: string | null }): string | null => page.nextCursor,
};
