import { Tabs } from "expo-router/js-tabs";
import type { ReactElement } from "react";
import { useIsWide } from "@/theme/useIsWide";
import { TabBar } from "./TabBar";
import { type AppTabsProps, TABS } from "./tabs";

export const AppTabs = ({ unreadCount }: AppTabsProps): ReactElement => {
  const isWide = useIsWide();
  return (
    <Tabs
      backBehavior="history"
      screenOptions={{ headerShown: false, tabBarPosition: isWide ? "top" : "bottom" }}
      tabBar={({ state, navigation }) => (
        <TabBar
          activeRoute={state.routes[state.index]?.name}
          unreadCount={unreadCount}
          onSelect={(route) => navigation.navigate(route)}
        />
      )}
    >
      {TABS.map(({ route }) => (
        <Tabs.Screen key={route} name={route} />
      ))}
    </Tabs>
  );
};
