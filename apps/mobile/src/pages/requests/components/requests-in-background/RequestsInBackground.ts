import { getRequestQueryKey, listMessagesInfiniteQueryKey } from "@dfc/client/queries";
import { useEffect } from "react";
import { useTranslation } from "react-i18next";
import { invalidate } from "@/lib/api/cache";
import { onRequestMade } from "@/lib/billing/settling";
import { usePurchaseReplay } from "@/lib/billing/usePurchaseReplay";
import { useLiveEvent } from "@/lib/realtime/live";
import { showToast } from "@/lib/toast";
import { haptic } from "@/shared/hooks/haptics";
import { forgetRequestDraft } from "../../form/request-draft";

/** Whatever the screen: sees purchases through, and keeps requests and earnings current. */
export const RequestsInBackground = (): null => {
  const { t } = useTranslation();
  usePurchaseReplay();

  useLiveEvent("request", ({ requestId }) => {
    const one = { path: { id: requestId } };
    invalidate(getRequestQueryKey(one), listMessagesInfiniteQueryKey(one));
    invalidate("listRequests", "listLedger", "getBilling");
  });

  // What changed between a first fetch and the socket's opening was never sent.
  useLiveEvent("ready", () => invalidate("getRequest", "listMessages", "listRequests"));

  useEffect(
    () =>
      onRequestMade(({ refund, requesterId, dilemmaId }) => {
        haptic(refund ? "error" : "success");
        showToast(t(refund ? "billing.returned" : "billing.sent"), refund ? "info" : "success");
        if (!refund) forgetRequestDraft(requesterId, dilemmaId);
      }),
    [t],
  );

  return null;
};
