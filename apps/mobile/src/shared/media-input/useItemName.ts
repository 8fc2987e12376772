import { useTranslation } from "react-i18next";
import type { Attachment } from "@/lib/uploads/attachment";

/** "Photo 2" or "Video 3", by its place in the list. */
export const useItemName = (): ((item: Attachment, index: number) => string) => {
  const { t } = useTranslation();
  return ({ kind }, index) => t(`uploads.names.${kind}`, { number: index + 1 });
};
