import { NativeTabs } from "expo-router/unstable-native-tabs";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Platform } from "react-native";
import { useColors } from "@/theme/appearance";
import { FONT } from "@/theme/fonts";
import { type AppTabsProps, badgeText, TABS } from "./tabs";

export const AppTabs = ({ unreadCount }: AppTabsProps): ReactElement => {
  const { t } = useTranslation();
  const colors = useColors();
  return (
    <NativeTabs
      backgroundColor={colors.card}
      tintColor={colors.accent}
      iconColor={{ default: colors.muted, selected: colors.accent }}
      indicatorColor={colors.accentTint}
      badgeBackgroundColor={colors.accentFill}
      badgeTextColor={colors.onAccent}
      labelStyle={{ fontFamily: FONT.strong }}
      labelVisibilityMode="labeled"
    >
      {TABS.map(({ route, name, sf, md }) => (
        // On iOS, `Screen` keeps its content clear of the bar.
        <NativeTabs.Trigger
          key={route}
          name={route}
          disableAutomaticContentInsets={Platform.OS === "ios"}
        >
          <NativeTabs.Trigger.Label>{t(`common.tabs.${name}`)}</NativeTabs.Trigger.Label>
          <NativeTabs.Trigger.Icon sf={sf} md={md} />
          {name === "notifications" && unreadCount > 0 && (
            <NativeTabs.Trigger.Badge>{badgeText(unreadCount)}</NativeTabs.Trigger.Badge>
          )}
        </NativeTabs.Trigger>
      ))}
    </NativeTabs>
  );
};
