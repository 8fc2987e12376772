import type { ReactElement } from "react";
import { useUnreadCount } from "@/pages/notifications/hooks/useUnreadCount";
import { AppTabs } from "@/pages/shell/components/app-tabs/AppTabs";

const TabsLayout = (): ReactElement => <AppTabs unreadCount={useUnreadCount()} />;

export default TabsLayout;
