import { deleteDilemmaMutation } from "@dfc/client/queries";
import type { Dilemma } from "@dfc/client/types";
import { useMutation } from "@tanstack/react-query";
import { router } from "expo-router";
import Flag from "lucide-react-native/icons/flag";
import Pencil from "lucide-react-native/icons/pencil";
import Share2 from "lucide-react-native/icons/share-2";
import Trash from "lucide-react-native/icons/trash";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { queryClient } from "@/lib/api/query-client";
import { useMe } from "@/lib/auth/session";
import { showToast } from "@/lib/toast";
import { useOnlineAction } from "@/shared/hooks/useOnlineAction";
import { goBack } from "@/shared/navigation/go-back";
import { paths } from "@/shared/navigation/paths";
import { shareLink } from "@/shared/navigation/share-link";
import { ReportSheet } from "@/shared/reports/report-sheet/ReportSheet";
import { ActionMenu } from "@/shared/ui/action-menu/ActionMenu";
import { askToConfirm } from "@/shared/ui/confirm/confirm";
import { IconButton } from "@/shared/ui/icon-button/IconButton";
import { Row } from "@/shared/ui/row/Row";
import { dilemmaKey, dropCards } from "../../data/dilemma-cache";

export const DilemmaActions = ({ dilemma }: { dilemma: Dilemma }): ReactElement => {
  const { t } = useTranslation();
  const { whenOnline } = useOnlineAction();
  const { id, title } = dilemma;
  const isOwner = useMe().id === dilemma.ownerId;
  const [isReporting, setIsReporting] = useState(false);

  const deletion = useMutation({
    ...deleteDilemmaMutation(),
    onSuccess: () => {
      dropCards(id);
      goBack();
      queryClient.resetQueries({ queryKey: dilemmaKey(id) });
      showToast(t("dilemma.deletion.done"), "success");
    },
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

  return (
    <Row>
      <IconButton
        icon={Share2}
        label={t("common.share")}
        onPress={() => shareLink(paths.dilemma(id), title)}
      />
      <ActionMenu
        actions={[
          isOwner && {
            label: t("common.edit"),
            icon: Pencil,
            onPress: whenOnline(() => router.push(paths.editDilemma(id))),
          },
          isOwner && {
            label: t("common.delete"),
            icon: Trash,
            isDanger: true,
            onPress: whenOnline(askToDelete),
          },
          !isOwner && {
            label: t("reports.report"),
            icon: Flag,
            onPress: () => setIsReporting(true),
          },
        ]}
      />
      <ReportSheet
        target={{ targetType: "dilemma", targetId: id }}
        isOpen={isReporting}
        onClose={() => setIsReporting(false)}
      />
    </Row>
  );
};
