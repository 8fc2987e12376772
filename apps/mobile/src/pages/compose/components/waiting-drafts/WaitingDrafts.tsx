import { router } from "expo-router";
import FileText from "lucide-react-native/icons/file-text";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { paths } from "@/shared/navigation/paths";
import { Notice } from "@/shared/ui/notice/Notice";
import { useDrafts } from "../../hooks/useDrafts";

/** Shown on a blank post, which the list of drafts then takes the place of. */
export const WaitingDrafts = (): ReactElement | null => {
  const { t } = useTranslation();
  const { drafts } = useDrafts();
  if (!drafts?.length) return null;
  return (
    <Notice
      icon={FileText}
      message={t("compose.drafts.waiting", { count: drafts.length })}
      action={{ label: t("compose.drafts.open"), onPress: () => router.replace(paths.drafts) }}
    />
  );
};
