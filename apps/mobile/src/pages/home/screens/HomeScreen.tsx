import { router } from "expo-router";
import FilePenLineIcon from "lucide-react-native/icons/file-pen-line";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { FollowingFeed } from "@/pages/home/components/following-feed/FollowingFeed";
import { ForYouFeed } from "@/pages/home/components/for-you-feed/ForYouFeed";
import { POST_BUTTON_SPACE, PostButton } from "@/pages/home/components/post-button/PostButton";
import { TrendList } from "@/pages/home/components/trend-list/TrendList";
import { HOME_VIEWS, useHomeView } from "@/pages/home/hooks/useHomeView";
import { paths } from "@/shared/navigation/paths";
import { RequestsView } from "@/shared/requests/requests-view/RequestsView";
import { IconButton } from "@/shared/ui/icon-button/IconButton";
import { Screen } from "@/shared/ui/screen/Screen";
import { Switcher } from "@/shared/ui/switcher/Switcher";
import { CONTENT_WIDTH, SPACE } from "@/theme/scales";

export const HomeScreen = (): ReactElement => {
  const { t } = useTranslation();
  const [view, setView] = useHomeView();
  const options = HOME_VIEWS.map((value) => ({ value, label: t(`home.views.${value}`) }));
  return (
    <Screen
      isTab
      width="wide"
      title={t("common.tabs.home")}
      actions={
        <IconButton
          icon={FilePenLineIcon}
          label={t("home.drafts")}
          onPress={() => router.push(paths.drafts)}
        />
      }
    >
      {view && (
        <View style={styles.switcher}>
          <Switcher
            label={t("home.views.label")}
            options={options}
            value={view}
            onChange={setView}
          />
        </View>
      )}
      {view === "forYou" && <ForYouFeed />}
      {view === "following" && <FollowingFeed />}
      {view === "trending" && <TrendList />}
      {view === "requests" && <RequestsView endSpace={POST_BUTTON_SPACE} />}
      <PostButton />
    </Screen>
  );
};

const styles = StyleSheet.create({
  switcher: {
    paddingHorizontal: SPACE.lg,
    paddingBottom: SPACE.md,
    maxWidth: CONTENT_WIDTH.narrow,
  },
});
