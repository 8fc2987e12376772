import { CREDITS_PER_DILEMMA, type EventKind } from "@dfc/rules/reputation";
import { and, eq, isNotNull, isNull, sql } from "drizzle-orm";
import { type DilemmaRow, dilemmas } from "#domains/dilemmas/tables";
import { lockPeople } from "#domains/people/follows";
import {
  type Award,
  award,
  restoreWhere,
  withdraw,
  withdrawWhere,
} from "#domains/reputation/scoring";
import type { Context } from "#shared/context";
import { found, Refusal } from "#shared/refusal";
import type { Viewer } from "#shared/viewer";
import { getComment } from "./reading";
import { type CommentRow, comments, THREAD_RANKS } from "./tables";
import { announceComment } from "./writing";

export type LockedComment = { comment: CommentRow; dilemma: DilemmaRow };

/** Locks a comment's author, then its dilemma: the order that everything which scores follows. */
export const lockComment = async (ctx: Context, id: string): Promise<LockedComment> => {
  const read = async (): Promise<CommentRow> =>
    found(
      await ctx.db
        .select()
        .from(comments)
        .where(and(eq(comments.id, id), isNull(comments.deletedAt))),
    );
  const { authorId, dilemmaId } = await read();
  await lockPeople(ctx, [authorId]);
  const dilemma = found(
    await ctx.db.select().from(dilemmas).where(eq(dilemmas.id, dilemmaId)).for("no key update"),
  );
  return { comment: await read(), dilemma };
};

export const awardFor = (
  { comment, dilemma }: LockedComment,
  kind: EventKind,
  giverId: string | null,
): Award => ({
  userId: comment.authorId,
  kind,
  giverId,
  sourceId: comment.id,
  dilemmaId: dilemma.id,
  styles: dilemma.styles,
});

/** Stores a change, and keeps the comment's thread in its place: paid, then credited, then the rest. */
export const saveComment = async (
  ctx: Context,
  { comment, dilemma }: LockedComment,
  columns: Partial<CommentRow>,
): Promise<void> => {
  await ctx.db.update(comments).set(columns).where(eq(comments.id, comment.id));
  if (comment.threadRank !== THREAD_RANKS.paid && (comment.creditedAt || columns.creditedAt)) {
    const isInThread = sql`dilemma_id = ${dilemma.id} and coalesce(parent_seq, seq) = ${comment.parentSeq ?? comment.seq}`;
    const credited = await ctx.db.$count(comments, and(isInThread, isNotNull(comments.creditedAt)));
    await ctx.db
      .update(comments)
      .set({ threadRank: credited > 0 ? THREAD_RANKS.credited : THREAD_RANKS.other })
      .where(isInThread);
  }
  announceComment(ctx, comment, dilemma.ownerId);
};

/**
 * Its author may delete it also once its dilemma is out of their sight. That takes its points away,
 * but not a moderator's penalty.
 */
export const deleteComment = (ctx: Context, viewer: Viewer, id: string): Promise<void> =>
  ctx.transaction(async () => {
    const locked = await lockComment(ctx, id);
    const { authorId, hiddenAt, requestId } = locked.comment;
    if (authorId !== viewer.id || hiddenAt) await getComment(ctx, viewer, id);
    if (authorId !== viewer.id) throw new Refusal("not_owner");
    if (requestId) throw new Refusal("delivery_permanent");
    await saveComment(ctx, locked, { deletedAt: ctx.clock.now(), creditedAt: null });
    await withdrawWhere(ctx, { userId: authorId, sourceId: id }, sql`kind <> 'hidden'`);
  });

/** Reports hide a comment with no effect on points. Only a moderator's decision has one. */
export const hideComment = async (
  ctx: Context,
  locked: LockedComment,
  by: "reports" | "moderator",
): Promise<void> => {
  await saveComment(ctx, locked, { hiddenAt: ctx.clock.now() });
  if (by === "reports") return;
  const penalty = awardFor(locked, "hidden", null);
  await withdrawWhere(ctx, penalty, sql`kind <> 'hidden'`);
  await award(ctx, penalty);
};

/** A hidden comment's credit is not counted, since the owner can no longer take it back. */
export const hasCreditLeft = async (ctx: Context, dilemmaId: string): Promise<boolean> =>
  (await ctx.db.$count(
    comments,
    and(
      eq(comments.dilemmaId, dilemmaId),
      isNotNull(comments.creditedAt),
      isNull(comments.hiddenAt),
    ),
  )) < CREDITS_PER_DILEMMA;

/** Its marks and points return. So does its credit, unless the owner gave that to another meanwhile. */
export const restoreComment = async (ctx: Context, locked: LockedComment): Promise<void> => {
  const { comment, dilemma } = locked;
  if (!comment.hiddenAt) return;
  const creditedAt = (await hasCreditLeft(ctx, dilemma.id)) ? comment.creditedAt : null;
  await saveComment(ctx, locked, { hiddenAt: null, creditedAt });
  if (!creditedAt) await withdraw(ctx, awardFor(locked, "credit", dilemma.ownerId));
  const penalty = awardFor(locked, "hidden", null);
  await withdraw(ctx, penalty);
  await restoreWhere(
    ctx,
    penalty,
    sql`case kind when 'credit' then ${creditedAt !== null}
    else exists (select from helpful_marks where comment_id = source_id and helpful_marks.user_id = giver_id) end`,
  );
};
