import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { Icon } from "@/shared/ui/icon/Icon";
import { Row } from "@/shared/ui/row/Row";
import { Tap } from "@/shared/ui/tap/Tap";
import { Text } from "@/shared/ui/text/Text";
import { Wordmark } from "@/shared/ui/wordmark/Wordmark";
import { BAR_HEIGHT, CONTENT_WIDTH, RADIUS, SPACE } from "@/theme/scales";
import { themed } from "@/theme/themed";
import { useIsWide } from "@/theme/useIsWide";
import { type AppTabsProps, badgeText, TABS } from "./tabs";

type TabBarProps = AppTabsProps & { activeRoute?: string; onSelect: (route: string) => void };

/** The web's tabs: along the bottom, or along the top of a wide window. */
export const TabBar = ({ activeRoute, unreadCount, onSelect }: TabBarProps): ReactElement => {
  const { t } = useTranslation();
  const styles = useStyles();
  const isWide = useIsWide();
  const { bottom } = useSafeAreaInsets();

  return (
    <View
      role="navigation"
      style={[styles.bar, isWide ? styles.top : [styles.bottom, { paddingBottom: bottom }]]}
    >
      <Row justify="space-between" style={isWide && styles.measure}>
        {isWide && <Wordmark />}
        <Row role="tablist" isFill={!isWide}>
          {TABS.map(({ route, name, icon }) => {
            const isActive = route === activeRoute;
            const tone = isActive ? "accent" : "muted";
            const label = t(`common.tabs.${name}`);
            const count = name === "notifications" ? unreadCount : 0;
            return (
              <Tap
                key={route}
                role="tab"
                doesLeave
                label={count > 0 ? t("common.tabs.unread", { label, count }) : label}
                aria-selected={isActive}
                style={[styles.tab, isWide ? styles.wideTab : styles.narrowTab]}
                onPress={() => onSelect(route)}
              >
                <View>
                  <Icon icon={icon} tone={tone} />
                  {count > 0 && (
                    <Text variant="strong" tone="onAccent" align="center" style={styles.count}>
                      {badgeText(count)}
                    </Text>
                  )}
                </View>
                <Text
                  variant="strong"
                  tone={tone}
                  numberOfLines={1}
                  style={!isWide && styles.smallLabel}
                >
                  {label}
                </Text>
              </Tap>
            );
          })}
        </Row>
      </Row>
    </View>
  );
};

const useStyles = themed((colors) => ({
  bar: { backgroundColor: colors.card, borderColor: colors.softRule },
  top: { borderBottomWidth: 1 },
  bottom: { borderTopWidth: 1 },
  measure: {
    width: "100%",
    maxWidth: CONTENT_WIDTH.wide,
    alignSelf: "center",
    paddingLeft: SPACE.lg,
  },
  tab: { minHeight: BAR_HEIGHT, alignItems: "center" },
  narrowTab: { flex: 1, minWidth: 0, gap: 2 },
  wideTab: { flexDirection: "row", gap: SPACE.md, paddingHorizontal: SPACE.lg },
  smallLabel: { fontSize: 11, lineHeight: 14 },
  count: {
    position: "absolute",
    top: -SPACE.xs,
    right: -SPACE.sm,
    minWidth: SPACE.lg,
    paddingHorizontal: SPACE.xs,
    fontSize: 10,
    lineHeight: SPACE.lg,
    backgroundColor: colors.accentFill,
    borderRadius: RADIUS.round,
  },
}));
