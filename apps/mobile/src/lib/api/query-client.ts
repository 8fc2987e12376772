import { DAY_MS, SECOND_MS } from "@dfc/rules/time";
import { MutationCache, QueryClient } from "@tanstack/react-query";
import { showToast } from "@/lib/toast";
import { describeFailure } from "./failure";

declare module "@tanstack/react-query" {
  interface Register {
    /** `isQuiet` is for a mutation whose screen shows the failure itself. */
    mutationMeta: { isQuiet?: boolean };
  }
}

export const CACHE_LIFE_MS = 7 * DAY_MS;

export const queryClient = new QueryClient({
  defaultOptions: {
    // No silent retries: a failure offers its own, and the live socket refetches on its return.
    queries: { staleTime: 15 * SECOND_MS, gcTime: CACHE_LIFE_MS, retry: false },
    // A change made offline fails at once, and is never sent later by surprise.
    mutations: { networkMode: "always" },
  },
  mutationCache: new MutationCache({
    onError: (error, _variables, _result, { meta }) => {
      if (!meta?.isQuiet) showToast(describeFailure(error), "error");
    },
  }),
});
