import type { Comment } from "@dfc/client/types";
import BadgeCheck from "lucide-react-native/icons/badge-check";
import Reply from "lucide-react-native/icons/reply";
import ThumbsUp from "lucide-react-native/icons/thumbs-up";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useMe } from "@/lib/auth/session";
import { SPACE } from "@/theme/scales";
import type { Marks } from "../../hooks/useMarks";
import { QuietButton } from "../quiet-button/QuietButton";

type CommentButtonsProps = {
  comment: Comment;
  marks: Marks;
  isCreditOffered: boolean;
  onReply: () => void;
};

export const CommentButtons = ({
  comment,
  marks,
  isCreditOffered,
  onReply,
}: CommentButtonsProps): ReactElement => {
  const { t } = useTranslation();
  const isMine = useMe().id === comment.authorId;
  const { helpfulCount: count, isMarkedHelpful, isCredited } = comment;
  return (
    <View style={styles.buttons}>
      {(!isMine || count > 0) && (
        <QuietButton
          role="checkbox"
          aria-checked={isMarkedHelpful}
          icon={ThumbsUp}
          text={count > 0 ? t("comments.helpfulCount", { count }) : t("comments.helpful")}
          tone={isMarkedHelpful ? "accent" : "soft"}
          isDisabled={isMine}
          style={styles.readable}
          onPress={() => marks.toggleHelpful(comment)}
        />
      )}
      <QuietButton icon={Reply} text={t("comments.reply")} onPress={onReply} />
      {isCreditOffered && !isMine && (
        <QuietButton
          role="checkbox"
          aria-checked={isCredited}
          icon={BadgeCheck}
          text={t("comments.credit")}
          tone={isCredited ? "success" : "soft"}
          onPress={() => marks.toggleCredit(comment)}
        />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  buttons: { flexDirection: "row", flexWrap: "wrap", columnGap: SPACE.lg },
  readable: { opacity: 1 },
});
