import { BY_CURSOR } from "@dfc/client/paging";
import { listFollowersInfiniteOptions, removeFollowerMutation } from "@dfc/client/queries";
import type { Person } from "@dfc/client/types";
import { useInfiniteQuery, useMutation } from "@tanstack/react-query";
import { useLocalSearchParams } from "expo-router";
import UsersIcon from "lucide-react-native/icons/users";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { invalidate } from "@/lib/api/cache";
import { useMe } from "@/lib/auth/session";
import { useOnlineAction } from "@/shared/hooks/useOnlineAction";
import { PeopleList } from "@/shared/people/people-list/PeopleList";
import { Button } from "@/shared/ui/button/Button";
import { askToConfirm } from "@/shared/ui/confirm/confirm";
import { Screen } from "@/shared/ui/screen/Screen";

export const FollowersScreen = (): ReactElement => {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const isMine = useMe().id === id;
  const { whenOnline } = useOnlineAction();
  const query = useInfiniteQuery({
    ...listFollowersInfiniteOptions({ path: { id } }),
    ...BY_CURSOR,
  });
  const { mutate } = useMutation({
    ...removeFollowerMutation(),
    onSuccess: () => invalidate("listFollowers", "getProfile"),
  });

  const askToRemove = whenOnline(async ({ id: followerId, handle }: Person): Promise<void> => {
    const question = {
      title: t("profile.removeFollower", { handle }),
      message: t("profile.removeFollowerHint"),
      confirmLabel: t("common.remove"),
    };
    if (await askToConfirm(question)) mutate({ path: { id: followerId } });
  });

  return (
    <Screen title={t("profile.followers")}>
      <PeopleList
        query={query}
        empty={{ icon: UsersIcon, message: t("profile.noFollowers") }}
        actionFor={(person) =>
          isMine && (
            <Button
              isCompact
              variant="outlined"
              label={t("common.remove")}
              onPress={() => askToRemove(person)}
            />
          )
        }
      />
    </Screen>
  );
};
