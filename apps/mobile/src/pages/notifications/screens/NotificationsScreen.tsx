import { BY_CURSOR } from "@dfc/client/paging";
import { listNotificationsInfiniteOptions } from "@dfc/client/queries";
import { useInfiniteQuery } from "@tanstack/react-query";
import { router } from "expo-router";
import Bell from "lucide-react-native/icons/bell";
import CheckCheck from "lucide-react-native/icons/check-check";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { invalidate } from "@/lib/api/cache";
import { useNow } from "@/shared/hooks/useNow";
import { useOnlineAction } from "@/shared/hooks/useOnlineAction";
import { paths } from "@/shared/navigation/paths";
import { Divider } from "@/shared/ui/divider/Divider";
import { IconButton } from "@/shared/ui/icon-button/IconButton";
import { PagedList } from "@/shared/ui/paged-list/PagedList";
import { Screen } from "@/shared/ui/screen/Screen";
import { NotificationRow } from "../components/notification-row/NotificationRow";
import { useMarkRead } from "../hooks/useMarkRead";
import { useUnreadCount } from "../hooks/useUnreadCount";

export const NotificationsScreen = (): ReactElement => {
  const { t } = useTranslation();
  const now = useNow();
  const query = useInfiniteQuery({ ...listNotificationsInfiniteOptions(), ...BY_CURSOR });
  const hasUnread = useUnreadCount() > 0;
  const { open, markAllRead } = useMarkRead();
  const { whenOnline } = useOnlineAction();

  return (
    <Screen
      isTab
      title={t("common.tabs.notifications")}
      actions={
        hasUnread && (
          <IconButton
            icon={CheckCheck}
            label={t("notifications.markAllRead")}
            onPress={whenOnline(markAllRead)}
          />
        )
      }
    >
      <PagedList
        query={query}
        separator={Divider}
        onRefresh={() => invalidate("countUnread")}
        renderItem={(item) => (
          <NotificationRow notification={item} now={now} onPress={() => open(item)} />
        )}
        empty={{
          icon: Bell,
          message: t("notifications.empty"),
          action: { label: t("notifications.post"), onPress: () => router.push(paths.compose) },
        }}
      />
    </Screen>
  );
};
