import { randomUUID } from "node:crypto";
import { isDeepStrictEqual } from "node:util";
import type { CommentInput } from "@dfc/rules/inputs/comment";
import { eq, sql } from "drizzle-orm";
import { notifyCommenter, writeAndNotify } from "#domains/notifications/notify";
import { batchedStatement } from "#lib/database/batched";
import { violates } from "#lib/database/failures";
import { NOW, param } from "#lib/database/statements";
import type { Context } from "#shared/context";
import { found, Refusal } from "#shared/refusal";
import type { Viewer } from "#shared/viewer";
import { asViewer, canSeeComment, canSeeDilemma } from "#shared/visibility";
import { getComment } from "./reading";
import { type CommentRow, comments, THREAD_RANKS } from "./tables";
import type { CommentView } from "./views";

/** The thread that a reply joins. An answer to a reply joins the same thread: there is one level. */
type Thread = { parentId: string; parentSeq: number; threadRank: number; answeredId: string };

type Target = {
  ownerId: string;
  isPublished: boolean;
  isPinOnPhoto: boolean;
  thread: Thread | null;
};

const selectTarget = batchedStatement<Target>(sql`
  select owner_id as "ownerId", published_at is not null as "isPublished",
    exists (select from media_items
      where media_items.id = ${param("pinMediaId", "uuid")} and parent_type = 'dilemma'
      and parent_id = dilemmas.id and kind = 'photo' and media_items.deleted_at is null) as "isPinOnPhoto",
    (select json_build_object(
        'parentId', coalesce(comments.parent_id, comments.id), 'parentSeq', coalesce(parent_seq, seq),
        'threadRank', thread_rank, 'answeredId', author_id)
      from comments where comments.id = ${param("parentId", "uuid")}
      and comments.dilemma_id = dilemmas.id and ${canSeeComment()}) as thread
  from dilemmas where dilemmas.id = ${param("dilemmaId", "uuid")} and ${canSeeDilemma()}`);

const insertAndNotify = writeAndNotify(sql`
  insert into comments (id, dilemma_id, author_id, parent_id, parent_seq, thread_rank, body, pin, created_at)
  values (${param("id", "uuid")}, ${param("dilemmaId", "uuid")}, ${param("authorId", "uuid")},
    ${param("parentId", "uuid")}, ${param("parentSeq", "bigint")}, ${param("threadRank", "smallint")},
    ${param("body", "text")}, ${param("pin", "jsonb")}, ${NOW})`);

const NEW_THREAD = { parentId: null, parentSeq: null, threadRank: THREAD_RANKS.other };

/** Tells those who have the dilemma on screen that this comment came, went or changed. */
export const announceComment = (
  ctx: Context,
  comment: Pick<CommentRow, "id" | "dilemmaId" | "authorId">,
  ownerId: string,
): void =>
  ctx.signals.send({
    kind: "comment",
    commentId: comment.id,
    dilemmaId: comment.dilemmaId,
    authorId: comment.authorId,
    ownerId,
  });

export const addComment = async (
  ctx: Context,
  viewer: Viewer,
  dilemmaId: string,
  { id = randomUUID(), body, pin = null, parentId = null }: CommentInput,
): Promise<CommentView> => {
  const { ownerId, isPublished, isPinOnPhoto, thread } = found(
    await selectTarget(ctx, {
      dilemmaId,
      parentId,
      pinMediaId: pin?.mediaId ?? null,
      ...asViewer(viewer),
    }),
  );
  if (!isPublished) throw new Refusal("not_published");
  if (pin && !isPinOnPhoto) throw new Refusal("pin_not_on_photo", "pin");
  if (parentId && !thread) throw new Refusal("parent_not_found", "parentId");

  const comment = {
    id,
    dilemmaId,
    authorId: viewer.id,
    body,
    pin,
    parentId: thread?.parentId ?? null,
  };
  const notice = { targetId: dilemmaId, dilemmaId, commentId: id, actorId: viewer.id };
  const insert = (readers: string[]): Promise<void> =>
    insertAndNotify(
      ctx,
      readers,
      { ...notice, type: "comment" },
      { ...(thread ?? NEW_THREAD), ...comment },
    );
  const insertReply = ({ answeredId }: Thread): Promise<void> =>
    ctx.transaction(async () => {
      await notifyCommenter(ctx, answeredId, { ...notice, type: "reply" });
      // Last, because its trigger locks the dilemma's row until the commit.
      await insert(answeredId === ownerId ? [] : [ownerId]);
    });
  try {
    await (thread ? insertReply(thread) : insert([ownerId]));
    announceComment(ctx, comment, ownerId);
  } catch (error) {
    if (!violates(error, "comments_pkey")) throw error;
    const earlier = found(await ctx.db.select().from(comments).where(eq(comments.id, id)));
    if (!isDeepStrictEqual(earlier, { ...earlier, ...comment }))
      throw new Refusal("id_taken", "id");
  }
  return getComment(ctx, viewer, id);
};

/** Pins a delivery above the other comments. */
export const addDesignerFeedback = async (
  ctx: Context,
  feedback: {
    dilemmaId: string;
    ownerId: string;
    authorId: string;
    requestId: string;
    body: string;
  },
): Promise<void> => {
  const comment = {
    ...feedback,
    id: randomUUID(),
    threadRank: THREAD_RANKS.paid,
    createdAt: ctx.clock.now(),
  };
  await ctx.db.insert(comments).values(comment);
  announceComment(ctx, comment, feedback.ownerId);
};
