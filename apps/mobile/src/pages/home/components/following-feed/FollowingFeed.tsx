import { useInfiniteQuery } from "@tanstack/react-query";
import { router } from "expo-router";
import UsersIcon from "lucide-react-native/icons/users";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { POST_BUTTON_SPACE } from "@/pages/home/components/post-button/PostButton";
import { FEED_QUERIES } from "@/pages/home/data/feeds";
import { DilemmaList } from "@/shared/cards/dilemma-list/DilemmaList";
import { paths } from "@/shared/navigation/paths";

export const FollowingFeed = (): ReactElement => {
  const { t } = useTranslation();
  const query = useInfiniteQuery(FEED_QUERIES.following());
  const action = {
    label: t("home.findPeople"),
    onPress: () => router.navigate(paths.peopleSearch),
  };
  return (
    <DilemmaList
      query={query}
      endSpace={POST_BUTTON_SPACE}
      empty={{ icon: UsersIcon, message: t("home.followingEmpty"), action }}
    />
  );
};
