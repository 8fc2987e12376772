import { answerInvitationMutation } from "@dfc/client/queries";
import type { Reputation } from "@dfc/client/types";
import { useMutation } from "@tanstack/react-query";
import { router } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { optimistic, patchCache } from "@/lib/api/cache";
import { useOnlineAction } from "@/shared/hooks/useOnlineAction";
import { paths } from "@/shared/navigation/paths";
import { Button } from "@/shared/ui/button/Button";
import { Column } from "@/shared/ui/column/Column";
import { Panel } from "@/shared/ui/panel/Panel";
import { Text } from "@/shared/ui/text/Text";

/** Either answer is the last time that it shows, on any device. */
export const DesignerInvitation = (): ReactElement => {
  const { t } = useTranslation();
  const { whenOnline } = useOnlineAction();
  const { mutate } = useMutation({
    ...answerInvitationMutation(),
    ...optimistic(() =>
      patchCache<Reputation>("getReputation", (old) => ({ ...old, isInvited: false })),
    ),
  });
  const accept = (): void => {
    mutate({});
    router.push(paths.designerSettings);
  };
  return (
    <Panel variant="accent">
      <Text variant="heading" role="heading">
        {t("reputation.invitation.title")}
      </Text>
      <Text tone="soft">{t("reputation.invitation.message")}</Text>
      <Column gap="xs">
        <Button label={t("reputation.invitation.accept")} onPress={whenOnline(accept)} />
        <Button
          variant="bare"
          label={t("reputation.invitation.decline")}
          onPress={whenOnline(() => mutate({}))}
        />
      </Column>
    </Panel>
  );
};
