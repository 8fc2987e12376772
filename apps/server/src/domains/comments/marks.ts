import { type Cause, CREDITS_PER_DILEMMA, canCredit } from "@dfc/rules/reputation";
import { and, eq, isNotNull, isNull, type SQL, sql } from "drizzle-orm";
import { dilemmas } from "#domains/dilemmas/tables";
import { notify } from "#domains/notifications/notify";
import { lockPair } from "#domains/people/follows";
import { awardPoints, withdrawPoints } from "#domains/reputation/earning";
import { param, rawStatement, statement } from "#lib/database/statements";
import type { Context } from "#shared/context";
import { found, Refusal } from "#shared/refusal";
import type { Viewer } from "#shared/viewer";
import { asViewer, canSeeComment, canSeeDilemma, VIEWER } from "#shared/visibility";
import { getComment } from "./reading";
import { comments } from "./tables";
import { rankThread } from "./threads";
import type { CommentView } from "./views";
import { announceComment } from "./writing";

const COMMENT_ID = param("id", "uuid");

const selectAdvice = statement((db) =>
  db
    .select({
      id: comments.id,
      authorId: comments.authorId,
      parentId: comments.parentId,
      creditedAt: comments.creditedAt,
      dilemmaId: dilemmas.id,
      ownerId: dilemmas.ownerId,
      status: dilemmas.status,
      styles: dilemmas.styles,
    })
    .from(comments)
    .innerJoin(dilemmas, eq(dilemmas.id, comments.dilemmaId))
    .where(
      and(eq(comments.id, COMMENT_ID), isNull(comments.hiddenAt), canSeeDilemma(), canSeeComment()),
    ),
);

type Advice = Awaited<ReturnType<typeof selectAdvice>>[number];

/** Someone else's comment, read again once both people are locked: it may have gone meanwhile. */
const lockAdvice = async (ctx: Context, viewer: Viewer, id: string): Promise<Advice> => {
  const values = { id, ...asViewer(viewer) };
  const { authorId } = found(await selectAdvice(ctx, values));
  if (authorId === viewer.id) throw new Refusal("own_comment");
  await lockPair(ctx, [viewer.id, authorId]);
  return found(await selectAdvice(ctx, values));
};

const settleMark = async (
  ctx: Context,
  advice: Advice,
  mark: Pick<Cause, "kind"> & { giverId: string; isOn: boolean },
): Promise<void> => {
  const { id, authorId, dilemmaId } = advice;
  const { kind, giverId } = mark;
  const earning = { userId: authorId, dilemmaId, sourceId: id, kind, giverId };
  announceComment(ctx, advice, advice.ownerId);
  if (!mark.isOn) return withdrawPoints(ctx, earning);
  if (authorId !== advice.ownerId) await awardPoints(ctx, earning, advice.styles);
  const type = kind === "credited" ? "credit" : "helpful";
  await notify(ctx, [authorId], {
    type,
    targetId: dilemmaId,
    dilemmaId,
    commentId: id,
    actorId: giverId,
    groupKey: `${type} ${id} ${giverId}`,
  });
};

const insertMark = rawStatement(sql`
  with mark as (
    insert into helpful_marks (comment_id, user_id, created_at)
    values (${COMMENT_ID}, ${VIEWER.id}, ${param("now", "timestamptz")})
    on conflict do nothing returning comment_id)
  update comments set helpful_count = helpful_count + 1 from mark where id = comment_id returning id`);

const deleteMarks = (condition: SQL): ReturnType<typeof rawStatement> =>
  rawStatement(sql`
    with mark as (delete from helpful_marks where ${condition} returning comment_id)
    update comments set helpful_count = helpful_count - 1 from mark where id = comment_id returning id`);

const deleteMark = deleteMarks(sql`comment_id = ${COMMENT_ID} and user_id = ${VIEWER.id}`);
const deleteMarksBy = deleteMarks(sql`user_id = ${param("userId", "uuid")}`);

export const setHelpful = async (
  ctx: Context,
  viewer: Viewer,
  id: string,
  isOn: boolean,
): Promise<CommentView> => {
  await ctx.transaction(async () => {
    const advice = await lockAdvice(ctx, viewer, id);
    const change = isOn ? insertMark : deleteMark;
    const changed = await change(ctx, { id, now: ctx.clock.now(), ...asViewer(viewer) });
    if (changed.length === 0) return;
    const kind = viewer.id === advice.ownerId ? "owner_helpful" : "member_helpful";
    await settleMark(ctx, advice, { kind, giverId: viewer.id, isOn });
  });
  return getComment(ctx, viewer, id);
};

/** Only the owner credits, and their row is locked, so the count can't change before the commit. */
const requireSpareCredit = async (ctx: Context, { dilemmaId, status }: Advice): Promise<void> => {
  if (!canCredit(status)) throw new Refusal("credit_too_early");
  const given = await ctx.db.$count(
    comments,
    and(
      eq(comments.dilemmaId, dilemmaId),
      isNotNull(comments.creditedAt),
      isNull(comments.deletedAt),
    ),
  );
  if (given >= CREDITS_PER_DILEMMA) throw new Refusal("too_many_credits");
};

export const setCredited = async (
  ctx: Context,
  viewer: Viewer,
  id: string,
  isOn: boolean,
): Promise<CommentView> => {
  await ctx.transaction(async () => {
    const advice = await lockAdvice(ctx, viewer, id);
    if (advice.ownerId !== viewer.id) throw new Refusal("not_owner");
    if (isOn === (advice.creditedAt !== null)) return;
    if (isOn) await requireSpareCredit(ctx, advice);
    const creditedAt = isOn ? ctx.clock.now() : null;
    await ctx.db.update(comments).set({ creditedAt }).where(eq(comments.id, id));
    await rankThread(ctx, advice);
    await settleMark(ctx, advice, { kind: "credited", giverId: viewer.id, isOn });
  });
  return getComment(ctx, viewer, id);
};

/** For a deleted account. Its marks stop showing, and the points that they gave stay. */
export const removeMarksBy = async (ctx: Context, userId: string): Promise<void> => {
  await deleteMarksBy(ctx, { userId });
};
