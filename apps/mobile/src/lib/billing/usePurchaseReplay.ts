import { SECOND_MS } from "@dfc/rules/time";
import { focusManager, onlineManager } from "@tanstack/react-query";
import { useEffect } from "react";
import { useMe } from "@/lib/auth/session";
import { onLiveEvent } from "@/lib/realtime/live";
import { useCheckouts } from "./checkouts";
import { replayPurchases, settlePurchase } from "./settling";
import { useTill } from "./useTill";

const RETRY_EVERY_MS = 20 * SECOND_MS;

/** Sees every purchase through: at launch, on a late approval, and whenever a way opens again. */
export const usePurchaseReplay = (): void => {
  const till = useTill();
  const hasUnrecorded = useCheckouts(useMe().id).some(({ step }) => step === "paid");

  useEffect(() => {
    if (!till) return;
    const replay = (): void => void replayPurchases(till);
    const stops = [
      till.billing.onPurchase((purchase) => settlePurchase(till, purchase)),
      onLiveEvent("ready", replay),
      onlineManager.subscribe((isOnline) => isOnline && replay()),
      focusManager.subscribe((isFocused) => isFocused && replay()),
    ];
    replay();
    return () => {
      for (const stop of stops) stop();
    };
  }, [till]);

  // When it is the server that can't reach the store, nothing here reconnects.
  useEffect(() => {
    if (!till || !hasUnrecorded) return;
    const timer = setInterval(() => replayPurchases(till), RETRY_EVERY_MS);
    return () => clearInterval(timer);
  }, [till, hasUnrecorded]);
};
