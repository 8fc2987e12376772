import { and, eq, isNotNull, isNull, or } from "drizzle-orm";
import { endAllSessions } from "#domains/auth/sessions";
import { comments } from "#domains/comments/tables";
import { dilemmas } from "#domains/dilemmas/tables";
import { eraseSettledContacts } from "#domains/ledger/payouts";
import { eraseMediaOf } from "#domains/media/purge";
import { notifications } from "#domains/notifications/tables";
import { madeUpHandle } from "#domains/people/profiles";
import { blocks, designerProfiles, follows, users } from "#domains/people/tables";
import { votes } from "#domains/polls/tables";
import { reputationEvents, reputations } from "#domains/reputation/tables";
import { oweUnusedCredits } from "#domains/requests/refunding";
import { settleRequests } from "#domains/requests/settling";
import { feedbackRequests, orders, requestMessages } from "#domains/requests/tables";
import type { Context } from "#shared/context";
import type { Viewer } from "#shared/viewer";

/**
 * Erasure is the one place that reaches into every domain's tables, so that what is kept can be
 * read at a glance: ledger rows, payments, deliveries that others paid for, and points given.
 */
const eraseRows = (ctx: Context, id: string): Promise<void> =>
  ctx.transaction(async () => {
    const { db } = ctx;
    await db.delete(dilemmas).where(eq(dilemmas.ownerId, id));
    await db.delete(votes).where(eq(votes.userId, id));
    await db.delete(comments).where(eq(comments.authorId, id));
    await db.delete(follows).where(or(eq(follows.followerId, id), eq(follows.followeeId, id)));
    await db.delete(blocks).where(or(eq(blocks.blockerId, id), eq(blocks.blockedId, id)));
    await db
      .delete(notifications)
      .where(or(eq(notifications.userId, id), eq(notifications.actorId, id)));
    await db.delete(requestMessages).where(eq(requestMessages.authorId, id));
    await db.delete(reputationEvents).where(eq(reputationEvents.userId, id));
    await db.delete(reputations).where(eq(reputations.userId, id));
    await db.delete(designerProfiles).where(eq(designerProfiles.userId, id));
    await db.update(orders).set({ note: "", dilemmaTitle: "" }).where(eq(orders.requesterId, id));
    await db
      .update(feedbackRequests)
      .set({ review: "" })
      .where(eq(feedbackRequests.requesterId, id));
    await db
      .update(feedbackRequests)
      .set({ declineReason: "" })
      .where(eq(feedbackRequests.designerId, id));
    await db.update(users).set({ erasedAt: ctx.clock.now() }).where(eq(users.id, id));
    await eraseSettledContacts(ctx);
  });

/** Each step is safe to repeat, so a sweep finishes what a crash interrupts. */
const erase = async (ctx: Context, id: string): Promise<void> => {
  await settleRequests(ctx, id);
  await oweUnusedCredits(ctx);
  await eraseRows(ctx, id);
  await eraseMediaOf(ctx, id);
};

export const deleteAccount = async (ctx: Context, { id }: Viewer): Promise<void> => {
  await ctx.transaction(async () => {
    await ctx.db
      .update(users)
      .set({
        deletedAt: ctx.clock.now(),
        authSubject: null,
        handle: madeUpHandle(),
        bio: "",
        avatarMediaId: null,
        styles: [],
        stores: [],
        isDesigner: false,
        level: "newcomer",
      })
      .where(eq(users.id, id));
    await endAllSessions(ctx, id);
  });
  await erase(ctx, id);
};

export const finishErasures = async (ctx: Context): Promise<void> => {
  const unfinished = await ctx.db
    .select({ id: users.id })
    .from(users)
    .where(and(isNotNull(users.deletedAt), isNull(users.erasedAt)));
  for (const { id } of unfinished) await erase(ctx, id);
  // A payment or a refund that was under way may have changed what an erased account is owed.
  await oweUnusedCredits(ctx);
  await eraseSettledContacts(ctx);
};
