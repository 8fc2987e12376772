import type { Comment, Dilemma } from "@dfc/client/types";
import { canCredit } from "@dfc/rules/reputation";
import MessageSquare from "lucide-react-native/icons/message-square";
import Share2 from "lucide-react-native/icons/share-2";
import { type ReactElement, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard } from "react-native";
import { invalidate } from "@/lib/api/cache";
import { useMe } from "@/lib/auth/session";
import { BeforeAfter } from "@/shared/before-after/BeforeAfter";
import { paths } from "@/shared/navigation/paths";
import { shareLink } from "@/shared/navigation/share-link";
import { Group } from "@/shared/ui/group/Group";
import { PagedList } from "@/shared/ui/paged-list/PagedList";
import { Row } from "@/shared/ui/row/Row";
import { Text } from "@/shared/ui/text/Text";
import { useIsWide } from "@/theme/useIsWide";
import { dilemmaKey } from "../../data/dilemma-cache";
import { useCommentFocus } from "../../hooks/useCommentFocus";
import { useMarks } from "../../hooks/useMarks";
import { useThread } from "../../hooks/useThread";
import { CommentButtons } from "../comment-buttons/CommentButtons";
import { CommentComposer, type ComposerHandle } from "../comment-composer/CommentComposer";
import { CommentMenu } from "../comment-menu/CommentMenu";
import { CommentRow } from "../comment-row/CommentRow";
import { DilemmaStory } from "../dilemma-story/DilemmaStory";
import { MilestoneSheet } from "../milestone-sheet/MilestoneSheet";
import { type GalleryHandle, PinnedGallery } from "../pinned-gallery/PinnedGallery";
import { SideBySide } from "../side-by-side/SideBySide";

type DilemmaBodyProps = { dilemma: Dilemma; linkedCommentId: string | undefined };

export const DilemmaBody = ({ dilemma, linkedCommentId }: DilemmaBodyProps): ReactElement => {
  const { t } = useTranslation();
  const myId = useMe().id;
  const isOwner = myId === dilemma.ownerId;
  const isWide = useIsWide();
  const thread = useThread(dilemma.id, linkedCommentId);
  const marks = useMarks(dilemma.id, thread);
  const { list, selectedId, select, goTo } = useCommentFocus(thread, linkedCommentId);
  const gallery = useRef<GalleryHandle>(null);
  const composer = useRef<ComposerHandle>(null);
  const [menu, setMenu] = useState<{ comment: Comment; isOpen: boolean }>();
  const [isMilestoneOpen, setIsMilestoneOpen] = useState(false);
  const advice = marks.comments.filter(({ authorId }) => authorId !== dilemma.ownerId);

  const before = dilemma.media.find(({ kind }) => kind === "photo");
  const result = dilemma.status === "done" && before && dilemma.after && (
    <BeforeAfter before={before} after={dilemma.after} size="large" />
  );
  const pictures = dilemma.media.length > 0 && (
    <PinnedGallery
      ref={gallery}
      items={dilemma.media}
      comments={thread.comments}
      selectedId={selectedId}
      staysInView={isWide && !result}
      onSelect={select}
      onGoToComment={goTo}
    />
  );
  // The result leads, and the pictures that it replaces follow.
  const lead = result || pictures;
  const earlierPictures = result && (
    <Group title={t("dilemma.beforeAfter.start")}>{pictures}</Group>
  );

  const header = (
    <>
      {!isWide && lead}
      <DilemmaStory
        dilemma={dilemma}
        pictures={!isWide && earlierPictures}
        onMovedOn={(status) => setIsMilestoneOpen(status === "done" || advice.length > 0)}
      />
      <Row gap="sm" padding="lg" align="baseline">
        <Text variant="heading" role="heading" aria-level={2}>
          {t("comments.title")}
        </Text>
        <Text variant="mono" tone="muted">
          {dilemma.commentCount > 0 && dilemma.commentCount}
        </Text>
      </Row>
    </>
  );

  const renderComment = (comment: Comment): ReactElement => (
    <CommentRow
      comment={comment}
      dilemma={dilemma}
      isSelected={comment.id === selectedId}
      onShowPin={(mediaId) => {
        select(comment.id);
        gallery.current?.showPinsOn(mediaId);
      }}
      onOpenMenu={
        comment.isDesignerFeedback && comment.authorId === myId
          ? undefined
          : () => setMenu({ comment, isOpen: true })
      }
    >
      <CommentButtons
        comment={comment}
        marks={marks}
        isCreditOffered={isOwner && canCredit(dilemma.status)}
        onReply={() => composer.current?.replyTo(comment)}
      />
    </CommentRow>
  );

  return (
    <SideBySide
      pictures={
        isWide &&
        lead && (
          <>
            {lead}
            {earlierPictures}
          </>
        )
      }
    >
      <PagedList
        ref={list}
        query={thread.query}
        items={marks.comments}
        header={header}
        renderItem={renderComment}
        empty={{
          icon: MessageSquare,
          message: t(isOwner ? "comments.emptyForOwner" : "comments.empty"),
          action:
            isOwner && dilemma.status !== "draft"
              ? {
                  icon: Share2,
                  label: t("dilemma.share"),
                  onPress: () => shareLink(paths.dilemma(dilemma.id), dilemma.title),
                }
              : undefined,
        }}
        onRefresh={() => invalidate(dilemmaKey(dilemma.id), "getComment")}
      />
      {dilemma.status !== "draft" && (
        <CommentComposer
          ref={composer}
          dilemma={dilemma}
          onSent={(comment) => {
            Keyboard.dismiss();
            thread.add(comment);
            goTo(comment.id);
          }}
        />
      )}
      {isOwner && (
        <MilestoneSheet
          dilemma={dilemma}
          advice={advice}
          query={thread.query}
          isOpen={isMilestoneOpen}
          onToggleCredit={marks.toggleCredit}
          onClose={() => setIsMilestoneOpen(false)}
        />
      )}
      {menu && (
        <CommentMenu
          {...menu}
          onClose={() => setMenu({ ...menu, isOpen: false })}
          onDeleted={thread.remove}
        />
      )}
    </SideBySide>
  );
};
