import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { Attachment } from "@/lib/uploads/attachment";
import { describeUploadFault } from "@/lib/uploads/faults";
import { useUpload } from "@/shared/media-input/useUploadStatus";
import { Notice } from "@/shared/ui/notice/Notice";

type UploadFaultProps = { item: Attachment; name: string; onRemove: () => void };

/** Says why an item stopped. Draws nothing while it is well. */
export const UploadFault = ({ item, name, onRemove }: UploadFaultProps): ReactElement | null => {
  const { t } = useTranslation();
  const { phase, error } = useUpload(item.id);
  if (phase !== "failed" && phase !== "unusable") return null;
  return (
    <Notice
      tone="danger"
      message={t("uploads.fault", { name, reason: describeUploadFault(error) })}
      action={{ label: t("common.remove"), onPress: onRemove }}
    />
  );
};
