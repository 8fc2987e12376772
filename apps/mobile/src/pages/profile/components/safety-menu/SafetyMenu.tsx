import { blockMutation } from "@dfc/client/queries";
import type { Person } from "@dfc/client/types";
import { useMutation } from "@tanstack/react-query";
import BanIcon from "lucide-react-native/icons/ban";
import FlagIcon from "lucide-react-native/icons/flag";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { forgetQueries } from "@/lib/api/cache";
import { showToast } from "@/lib/toast";
import { useOnlineAction } from "@/shared/hooks/useOnlineAction";
import { goBack } from "@/shared/navigation/go-back";
import { ReportSheet } from "@/shared/reports/report-sheet/ReportSheet";
import { ActionMenu } from "@/shared/ui/action-menu/ActionMenu";
import { askToConfirm } from "@/shared/ui/confirm/confirm";

export const SafetyMenu = ({ person: { id, handle } }: { person: Person }): ReactElement => {
  const { t } = useTranslation();
  const { whenOnline } = useOnlineAction();
  const [isReporting, setIsReporting] = useState(false);
  const { mutate } = useMutation({
    ...blockMutation(),
    onSuccess: () => {
      showToast(t("profile.blocked", { handle }), "success");
      goBack();
      forgetQueries();
    },
  });
  const askToBlock = async (): Promise<void> => {
    const question = {
      title: t("profile.blockQuestion", { handle }),
      message: t("profile.blockHint"),
      confirmLabel: t("profile.block"),
      isDanger: true,
    };
    if (await askToConfirm(question)) mutate({ path: { id } });
  };
  return (
    <>
      <ActionMenu
        actions={[
          { label: t("reports.report"), icon: FlagIcon, onPress: () => setIsReporting(true) },
          {
            label: t("profile.block"),
            icon: BanIcon,
            isDanger: true,
            onPress: whenOnline(askToBlock),
          },
        ]}
      />
      <ReportSheet
        target={{ targetType: "user", targetId: id }}
        isOpen={isReporting}
        onClose={() => setIsReporting(false)}
      />
    </>
  );
};
