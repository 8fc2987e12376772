import { type SQL, sql } from "drizzle-orm";
import { loadCards } from "#domains/dilemmas/cards";
import { dilemmas } from "#domains/dilemmas/tables";
import type { DilemmaCardView } from "#domains/dilemmas/views";
import { rawStatement } from "#lib/database/statements";
import type { Context } from "#shared/context";
import { isBeforeCursor, PAGE_FETCH, type Page, readNewestFirstCursor } from "#shared/paging";
import type { Viewer } from "#shared/viewer";
import { asViewer, canListDilemma, VIEWER } from "#shared/visibility";

const PAGE = sql.raw(String(PAGE_FETCH));

const newestOf = (condition: SQL, limit: SQL): SQL => sql`(
  select dilemmas.id, dilemmas.published_at from dilemmas
  where ${condition} and ${isBeforeCursor(dilemmas.publishedAt, dilemmas.id)} and ${canListDilemma()}
  order by dilemmas.published_at desc, dilemmas.id desc limit ${limit})`;

// A page can only come from the people whose newest dilemmas are the newest, and holds nothing
// older than the last of those. So the cost is one look per person followed.
const selectFollowed = rawStatement<{ id: string; publishedAt: Date }>(sql`
  with recent as (
    select follows.followee_id, newest.published_at
    from follows, lateral ${newestOf(sql`owner_id = follows.followee_id`, sql`1`)} newest
    where follows.follower_id = ${VIEWER.id}
    order by newest.published_at desc, newest.id desc limit ${PAGE})
  select post.id, post.published_at as "publishedAt"
  from recent, lateral ${newestOf(
    sql`owner_id = recent.followee_id and dilemmas.published_at >= (
    select case when count(*) = ${PAGE} then min(published_at) else '-infinity' end from recent)`,
    PAGE,
  )} post
  order by post.published_at desc, post.id desc limit ${PAGE}`);

export const listFollowingFeed = async (
  ctx: Context,
  viewer: Viewer,
  cursor?: string,
): Promise<Page<DilemmaCardView>> =>
  loadCards(
    ctx,
    viewer,
    await selectFollowed(ctx, { ...readNewestFirstCursor(cursor), ...asViewer(viewer) }),
  );
