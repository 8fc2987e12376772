import { canCredit, type EventKind } from "@dfc/rules/reputation";
import { and, eq } from "drizzle-orm";
import { notifyCommenter } from "#domains/notifications/notify";
import { award, withdraw } from "#domains/reputation/scoring";
import type { Context } from "#shared/context";
import { Refusal } from "#shared/refusal";
import type { Viewer } from "#shared/viewer";
import { getComment } from "./reading";
import { awardFor, hasCreditLeft, type LockedComment, lockComment, saveComment } from "./standing";
import { helpfulMarks } from "./tables";
import type { CommentView } from "./views";

type Mark = (ctx: Context, viewer: Viewer, id: string, isOn: boolean) => Promise<CommentView>;

const changeMark = (
  ctx: Context,
  viewer: Viewer,
  id: string,
  change: (locked: LockedComment) => Promise<void>,
): Promise<CommentView> =>
  ctx.transaction(async () => {
    if ((await getComment(ctx, viewer, id)).authorId === viewer.id)
      throw new Refusal("own_comment");
    const locked = await lockComment(ctx, id);
    if (locked.comment.hiddenAt) throw new Refusal("not_found");
    await change(locked);
    return getComment(ctx, viewer, id);
  });

/** What someone says on their own dilemma earns nothing. */
const score = async (
  ctx: Context,
  locked: LockedComment,
  kind: EventKind,
  giverId: string,
  isOn: boolean,
): Promise<void> => {
  const { comment, dilemma } = locked;
  if (comment.authorId !== dilemma.ownerId)
    await (isOn ? award : withdraw)(ctx, awardFor(locked, kind, giverId));
  if (!isOn) return;
  const type = kind === "credit" ? kind : "helpful";
  await notifyCommenter(ctx, comment.authorId, {
    type,
    targetId: dilemma.id,
    dilemmaId: dilemma.id,
    commentId: comment.id,
    actorId: giverId,
    groupKey: `${type} ${comment.id} ${giverId}`,
  });
};

export const markHelpful: Mark = (ctx, viewer, id, isOn) =>
  changeMark(ctx, viewer, id, async (locked) => {
    const { rowCount } = await (isOn
      ? ctx.db
          .insert(helpfulMarks)
          .values({ commentId: id, userId: viewer.id, createdAt: ctx.clock.now() })
          .onConflictDoNothing()
      : ctx.db
          .delete(helpfulMarks)
          .where(and(eq(helpfulMarks.commentId, id), eq(helpfulMarks.userId, viewer.id))));
    if (!rowCount) return;
    await saveComment(ctx, locked, { helpfulCount: locked.comment.helpfulCount + (isOn ? 1 : -1) });
    await score(
      ctx,
      locked,
      locked.dilemma.ownerId === viewer.id ? "owner_helpful" : "member_helpful",
      viewer.id,
      isOn,
    );
  });

export const creditComment: Mark = (ctx, viewer, id, isOn) =>
  changeMark(ctx, viewer, id, async (locked) => {
    const { comment, dilemma } = locked;
    if (dilemma.ownerId !== viewer.id) throw new Refusal("not_owner");
    if (isOn === (comment.creditedAt !== null)) return;
    if (isOn) {
      if (!canCredit(dilemma.status)) throw new Refusal("credit_too_early");
      if (!(await hasCreditLeft(ctx, dilemma.id))) throw new Refusal("too_many_credits");
    }
    await saveComment(ctx, locked, { creditedAt: isOn ? ctx.clock.now() : null });
    await score(ctx, locked, "credit", viewer.id, isOn);
  });
