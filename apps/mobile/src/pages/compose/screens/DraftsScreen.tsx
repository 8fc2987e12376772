import { router } from "expo-router";
import FileText from "lucide-react-native/icons/file-text";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useMe } from "@/lib/auth/session";
import { paths } from "@/shared/navigation/paths";
import { Button } from "@/shared/ui/button/Button";
import { Column } from "@/shared/ui/column/Column";
import { Screen } from "@/shared/ui/screen/Screen";
import { StateView } from "@/shared/ui/state-view/StateView";
import { Text } from "@/shared/ui/text/Text";
import { DraftRow } from "../components/draft-row/DraftRow";
import { type Draft, discardDraft } from "../data/drafts";
import { confirmDiscard } from "../hooks/confirm-discard";
import { useDrafts } from "../hooks/useDrafts";

export const DraftsScreen = (): ReactElement => {
  const { t } = useTranslation();
  const me = useMe();
  const { drafts, reload } = useDrafts();

  const discard = async (draft: Draft): Promise<void> => {
    if (!(await confirmDiscard(draft.isEdit ? "changes" : "draft"))) return;
    await discardDraft(me.id, draft);
    reload();
  };

  return (
    <Screen
      title={t("compose.drafts.title")}
      isScroll
      footer={
        <Button label={t("compose.drafts.start")} onPress={() => router.push(paths.compose)} />
      }
    >
      {drafts?.length === 0 && <StateView icon={FileText} message={t("compose.drafts.empty")} />}
      {Boolean(drafts?.length) && (
        <Column gap="lg">
          {drafts?.map((draft) => (
            <DraftRow key={draft.id} draft={draft} onDiscard={() => discard(draft)} />
          ))}
          <Text variant="small" tone="muted">
            {t("compose.drafts.note")}
          </Text>
        </Column>
      )}
    </Screen>
  );
};
