import { randomUUID } from "node:crypto";
import type { DecisionInput, ReportTarget } from "@dfc/rules/inputs/safety";
import { and, desc, eq, isNotNull, isNull, ne, not, sql } from "drizzle-orm";
import { endAllSessions } from "#domains/auth/sessions";
import { hideComment, lockComment, restoreComment } from "#domains/comments/standing";
import { comments } from "#domains/comments/tables";
import { dilemmas } from "#domains/dilemmas/tables";
import { users } from "#domains/people/tables";
import { settleRequests } from "#domains/requests/settling";
import type { Context } from "#shared/context";
import {
  isBeforeCursor,
  PAGE_FETCH,
  type Page,
  readNewestFirstCursor,
  toNewestFirstPage,
} from "#shared/paging";
import { found, Refusal } from "#shared/refusal";
import type { Viewer } from "#shared/viewer";
import { isOpenReportOn } from "./reporting";
import { decisions, reports } from "./tables";
import type { CaseView, Content, DecisionView } from "./views";

/** What `target_type` and `target_id` name, whoever may see it. */
const CONTENT = sql<Content>`(select json_build_object('handle', users.handle, 'text', subject.text, 'dilemmaId', subject.dilemma_id, 'isHidden', subject.hidden_at is not null)
  from (
    select author_id, body as text, dilemma_id, hidden_at, deleted_at from comments where id = target_id and target_type = 'comment'
    union all select owner_id, title, id, hidden_at, deleted_at from dilemmas where id = target_id and target_type = 'dilemma'
    union all select id, bio, null, hidden_at, deleted_at from users where id = target_id and target_type = 'user'
  ) subject join users on users.id = subject.author_id where subject.deleted_at is null)`;

export const listQueue = async (ctx: Context, cursor?: string): Promise<Page<CaseView>> => {
  const firstReport = sql`min(created_at)`.mapWith(reports.createdAt);
  const rows = await ctx.db
    .select({
      targetType: reports.targetType,
      id: reports.targetId,
      content: CONTENT,
      reportCount: sql<number>`count(*)::int`,
      reasons: sql<CaseView["reasons"]>`array_agg(distinct reason)`,
      createdAt: firstReport,
    })
    .from(reports)
    .where(not(reports.isDecided))
    .groupBy(reports.targetType, reports.targetId)
    .having(isBeforeCursor(firstReport, reports.targetId))
    .orderBy(desc(firstReport), desc(reports.targetId))
    .limit(PAGE_FETCH)
    .execute(readNewestFirstCursor(cursor));
  return toNewestFirstPage(rows, ({ id, ...row }) => ({
    ...row,
    targetId: id,
    createdAt: row.createdAt.toISOString(),
  }));
};

export const listDecisions = async (ctx: Context, cursor?: string): Promise<Page<DecisionView>> => {
  const rows = await ctx.db
    .select({
      id: decisions.id,
      targetType: decisions.targetType,
      targetId: decisions.targetId,
      action: decisions.action,
      moderator: users.handle,
      content: CONTENT,
      createdAt: decisions.createdAt,
    })
    .from(decisions)
    .innerJoin(users, eq(users.id, decisions.moderatorId))
    .where(isBeforeCursor(decisions.createdAt, decisions.id))
    .orderBy(desc(decisions.createdAt), desc(decisions.id))
    .limit(PAGE_FETCH)
    .execute(readNewestFirstCursor(cursor));
  return toNewestFirstPage(rows, (row) => ({ ...row, createdAt: row.createdAt.toISOString() }));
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
      return isHidden ? hideComment(ctx, locked, "moderator") : restoreComment(ctx, locked);
    }
    case "dilemma":
      found(
        await ctx.db
          .update(dilemmas)
          .set({ hiddenAt })
          .where(eq(dilemmas.id, targetId))
          .returning(),
      );
      return;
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
