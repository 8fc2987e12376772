import type { ReactElement } from "react";
import { AppTabs } from "@/pages/shell/components/app-tabs/AppTabs";

const TabsLayout = (): ReactElement => <AppTabs unreadCount={0} />;

export default TabsLayout;
