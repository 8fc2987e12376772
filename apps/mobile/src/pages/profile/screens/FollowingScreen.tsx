import { BY_CURSOR } from "@dfc/client/paging";
import { listFollowingInfiniteOptions } from "@dfc/client/queries";
import { useInfiniteQuery } from "@tanstack/react-query";
import { useLocalSearchParams } from "expo-router";
import UsersIcon from "lucide-react-native/icons/users";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { PeopleList } from "@/shared/people/people-list/PeopleList";
import { Screen } from "@/shared/ui/screen/Screen";

export const FollowingScreen = (): ReactElement => {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useInfiniteQuery({
    ...listFollowingInfiniteOptions({ path: { id } }),
    ...BY_CURSOR,
  });
  return (
    <Screen title={t("profile.following")}>
      <PeopleList query={query} empty={{ icon: UsersIcon, message: t("profile.noFollowing") }} />
    </Screen>
  );
};
