import { declineRequestMutation } from "@dfc/client/queries";
import { declineInput } from "@dfc/rules/inputs/request";
import { TEXT_LIMITS } from "@dfc/rules/limits";
import { useMutation } from "@tanstack/react-query";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useOnlineAction } from "@/shared/hooks/useOnlineAction";
import { SHOW_NEW_STANDING } from "@/shared/requests/request-changes";
import { Button } from "@/shared/ui/button/Button";
import { Text } from "@/shared/ui/text/Text";
import { TextField } from "@/shared/ui/text-field/TextField";
import { useUnsentText } from "../../hooks/useUnsentText";

export const DeclineForm = ({ requestId: id }: { requestId: string }): ReactElement => {
  const { t } = useTranslation();
  const { whenOnline } = useOnlineAction();
  const [reason, setReason] = useUnsentText(id, "reason");
  const declining = useMutation({ ...declineRequestMutation(), ...SHOW_NEW_STANDING });
  const { data: body, error } = declineInput.safeParse({ reason });
  return (
    <>
      <Text tone="soft">{t("requests.decline.message")}</Text>
      <TextField
        label={t("requests.decline.reason")}
        value={reason}
        onChangeText={setReason}
        limit={TEXT_LIMITS.declineReason}
        error={error?.issues[0]?.message}
        multiline
      />
      <Button
        variant="danger"
        label={t("requests.decline.confirm")}
        isBusy={declining.isPending}
        isDisabled={!body}
        onPress={whenOnline(() => body && declining.mutate({ path: { id }, body }))}
      />
    </>
  );
};
