import { sql } from "drizzle-orm";
import { cardPageOf, newestListed } from "#domains/dilemmas/cards";
import type { DilemmaCardView } from "#domains/dilemmas/views";
import type { Context } from "#shared/context";
import { PAGE_FETCH_SQL, type Page, readNewestFirstCursor } from "#shared/paging";
import type { Viewer } from "#shared/viewer";
import { VIEWER } from "#shared/visibility";

const SINCE_THE_LAST_OF_THEM = sql`dilemmas.published_at >= (
  select case when count(*) = ${PAGE_FETCH_SQL} then min(published_at) else '-infinity' end from recent)`;

// A page can only come from the people whose newest dilemmas are the newest, and holds nothing
// older than the last of those. So the cost is one look per person followed.
const followedPage = cardPageOf(sql`
  with recent as (
    select follows.followee_id, newest.published_at
    from follows, lateral ${newestListed(sql`owner_id = follows.followee_id`, sql`1`)} newest
    where follows.follower_id = ${VIEWER.id}
    order by newest.published_at desc, newest.id desc limit ${PAGE_FETCH_SQL})
  select post.id
  from recent, lateral ${newestListed(sql`owner_id = recent.followee_id and ${SINCE_THE_LAST_OF_THEM}`)} post
  order by post.published_at desc, post.id desc limit ${PAGE_FETCH_SQL}`);

export const listFollowingFeed = (
  ctx: Context,
  viewer: Viewer,
  cursor?: string,
): Promise<Page<DilemmaCardView>> => followedPage(ctx, viewer, readNewestFirstCursor(cursor));
