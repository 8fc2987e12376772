import { useMutation } from "@tanstack/react-query";
import { router, useIsFocused } from "expo-router";
import { useEffect, useRef } from "react";
import { useTranslation } from "react-i18next";
import { invalidate } from "@/lib/api/cache";
import { describeFailure } from "@/lib/api/failure";
import { type Payment, pay } from "@/lib/billing/pay";
import { onRequestMade } from "@/lib/billing/settling";
import { haptic } from "@/shared/hooks/haptics";
import { paths } from "@/shared/navigation/paths";
import type { NoticeProps } from "@/shared/ui/notice/Notice";

type Paying = {
  start: (payment: Payment) => void;
  isPaying: boolean;
  /** Why the last try made no request. */
  setback?: NoticeProps;
};

const SETBACK_TONES = { cancelled: "info", failed: "danger", price_changed: "warning" } as const;

/** Pays, and opens the request once it exists, which may be long after an approval. */
export const usePayment = (designerId: string, dilemmaId: string | undefined): Paying => {
  const { t } = useTranslation();
  const isFocused = useIsFocused();
  // Two taps can both arrive before the button is drawn disabled.
  const isStarted = useRef(false);
  const { mutate, data, error, isPending } = useMutation({
    mutationFn: pay,
    meta: { isQuiet: true },
    onSettled: (result) => {
      isStarted.current = false;
      if (result === "underway" || result === "cancelled") return;
      haptic("error");
      invalidate("getProfile", "getBilling", "listRequests", "listUserDilemmas");
    },
  });

  useEffect(
    () =>
      onRequestMade((request) => {
        const isThisOne = request.designerId === designerId && request.dilemmaId === dilemmaId;
        if (isThisOne && isFocused) router.replace(paths.request(request.id));
      }),
    [designerId, dilemmaId, isFocused],
  );

  const start = (payment: Payment): void => {
    if (isStarted.current) return;
    isStarted.current = true;
    mutate(payment);
  };
  const paying = { start, isPaying: isPending };
  if (error) return { ...paying, setback: { message: describeFailure(error), tone: "danger" } };
  if (!data || data === "underway") return paying;
  return {
    ...paying,
    setback: { message: t(`billing.results.${data}`), tone: SETBACK_TONES[data] },
  };
};
