import { getRequestQueryKey } from "@dfc/client/queries";
import type { FeedbackRequest } from "@dfc/client/types";
import { invalidate } from "@/lib/api/cache";
import { queryClient } from "@/lib/api/query-client";
import { haptic } from "@/shared/hooks/haptics";

/**
 * Spread into a mutation that answers with the request. Money moves on these, so the screen waits
 * for the server's word. A refusal usually means that the other person, or the clock, was first.
 */
export const SHOW_NEW_STANDING = {
  onSuccess: (request: FeedbackRequest): void => {
    haptic("success");
    queryClient.setQueryData(getRequestQueryKey({ path: { id: request.id } }), request);
    invalidate("listRequests", "listLedger", "getBilling");
  },
  onError: (): void => void invalidate("getRequest", "listRequests"),
};
