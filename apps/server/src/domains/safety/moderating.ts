import { randomUUID } from "node:crypto";
import type { DecisionInput, ReportTarget } from "@dfc/rules/inputs/safety";
import { and, desc, eq, isNotNull, isNull, ne } from "drizzle-orm";
import { endAllSessions } from "#domains/auth/sessions";
import { hideComment, lockComment, restoreComment } from "#domains/comments/standing";
import { comments } from "#domains/comments/tables";
import { dilemmas } from "#domains/dilemmas/tables";
import { type Notice, notify, retract } from "#domains/notifications/notify";
import { users } from "#domains/people/tables";
import { settleRequests } from "#domains/requests/settling";
import type { Context } from "#shared/context";
import { found, Refusal } from "#shared/refusal";
import type { Viewer } from "#shared/viewer";
import { isOpenReportOn } from "./reporting";
import { decisions, reports } from "./tables";

/** The notice names no moderator, and lasts only while its subject is hidden. */
const tellAuthor = (
  ctx: Context,
  authorId: string,
  notice: Notice,
  isHidden: boolean,
): Promise<void> => {
  const groupKey = `hidden ${notice.targetId}`;
  return isHidden
    ? notify(ctx, [authorId], { ...notice, groupKey })
    : retract(ctx, authorId, groupKey);
};

const setHidden = async (
  ctx: Context,
  { targetType, targetId }: ReportTarget,
  isHidden: boolean,
): Promise<void> => {
  const hiddenAt = isHidden ? ctx.clock.now() : null;
  switch (targetType) {
    case "comment": {
      const locked = await lockComment(ctx, targetId);
      await (isHidden ? hideComment(ctx, locked, "moderator") : restoreComment(ctx, locked));
      const { authorId, dilemmaId } = locked.comment;
      return tellAuthor(ctx, authorId, { type: "comment_hidden", targetId, dilemmaId }, isHidden);
    }
    case "dilemma": {
      const { ownerId, id: dilemmaId } = found(
        await ctx.db
          .update(dilemmas)
          .set({ hiddenAt })
          .where(eq(dilemmas.id, targetId))
          .returning(),
      );
      return tellAuthor(ctx, ownerId, { type: "dilemma_hidden", targetId, dilemmaId }, isHidden);
    }
    case "user":
      found(await ctx.db.update(users).set({ hiddenAt }).where(eq(users.id, targetId)).returning());
      if (isHidden) await endAllSessions(ctx, targetId);
  }
};

/** Dismissing shows a comment that only reports had hidden, and changes nothing else. */
const isHiddenByReports = async (ctx: Context, targetId: string): Promise<boolean> => {
  const [last] = await ctx.db
    .select()
    .from(decisions)
    .where(and(eq(decisions.targetId, targetId), ne(decisions.action, "dismiss")))
    .orderBy(desc(decisions.createdAt))
    .limit(1);
  const hidden = await ctx.db.$count(
    comments,
    and(eq(comments.id, targetId), isNotNull(comments.hiddenAt), isNull(comments.deletedAt)),
  );
  return hidden > 0 && last?.action !== "hide";
};

export const decide = async (ctx: Context, viewer: Viewer, input: DecisionInput): Promise<void> => {
  if (input.targetId === viewer.id && input.action === "hide") throw new Refusal("not_yourself");
  await ctx.transaction(async () => {
    if (input.action !== "dismiss" || (await isHiddenByReports(ctx, input.targetId)))
      await setHidden(ctx, input, input.action === "hide");
    await ctx.db.update(reports).set({ isDecided: true }).where(isOpenReportOn(input));
    await ctx.db
      .insert(decisions)
      .values({ ...input, id: randomUUID(), moderatorId: viewer.id, createdAt: ctx.clock.now() });
  });
  await settleRequests(ctx);
};
