import { mapItems, type Page } from "@dfc/client/paging";
import { markRead } from "@dfc/client/sdk";
import type { Notification, UnreadCount } from "@dfc/client/types";
import { type InfiniteData, useMutation } from "@tanstack/react-query";
import { invalidate, optimistic, patchCache } from "@/lib/api/cache";
import { openTarget } from "../target";

type MarkRead = { open: (notification: Notification) => void; markAllRead: () => void };

export const useMarkRead = (): MarkRead => {
  const { mutate } = useMutation({
    // If it fails, the dot simply comes back.
    meta: { isQuiet: true },
    mutationFn: (ids: string[] | undefined) => markRead({ body: { ids } }),
    ...optimistic((ids: string[] | undefined) => [
      patchCache<InfiniteData<Page<Notification>>>("listNotifications", (data) =>
        mapItems(data, (item) => (!ids || ids.includes(item.id) ? { ...item, read: true } : item)),
      ),
      patchCache<UnreadCount>("countUnread", ({ count }) => ({
        count: ids ? Math.max(0, count - ids.length) : 0,
      })),
    ]),
    onSuccess: () => invalidate("countUnread", "listNotifications"),
  });
  return {
    markAllRead: () => mutate(undefined),
    open: (notification) => {
      if (!notification.read) mutate([notification.id]);
      openTarget(notification);
    },
  };
};
