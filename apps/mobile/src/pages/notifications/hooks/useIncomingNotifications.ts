import { countUnreadOptions } from "@dfc/client/queries";
import { markRead } from "@dfc/client/sdk";
import type { Notification } from "@dfc/client/types";
import { focusManager } from "@tanstack/react-query";
import { usePathname } from "expo-router";
import { useEffect, useEffectEvent } from "react";
import { useTranslation } from "react-i18next";
import { invalidate } from "@/lib/api/cache";
import { queryClient } from "@/lib/api/query-client";
import { useSession } from "@/lib/auth/session";
import { pushGateway } from "@/lib/push/push-gateway";
import { useLiveEvent } from "@/lib/realtime/live";
import { showToast } from "@/lib/toast";
import { paths } from "@/shared/navigation/paths";
import { targetIdAt, targetPathOf } from "../target";
import { sentenceOf } from "../wording";
import { useMarkRead } from "./useMarkRead";

const refresh = (): Promise<void> => invalidate("countUnread", "listNotifications");

/** If this fails, they simply stay unread. */
const markReadAbout = async (targetId: string): Promise<void> => {
  const { data } = await markRead({ body: { targetId }, throwOnError: false });
  if (data) await refresh();
};

/** Keeps the list and the badge fresh. News of what is on screen is read, and the rest announced. */
export const useIncomingNotifications = (): void => {
  const { t } = useTranslation();
  const pathname = usePathname();
  const token = useSession((session) => session.token);
  const { open } = useMarkRead();
  const shownId = targetIdAt(pathname);

  const announce = useEffectEvent((notification: Notification): void => {
    if (pathname === targetPathOf(notification)) {
      if (shownId && focusManager.isFocused()) markReadAbout(shownId);
    } else if (pathname !== paths.notifications) {
      showToast(sentenceOf(notification, t), "info", {
        label: t("notifications.view"),
        onPress: () => open(notification),
      });
    }
  });

  useEffect(() => {
    const unread = queryClient.getQueryData(countUnreadOptions().queryKey);
    if (shownId && unread?.count !== 0) markReadAbout(shownId);
  }, [shownId]);

  useLiveEvent("notification", refresh);
  // What arrived between the first fetch and the socket's opening was never sent.
  useLiveEvent("ready", refresh);
  useEffect(() => (token ? pushGateway.register(token) : undefined), [token]);
  useEffect(() => pushGateway.onReceive((notification) => announce(notification)), []);
};
