import type { Comment, Dilemma } from "@dfc/client/types";
import BadgeCheck from "lucide-react-native/icons/badge-check";
import Ellipsis from "lucide-react-native/icons/ellipsis";
import EyeOff from "lucide-react-native/icons/eye-off";
import PenTool from "lucide-react-native/icons/pen-tool";
import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useFormat } from "@/lib/i18n/useFormat";
import { AnnotatedGallery } from "@/shared/annotations/annotated-gallery/AnnotatedGallery";
import { useNow } from "@/shared/hooks/useNow";
import { Badge } from "@/shared/ui/badge/Badge";
import { Column } from "@/shared/ui/column/Column";
import { IconButton } from "@/shared/ui/icon-button/IconButton";
import { PersonLine } from "@/shared/ui/person-line/PersonLine";
import { Row } from "@/shared/ui/row/Row";
import { Tap } from "@/shared/ui/tap/Tap";
import { Text } from "@/shared/ui/text/Text";
import { BORDER, SPACE } from "@/theme/scales";
import { themed } from "@/theme/themed";
import { PinSpot } from "../pin-spot/PinSpot";

type CommentRowProps = {
  comment: Comment;
  dilemma: Pick<Dilemma, "ownerId" | "media">;
  isSelected: boolean;
  onShowPin: (mediaId: string) => void;
  /** Absent when the viewer can do nothing more with this comment. */
  onOpenMenu: (() => void) | undefined;
  /** The buttons under the text. */
  children: ReactNode;
};

export const CommentRow = ({
  comment,
  dilemma,
  isSelected,
  onShowPin,
  onOpenMenu,
  children,
}: CommentRowProps): ReactElement => {
  const { t } = useTranslation();
  const styles = useStyles();
  const { ago } = useFormat();
  const now = useNow();
  const { author, pin, isDesignerFeedback, isCredited, hidden } = comment;
  const photoIndex = dilemma.media.findIndex(({ id }) => id === pin?.mediaId);
  const photo = dilemma.media[photoIndex];
  const facts = [author.id === dilemma.ownerId && t("comments.owner"), ago(comment.createdAt, now)];

  return (
    <Column
      role="article"
      aria-label={t("comments.by", { handle: author.handle })}
      aria-current={isSelected}
      style={[
        styles.row,
        comment.parentId ? styles.reply : styles.first,
        isDesignerFeedback && styles.paid,
        isSelected && styles.selected,
      ]}
    >
      <Column gap="xs" style={comment.parentId ? styles.replyRule : styles.padded}>
        {(isDesignerFeedback || isCredited || hidden) && (
          <Row gap="sm" canWrap style={styles.spaced}>
            {isDesignerFeedback && (
              <Badge variant="solid" icon={PenTool} label={t("comments.designerFeedback")} />
            )}
            {isCredited && <Badge tone="success" icon={BadgeCheck} label={t("comments.used")} />}
            {hidden && <Badge tone="danger" icon={EyeOff} label={t("comments.hidden")} />}
          </Row>
        )}
        <PersonLine
          person={author}
          size={comment.parentId ? "sm" : "md"}
          detail={facts.filter(Boolean).join(" · ")}
        >
          {onOpenMenu && (
            <IconButton
              icon={Ellipsis}
              tone="muted"
              label={t("comments.actions")}
              style={styles.menu}
              onPress={() => onOpenMenu()}
            />
          )}
        </PersonLine>
        <Row gap="md" align="flex-start">
          <Text selectable style={styles.body}>
            {comment.body}
          </Text>
          {pin && photo && (
            <Tap
              label={t("comments.pin.show", { number: photoIndex + 1 })}
              onPress={() => onShowPin(photo.id)}
            >
              <PinSpot media={photo} at={pin} />
            </Tap>
          )}
        </Row>
        {comment.images.length > 0 && (
          // Rows are recycled, and the photo chosen in one must not carry over to the next.
          <Column key={comment.id} style={styles.spaced}>
            <AnnotatedGallery images={comment.images} />
          </Column>
        )}
        {children}
      </Column>
    </Column>
  );
};

const useStyles = themed((colors) => ({
  row: { paddingHorizontal: SPACE.lg },
  first: { borderTopWidth: 1, borderColor: colors.softRule },
  padded: { paddingTop: SPACE.md, paddingBottom: SPACE.xs },
  reply: { paddingLeft: SPACE.lg + SPACE.lg + SPACE.xs },
  replyRule: { paddingLeft: SPACE.lg, borderLeftWidth: BORDER, borderColor: colors.softRule },
  paid: { backgroundColor: colors.card },
  selected: { backgroundColor: colors.accentTint },
  spaced: { paddingVertical: SPACE.xs },
  menu: { marginRight: -SPACE.md },
  body: { flex: 1 },
}));
