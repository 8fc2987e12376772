import { deleteCommentMutation } from "@dfc/client/queries";
import type { Comment } from "@dfc/client/types";
import { useMutation } from "@tanstack/react-query";
import Flag from "lucide-react-native/icons/flag";
import Trash from "lucide-react-native/icons/trash";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { invalidate } from "@/lib/api/cache";
import { useMe } from "@/lib/auth/session";
import { useOnlineAction } from "@/shared/hooks/useOnlineAction";
import { ReportSheet } from "@/shared/reports/report-sheet/ReportSheet";
import { ActionSheet } from "@/shared/ui/action-menu/ActionSheet";
import { askToConfirm } from "@/shared/ui/confirm/confirm";
import { dilemmaKey } from "../../data/dilemma-cache";

type CommentMenuProps = {
  comment: Comment;
  isOpen: boolean;
  onClose: () => void;
  onDeleted: (commentId: string) => void;
};

/** One sheet serves every comment in the list. */
export const CommentMenu = ({
  comment,
  isOpen,
  onClose,
  onDeleted,
}: CommentMenuProps): ReactElement => {
  const { t } = useTranslation();
  const { whenOnline } = useOnlineAction();
  const isMine = useMe().id === comment.authorId;
  const [isReporting, setIsReporting] = useState(false);
  const deletion = useMutation({
    ...deleteCommentMutation(),
    onSuccess: (_, { path }) => {
      onDeleted(path.id);
      invalidate(dilemmaKey(comment.dilemmaId));
    },
  });

  const askToDelete = async (): Promise<void> => {
    const isConfirmed = await askToConfirm({
      title: t("comments.deletion.title"),
      message: t("comments.deletion.message"),
      confirmLabel: t("common.delete"),
      isDanger: true,
    });
    if (isConfirmed) deletion.mutate({ path: { id: comment.id } });
  };

  return (
    <>
      <ActionSheet
        title={t("comments.actions")}
        isOpen={isOpen}
        onClose={onClose}
        actions={[
          isMine && {
            label: t("common.delete"),
            icon: Trash,
            isDanger: true,
            onPress: whenOnline(askToDelete),
          },
          !isMine && {
            label: t("reports.report"),
            icon: Flag,
            onPress: () => setIsReporting(true),
          },
        ]}
      />
      <ReportSheet
        target={{ targetType: "comment", targetId: comment.id }}
        isOpen={isReporting}
        onClose={() => setIsReporting(false)}
      />
    </>
  );
};
