import type { RequestRole } from "@dfc/rules/request-life";
import { and, desc, eq, inArray, not, sql } from "drizzle-orm";
import { personColumns, presentPerson } from "#domains/people/present";
import { users } from "#domains/people/tables";
import { statement } from "#lib/database/statements";
import type { Context } from "#shared/context";
import {
  isBeforeCursor,
  PAGE_FETCH,
  type Page,
  readNewestFirstCursor,
  toNewestFirstPage,
} from "#shared/paging";
import type { Viewer } from "#shared/viewer";
import { asViewer, canSeeComment, canSeeDilemma, canSeePerson, VIEWER } from "#shared/visibility";
import { notifications } from "./tables";
import type { NotificationView } from "./views";

/** The badge shows "99+" from here on, so counting stops. */
const UNREAD_COUNT_LIMIT = 100;

/** More than a row shows, so that the row itself marks the cut. */
const EXCERPT_LENGTH = 240;

const isInInbox = sql`(notifications.user_id = ${VIEWER.id}
  and (notifications.actor_id is null or ${canSeePerson(notifications.actorId)})
  and (notifications.comment_id is null or (
    select ${canSeeComment()} from comments where comments.id = notifications.comment_id)))`;

const selectNotifications = statement((db) =>
  db
    .select({
      id: notifications.id,
      type: notifications.type,
      targetId: notifications.targetId,
      commentId: notifications.commentId,
      actor: personColumns,
      title: sql<string | null>`(select title from dilemmas
        where dilemmas.id = notifications.dilemma_id
        and (notifications.type = 'dilemma_hidden' or ${canSeeDilemma()}))`,
      excerpt: sql<
        string | null
      >`(select left(body, ${sql.raw(String(EXCERPT_LENGTH))}) from comments
        join dilemmas on dilemmas.id = comments.dilemma_id
        where comments.id = notifications.comment_id and ${canSeeDilemma()})`,
      detail: notifications.detail,
      role: sql<RequestRole | null>`(select
        case designer_id when notifications.user_id then 'designer' else 'requester' end
        from feedback_requests where feedback_requests.id = notifications.target_id
        and notifications.type in ('request_expired', 'request_refunded'))`,
      count: sql<number | null>`(select vote_count from polls
        where notifications.type = 'vote' and polls.dilemma_id = notifications.dilemma_id)`,
      read: notifications.read,
      createdAt: notifications.createdAt,
    })
    .from(notifications)
    .leftJoin(users, eq(users.id, notifications.actorId))
    .where(and(isInInbox, isBeforeCursor(notifications.createdAt, notifications.id)))
    .orderBy(desc(notifications.createdAt), desc(notifications.id))
    .limit(PAGE_FETCH),
);

export const listNotifications = async (
  ctx: Context,
  viewer: Viewer,
  cursor?: string,
): Promise<Page<NotificationView>> => {
  const rows = await selectNotifications(ctx, {
    ...readNewestFirstCursor(cursor),
    ...asViewer(viewer),
  });
  return toNewestFirstPage(rows, (row) => ({
    ...row,
    actor: row.actor && presentPerson(row.actor),
    createdAt: row.createdAt.toISOString(),
  }));
};

const selectUnread = statement((db) =>
  db
    .select({ id: notifications.id })
    .from(notifications)
    .where(and(isInInbox, not(notifications.read)))
    .limit(UNREAD_COUNT_LIMIT),
);

export const countUnread = async (ctx: Context, viewer: Viewer): Promise<number> =>
  (await selectUnread(ctx, asViewer(viewer))).length;

/** Each filter narrows it, so with neither it marks them all. */
export const markRead = async (
  ctx: Context,
  viewer: Viewer,
  { ids, targetId }: { ids?: string[]; targetId?: string },
): Promise<void> => {
  await ctx.db
    .update(notifications)
    .set({ read: true })
    .where(
      and(
        eq(notifications.userId, viewer.id),
        not(notifications.read),
        ids && inArray(notifications.id, ids),
        targetId ? eq(notifications.targetId, targetId) : undefined,
      ),
    );
};
