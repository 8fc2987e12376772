import { cancelRequestMutation } from "@dfc/client/queries";
import { useMutation } from "@tanstack/react-query";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useTill } from "@/lib/billing/useTill";
import { useOnlineAction } from "@/shared/hooks/useOnlineAction";
import { SHOW_NEW_STANDING } from "@/shared/requests/request-changes";
import { Button } from "@/shared/ui/button/Button";
import { askToConfirm } from "@/shared/ui/confirm/confirm";

export const CancelButton = ({ requestId: id }: { requestId: string }): ReactElement => {
  const { t } = useTranslation();
  const { whenOnline } = useOnlineAction();
  const isAppStore = useTill()?.billing.store === "app_store";
  const cancelling = useMutation({ ...cancelRequestMutation(), ...SHOW_NEW_STANDING });
  const cancel = async (): Promise<void> => {
    const isSure = await askToConfirm({
      title: t("requests.cancel.title"),
      message: t(isAppStore ? "requests.cancel.appleMessage" : "requests.cancel.message"),
      confirmLabel: t("requests.cancel.confirm"),
      cancelLabel: t("requests.cancel.keep"),
      isDanger: true,
    });
    if (isSure) cancelling.mutate({ path: { id } });
  };
  return (
    <Button
      variant="danger"
      label={t("requests.cancel.action")}
      isBusy={cancelling.isPending}
      onPress={whenOnline(cancel)}
    />
  );
};
