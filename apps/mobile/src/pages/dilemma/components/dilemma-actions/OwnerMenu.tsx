import { deleteDilemmaMutation } from "@dfc/client/queries";
import { useMutation } from "@tanstack/react-query";
import { router } from "expo-router";
import Pencil from "lucide-react-native/icons/pencil";
import Trash from "lucide-react-native/icons/trash";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { invalidate } from "@/lib/api/cache";
import { queryClient } from "@/lib/api/query-client";
import { showToast } from "@/lib/toast";
import { useOnlineAction } from "@/shared/hooks/useOnlineAction";
import { goBack } from "@/shared/navigation/go-back";
import { paths } from "@/shared/navigation/paths";
import { ActionMenu } from "@/shared/ui/action-menu/ActionMenu";
import { askToConfirm } from "@/shared/ui/confirm/confirm";
import { dilemmaKey, dropCards } from "../../data/dilemma-cache";
import { useOpenRequests } from "../../hooks/useOpenRequests";

export const OwnerMenu = ({ id }: { id: string }): ReactElement => {
  const { t } = useTranslation();
  const { whenOnline } = useOnlineAction();
  const [openRequest] = useOpenRequests(id);

  const deletion = useMutation({
    ...deleteDilemmaMutation(),
    onSuccess: () => {
      dropCards(id);
      goBack();
      queryClient.resetQueries({ queryKey: dilemmaKey(id) });
      showToast(t("dilemma.deletion.done"), "success");
    },
    // A request may have been paid for on another device.
    onError: () => void invalidate("listRequests"),
  });
  const askToDelete = async (): Promise<void> => {
    const isConfirmed = await askToConfirm({
      title: t("dilemma.deletion.title"),
      message: t("dilemma.deletion.message"),
      confirmLabel: t("common.delete"),
      isDanger: true,
    });
    if (isConfirmed) deletion.mutate({ path: { id } });
  };
  const explainBlock = async (requestId: string): Promise<void> => {
    const isConfirmed = await askToConfirm({
      title: t("dilemma.deletion.blocked.title"),
      message: t("dilemma.deletion.blocked.message"),
      confirmLabel: t("dilemma.deletion.blocked.action"),
      cancelLabel: t("common.close"),
    });
    if (isConfirmed) router.push(paths.request(requestId));
  };

  return (
    <ActionMenu
      actions={[
        {
          label: t("common.edit"),
          icon: Pencil,
          onPress: whenOnline(() => router.push(paths.editDilemma(id))),
        },
        {
          label: t("common.delete"),
          icon: Trash,
          isDanger: true,
          onPress: openRequest ? () => explainBlock(openRequest.id) : whenOnline(askToDelete),
        },
      ]}
    />
  );
};
