import { getBillingOptions } from "@dfc/client/queries";
import { useQuery } from "@tanstack/react-query";
import { useMemo } from "react";
import { useMe } from "@/lib/auth/session";
import { openSandboxBilling } from "./sandbox-billing";
import type { Till } from "./settling";
import { openStoreBilling } from "./store-billing";

/** This device's store if the server takes its payments, or else the sandbox, or else nothing. */
export const useTill = (): Till | undefined => {
  const userId = useMe().id;
  const stores = useQuery(getBillingOptions()).data?.stores;
  return useMemo(() => {
    const billing = [openStoreBilling(userId), openSandboxBilling(userId)].find(
      (candidate) => candidate && stores?.includes(candidate.store),
    );
    return billing && { userId, billing };
  }, [userId, stores]);
};
