// What other domains call when something earns or loses points. Each is safe to repeat.
import type { StyleId } from "@dfc/rules/catalog";
import {
  afterDeleting,
  afterHiding,
  afterRestoring,
  award,
  type Cause,
  type EventKind,
  ratedKind,
  withdraw,
} from "@dfc/rules/reputation";
import { eq } from "drizzle-orm";
import { type CommentRow, comments } from "#domains/comments/tables";
import { dilemmas } from "#domains/dilemmas/tables";
import { setLevel } from "#domains/people/profiles";
import type { feedbackRequests } from "#domains/requests/tables";
import type { Context } from "#shared/context";
import { found } from "#shared/refusal";
import { reviseHistory, type Scope } from "./history";
import { reputationEvents, reputations } from "./tables";

type Earning = Cause & { userId: string; dilemmaId: string };

const stylesOf = async (ctx: Context, dilemmaId: string): Promise<StyleId[]> => {
  const [dilemma] = await ctx.db
    .select({ styles: dilemmas.styles })
    .from(dilemmas)
    .where(eq(dilemmas.id, dilemmaId));
  // A delivery can be rated after its dilemma has been purged.
  return dilemma?.styles ?? [];
};

export const awardPoints = (ctx: Context, earning: Earning, styles: StyleId[]): Promise<void> =>
  reviseHistory(ctx, earning, (history, earnedAt) => award(history, earning, { styles, earnedAt }));

export const withdrawPoints = (ctx: Context, earning: Earning): Promise<void> =>
  reviseHistory(ctx, earning, (history) => withdraw(history, earning));

type Request = Pick<
  typeof feedbackRequests.$inferSelect,
  "id" | "dilemmaId" | "requesterId" | "designerId"
>;

const scoreRequest = async (
  ctx: Context,
  { id: sourceId, dilemmaId, designerId: userId }: Request,
  kind: EventKind,
  giverId: string | null,
): Promise<void> =>
  awardPoints(ctx, { userId, dilemmaId, sourceId, kind, giverId }, await stylesOf(ctx, dilemmaId));

export const scoreDelivery = (ctx: Context, request: Request): Promise<void> =>
  scoreRequest(ctx, request, "delivered", request.requesterId);

export const scoreRating = (ctx: Context, request: Request, rating: number): Promise<void> =>
  scoreRequest(ctx, request, ratedKind(rating), request.requesterId);

export const scoreMissedDeadline = (ctx: Context, request: Request): Promise<void> =>
  scoreRequest(ctx, request, "missed_deadline", null);

type Comment = Pick<CommentRow, "id" | "dilemmaId" | "authorId">;

const scopeOf = ({ id, dilemmaId, authorId }: Comment): Scope => ({
  userId: authorId,
  dilemmaId,
  sourceId: id,
  giverId: null,
});

const findComment = async (ctx: Context, id: string): Promise<Comment> =>
  found(await ctx.db.select().from(comments).where(eq(comments.id, id)));

// Call these three before changing the comment's row: a mark locks the author first, too.

export const withdrawDeletedComment = (ctx: Context, comment: Comment): Promise<void> =>
  reviseHistory(ctx, scopeOf(comment), (history) => afterDeleting(history, comment.id));

/** For a moderator's decision. Reports alone cost nothing, or three people could sink anyone. */
export const penaliseHiddenComment = async (ctx: Context, commentId: string): Promise<void> => {
  const comment = await findComment(ctx, commentId);
  const styles = await stylesOf(ctx, comment.dilemmaId);
  await reviseHistory(ctx, scopeOf(comment), (history, earnedAt) =>
    afterHiding(history, commentId, { styles, earnedAt }),
  );
};

export const pardonRestoredComment = async (ctx: Context, commentId: string): Promise<void> =>
  reviseHistory(ctx, scopeOf(await findComment(ctx, commentId)), (history) =>
    afterRestoring(history, commentId),
  );

/** For a deleted account. The points that it gave to others stay theirs. */
export const eraseReputationOf = async (ctx: Context, userId: string): Promise<void> => {
  await setLevel(ctx, userId, "newcomer");
  await ctx.db.delete(reputationEvents).where(eq(reputationEvents.userId, userId));
  await ctx.db.delete(reputations).where(eq(reputations.userId, userId));
};
