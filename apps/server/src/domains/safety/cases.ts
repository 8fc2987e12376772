import { and, desc, eq, not, type SQL, sql } from "drizzle-orm";
import { type ImageFacts, pinnedImageFacts, presentImages } from "#domains/comments/images";
import { users } from "#domains/people/tables";
import type { Context } from "#shared/context";
import {
  isBeforeCursor,
  PAGE_FETCH,
  type Page,
  readNewestFirstCursor,
  toNewestFirstPage,
} from "#shared/paging";
import type { Viewer } from "#shared/viewer";
import { decisions, reports } from "./tables";
import type { CaseView, Content, DecisionView } from "./views";

type ContentFacts = Omit<Content, "images"> & { images: ImageFacts[] | null };

/** What `target_type` and `target_id` name, whoever may see it. */
const CONTENT = sql<ContentFacts | null>`(select json_build_object('handle', users.handle, 'text', subject.text,
    'dilemmaId', subject.dilemma_id, 'isHidden', subject.hidden_at is not null,
    'images', ${pinnedImageFacts(sql`subject.request_id`)})
  from (
    select author_id, body as text, dilemma_id, request_id, hidden_at, deleted_at from comments where id = target_id and target_type = 'comment'
    union all select owner_id, title, id, null, hidden_at, deleted_at from dilemmas where id = target_id and target_type = 'dilemma'
    union all select id, bio, null, null, hidden_at, deleted_at from users where id = target_id and target_type = 'user'
  ) subject join users on users.id = subject.author_id where subject.deleted_at is null)`;

const presentContent = (ctx: Context, viewer: Viewer, facts: ContentFacts | null): Content | null =>
  facts && { ...facts, images: presentImages(ctx, viewer, facts.images) };

export const listQueue = async (
  ctx: Context,
  viewer: Viewer,
  cursor?: string,
): Promise<Page<CaseView>> => {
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
    content: presentContent(ctx, viewer, row.content),
    createdAt: row.createdAt.toISOString(),
  }));
};

export const listDecisions = async (
  ctx: Context,
  viewer: Viewer,
  cursor?: string,
  condition?: SQL,
): Promise<Page<DecisionView>> => {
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
    .where(and(condition, isBeforeCursor(decisions.createdAt, decisions.id)))
    .orderBy(desc(decisions.createdAt), desc(decisions.id))
    .limit(PAGE_FETCH)
    .execute(readNewestFirstCursor(cursor));
  return toNewestFirstPage(rows, (row) => ({
    ...row,
    content: presentContent(ctx, viewer, row.content),
    createdAt: row.createdAt.toISOString(),
  }));
};
