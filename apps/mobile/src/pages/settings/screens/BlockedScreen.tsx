import { BY_CURSOR } from "@dfc/client/paging";
import { listBlockedInfiniteOptions } from "@dfc/client/queries";
import { useInfiniteQuery } from "@tanstack/react-query";
import Ban from "lucide-react-native/icons/ban";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useOnlineAction } from "@/shared/hooks/useOnlineAction";
import { Button } from "@/shared/ui/button/Button";
import { Column } from "@/shared/ui/column/Column";
import { Divider } from "@/shared/ui/divider/Divider";
import { PagedList } from "@/shared/ui/paged-list/PagedList";
import { PersonLine } from "@/shared/ui/person-line/PersonLine";
import { Screen } from "@/shared/ui/screen/Screen";
import { Text } from "@/shared/ui/text/Text";
import { useUnblock } from "../hooks/useUnblock";

export const BlockedScreen = (): ReactElement => {
  const { t } = useTranslation();
  const query = useInfiniteQuery({ ...listBlockedInfiniteOptions(), ...BY_CURSOR });
  const { whenOnline } = useOnlineAction();
  const unblock = whenOnline(useUnblock());

  return (
    <Screen title={t("settings.blocked")}>
      <PagedList
        query={query}
        separator={Divider}
        header={
          <Column padding="lg">
            <Text tone="soft">{t("settings.blockedIntro")}</Text>
          </Column>
        }
        renderItem={(person) => (
          <Column padding="lg">
            <PersonLine person={person} isLink={false}>
              <Button
                variant="outlined"
                isCompact
                label={t("settings.unblock")}
                aria-label={t("settings.unblockPerson", { handle: person.handle })}
                onPress={() => unblock(person)}
              />
            </PersonLine>
          </Column>
        )}
        empty={{ icon: Ban, message: t("settings.noneBlocked") }}
      />
    </Screen>
  );
};
