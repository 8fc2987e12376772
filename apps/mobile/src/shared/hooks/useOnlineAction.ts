import { useTranslation } from "react-i18next";
import { useIsOnline } from "@/lib/network/connection";
import { showToast } from "@/lib/toast";

type OnlineAction = {
  isOffline: boolean;
  /** To show beside a control that is disabled. Undefined while online. */
  offlineMessage: string | undefined;
  /** Wraps a handler so that, offline, it shows the message and does nothing else. */
  whenOnline: <Args extends unknown[]>(action: (...args: Args) => void) => (...args: Args) => void;
};

export const useOnlineAction = (): OnlineAction => {
  const { t } = useTranslation();
  const isOffline = !useIsOnline();
  const offlineMessage = isOffline ? t("common.offline.action") : undefined;
  return {
    isOffline,
    offlineMessage,
    whenOnline:
      (action) =>
      (...args) =>
        offlineMessage ? showToast(offlineMessage) : action(...args),
  };
};
