import type { Notification } from "@dfc/client/types";
import { usePathname } from "expo-router";
import { useEffect, useEffectEvent } from "react";
import { useTranslation } from "react-i18next";
import { invalidate } from "@/lib/api/cache";
import { useSession } from "@/lib/auth/session";
import { pushGateway } from "@/lib/push/push-gateway";
import { useLiveEvent } from "@/lib/realtime/live";
import { showToast } from "@/lib/toast";
import { paths } from "@/shared/navigation/paths";
import { targetPathOf } from "../target";
import { sentenceOf } from "../wording";
import { useMarkRead } from "./useMarkRead";

const refresh = (): Promise<void> => invalidate("countUnread", "listNotifications");

/** Keeps the list and the badge fresh, and announces news that isn't already on screen. */
export const useIncomingNotifications = (): void => {
  const { t } = useTranslation();
  const pathname = usePathname();
  const token = useSession((session) => session.token);
  const { open } = useMarkRead();

  const announce = useEffectEvent((notification: Notification): void => {
    if (pathname === paths.notifications || pathname === targetPathOf(notification)) return;
    showToast(sentenceOf(notification, t), "info", {
      label: t("notifications.view"),
      onPress: () => open(notification),
    });
  });

  useLiveEvent("notification", refresh);
  // What arrived between the first fetch and the socket's opening was never sent.
  useLiveEvent("ready", refresh);
  useEffect(() => (token ? pushGateway.register(token) : undefined), [token]);
  useEffect(() => pushGateway.onReceive((notification) => announce(notification)), []);
};
