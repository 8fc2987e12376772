import { useInfiniteQuery } from "@tanstack/react-query";
import { router } from "expo-router";
import SofaIcon from "lucide-react-native/icons/sofa";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { POST_BUTTON_SPACE } from "@/pages/home/components/post-button/PostButton";
import { FEED_QUERIES } from "@/pages/home/data/feeds";
import { DilemmaList } from "@/shared/cards/dilemma-list/DilemmaList";
import { paths } from "@/shared/navigation/paths";

export const ForYouFeed = (): ReactElement => {
  const { t } = useTranslation();
  const query = useInfiniteQuery(FEED_QUERIES.forYou());
  const action = { label: t("home.editInterests"), onPress: () => router.push(paths.interests) };
  return (
    <DilemmaList
      query={query}
      endSpace={POST_BUTTON_SPACE}
      empty={{ icon: SofaIcon, message: t("home.forYouEmpty"), action }}
    />
  );
};
