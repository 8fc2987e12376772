import { BY_CURSOR } from "@dfc/client/paging";
import { getProfileOptions, listUserDilemmasInfiniteOptions } from "@dfc/client/queries";
import { useInfiniteQuery, useQuery } from "@tanstack/react-query";
import { router, useLocalSearchParams } from "expo-router";
import SettingsIcon from "lucide-react-native/icons/settings";
import Share2Icon from "lucide-react-native/icons/share-2";
import SofaIcon from "lucide-react-native/icons/sofa";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { invalidate } from "@/lib/api/cache";
import { useMe } from "@/lib/auth/session";
import { ProfileHeader } from "@/pages/profile/components/profile-header/ProfileHeader";
import { SafetyMenu } from "@/pages/profile/components/safety-menu/SafetyMenu";
import { DilemmaList } from "@/shared/cards/dilemma-list/DilemmaList";
import { paths } from "@/shared/navigation/paths";
import { shareLink } from "@/shared/navigation/share-link";
import { IconButton } from "@/shared/ui/icon-button/IconButton";
import { QueryBoundary } from "@/shared/ui/query-boundary/QueryBoundary";
import { Screen } from "@/shared/ui/screen/Screen";

/** With no `id` in the address, it is the Profile tab. */
export const ProfileScreen = (): ReactElement => {
  const { t } = useTranslation();
  const me = useMe();
  const params = useLocalSearchParams<{ id?: string }>();
  const path = { id: params.id ?? me.id };
  const isMine = path.id === me.id;
  const query = useQuery({
    ...getProfileOptions({ path }),
    placeholderData: isMine ? me : undefined,
  });
  const dilemmas = useInfiniteQuery({ ...listUserDilemmasInfiniteOptions({ path }), ...BY_CURSOR });
  const person = query.data;

  const actions = person && (
    <>
      <IconButton
        icon={Share2Icon}
        label={t("profile.share")}
        onPress={() => shareLink(paths.person(person.id), `@${person.handle}`)}
      />
      {isMine ? (
        <IconButton
          icon={SettingsIcon}
          label={t("profile.settings")}
          onPress={() => router.push(paths.settings)}
        />
      ) : (
        <SafetyMenu person={person} />
      )}
    </>
  );
  const empty = isMine
    ? {
        icon: SofaIcon,
        message: t("profile.noOwnDilemmas"),
        action: { label: t("profile.postFirst"), onPress: () => router.push(paths.compose) },
      }
    : { icon: SofaIcon, message: t("profile.noDilemmas") };

  return (
    <Screen isTab={!params.id} width="wide" title={t("profile.title")} actions={actions}>
      <QueryBoundary query={query}>
        {(profile) => (
          <DilemmaList
            query={dilemmas}
            empty={empty}
            header={<ProfileHeader profile={profile} isMine={isMine} />}
            onRefresh={() =>
              invalidate("getProfile", "getReputation", "listPortfolio", "listReviews")
            }
          />
        )}
      </QueryBoundary>
    </Screen>
  );
};
