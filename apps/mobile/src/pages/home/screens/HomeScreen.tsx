import { router } from "expo-router";
import FilePenLineIcon from "lucide-react-native/icons/file-pen-line";
import { type ReactElement, Suspense, useDeferredValue } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { FollowingFeed } from "@/pages/home/components/following-feed/FollowingFeed";
import { ForYouFeed } from "@/pages/home/components/for-you-feed/ForYouFeed";
import { PostButton } from "@/pages/home/components/post-button/PostButton";
import { HOME_VIEWS } from "@/pages/home/data/last-view";

import { useHomeView } from "@/pages/home/hooks/useHomeView";
import { paths } from "@/shared/navigation/paths";

import { IconButton } from "@/shared/ui/icon-button/IconButton";
import { Screen } from "@/shared/ui/screen/Screen";
import { Switcher } from "@/shared/ui/switcher/Switcher";
import { CONTENT_WIDTH, SPACE } from "@/theme/scales";

/** The two views whose code is not in the first download. */
type HomeScreenProps = { trending: ReactElement; requests: ReactElement };

export const HomeScreen = (laterViews: HomeScreenProps): ReactElement => {
  const { t } = useTranslation();
  const [view, setView] = useHomeView();
  // The switcher answers the tap at once, and the view follows.
  const shown = useDeferredValue(view) ?? view;
  const views = { forYou: <ForYouFeed />, following: <FollowingFeed />, ...laterViews };
  const options = HOME_VIEWS.map((value) => ({ value, label: t(`home.views.${value}`) }));
  return (
    <Screen
      isTab
      isOpening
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
      <Suspense>{shown && views[shown]}</Suspense>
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
