import { getBillingOptions } from "@dfc/client/queries";
import type { BillingStore } from "@dfc/rules/money";
import { useQuery } from "@tanstack/react-query";
import { useMemo } from "react";
import { useMe } from "@/lib/auth/session";
import { openSandboxBilling } from "./sandbox-billing";
import type { Till } from "./settling";
import { openStoreBilling } from "./store-billing";

/** This device's store if the server takes its payments, or else the sandbox, or else nothing. */
export const openTill = (userId: string, stores: BillingStore[] = []): Till | undefined => {
  const billing = [openStoreBilling(userId), openSandboxBilling(userId)].find(
    (candidate) => candidate && stores.includes(candidate.store),
  );
  return billing && { userId, billing };
};

export const useTill = (): Till | undefined => {
  const userId = useMe().id;
  const stores = useQuery(getBillingOptions()).data?.stores;
  return useMemo(() => openTill(userId, stores), [userId, stores]);
};
