import { reportMutation } from "@dfc/client/queries";
import { REPORT_REASONS, type ReportTarget } from "@dfc/rules/inputs/safety";
import { useMutation } from "@tanstack/react-query";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { invalidate } from "@/lib/api/cache";
import { showToast } from "@/lib/toast";
import { useOnlineAction } from "@/shared/hooks/useOnlineAction";
import { ActionSheet } from "@/shared/ui/action-menu/ActionSheet";

type ReportSheetProps = { target: ReportTarget; isOpen: boolean; onClose: () => void };

export const ReportSheet = ({ target, isOpen, onClose }: ReportSheetProps): ReactElement => {
  const { t } = useTranslation();
  const { whenOnline } = useOnlineAction();
  const { mutate } = useMutation({
    ...reportMutation(),
    onSuccess: () => {
      showToast(t("reports.sent"), "success");
      invalidate("listComments");
    },
  });
  const actions = REPORT_REASONS.map((reason) => ({
    label: t(`reports.reasons.${reason}`),
    hint: t(`reports.hints.${reason}`),
    onPress: whenOnline(() => mutate({ body: { ...target, reason } })),
  }));
  return (
    <ActionSheet
      title={t(`reports.titles.${target.targetType}`)}
      actions={actions}
      isOpen={isOpen}
      onClose={onClose}
    />
  );
};
