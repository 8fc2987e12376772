import { TIER_CURRENCY, TIER_PRICES, type TierId } from "@dfc/rules/catalog";
import { skipToken, type UseQueryResult, useQuery } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";
import { useFormat } from "@/lib/i18n/useFormat";
import type { Tier } from "./billing";
import { useTill } from "./useTill";

/** What the store sells. Without a store the query never runs. */
export const useTiers = (): UseQueryResult<Tier[]> => {
  const billing = useTill()?.billing;
  const { language } = useTranslation().i18n;
  return useQuery({
    queryKey: ["store-tiers", billing?.store, language],
    queryFn: billing?.listTiers ?? skipToken,
  });
};

/** A tier's price as the store will charge it, or its list price until the store has said. */
export const useTierPrice = (): ((id: TierId) => string) => {
  const tiers = useTiers().data;
  const { money } = useFormat();
  return (id) =>
    tiers?.find((tier) => tier.id === id)?.price ?? money(TIER_PRICES[id], TIER_CURRENCY);
};
