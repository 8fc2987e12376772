import { useTranslation } from "react-i18next";
import { useOnlineAction } from "@/shared/hooks/useOnlineAction";
import { useUploadStatus } from "@/shared/media-input/useUploadStatus";
import type { NoticeProps } from "@/shared/ui/notice/Notice";
import { type FieldName, faultyFields } from "../form/steps";
import { attachmentsOf, type ComposeValues } from "../form/values";
import type { Steps } from "./useSteps";

/** "Check: Title, Room." */
export const useFaultSummary = (): ((fields: FieldName[]) => string) => {
  const { t } = useTranslation();
  return (fields) =>
    t("compose.check", { fields: fields.map((field) => t(`compose.fields.${field}`)).join(", ") });
};

/** Why the post can't be sent yet, with the way to put it right. Undefined once it can. */
export const useBlocker = (values: ComposeValues, steps: Steps): NoticeProps | undefined => {
  const { t } = useTranslation();
  const summarise = useFaultSummary();
  const { isOffline } = useOnlineAction();
  const { blocker, stuck } = useUploadStatus(attachmentsOf(values));
  const fields = faultyFields(values);
  const [field] = fields;

  const fixable = (message: string, onPress: () => void): NoticeProps => ({
    message,
    tone: "warning",
    action: { label: t("compose.fix"), onPress },
  });

  if (field) return fixable(summarise(fields), () => steps.fix(field));
  if (blocker && stuck) {
    const isInPoll = values.media.every(({ id }) => id !== stuck.id);
    return fixable(blocker, () => steps.revise(isInPoll ? "poll" : "media"));
  }
  if (isOffline) return { message: t("compose.offline") };
  return blocker === undefined ? undefined : { message: blocker };
};
