// The one visibility rule. Each predicate reads the table that it is named after, by that name.
import { type SQL, type SQLWrapper, sql } from "drizzle-orm";
import { NOW, param } from "#lib/database/statements";
import type { Viewer } from "./viewer";

type ViewerSql = { id: SQL; isStaff: SQL };

/** The viewer of a statement, whose values come from `asViewer`. */
export const VIEWER: ViewerSql = {
  id: param("viewerId", "uuid"),
  isStaff: param("viewerIsStaff", "boolean"),
};

/** Null is someone signed out, who has what a stranger has: only public media is open to them. */
export const asViewer = (
  viewer: Viewer | null,
): { viewerId: string | null; viewerIsStaff: boolean } => ({
  viewerId: viewer?.id ?? null,
  viewerIsStaff: viewer?.isStaff ?? false,
});

/** Not hidden, not deleted, and not blocked in either direction. */
export const canSeePerson = (personId: SQLWrapper, viewer: ViewerSql = VIEWER): SQL => sql`(
  ${sql`${personId}`} not in (
    select blocked_id from blocks where blocker_id = ${viewer.id}
    union all select blocker_id from blocks where blocked_id = ${viewer.id})
  and not exists (
    select from users gone where gone.id = ${sql`${personId}`}
    and (gone.hidden_at is not null or gone.deleted_at is not null)))`;

const isLive = (viewer: ViewerSql): SQL => sql`(
  dilemmas.deleted_at is null and dilemmas.hidden_at is null
  and ${canSeePerson(sql`dilemmas.owner_id`, viewer)})`;

const isInAudience = (viewer: ViewerSql): SQL => sql`(
  dilemmas.visibility = 'public' or dilemmas.owner_id = ${viewer.id}
  or exists (select from follows audience
    where audience.follower_id = ${viewer.id} and audience.followee_id = dilemmas.owner_id))`;

/** What belongs in a feed or on a profile. It gives staff and hired designers nothing extra. */
export const canListDilemma = (viewer: ViewerSql = VIEWER): SQL =>
  sql`(dilemmas.published_at is not null and ${isLive(viewer)} and ${isInAudience(viewer)})`;

/** What search, trends and other open surfaces may draw on. */
export const canDiscoverDilemma = (viewer: ViewerSql = VIEWER): SQL =>
  sql`(dilemmas.published_at is not null and dilemmas.visibility = 'public' and ${isLive(viewer)})`;

/** What can be opened: also one's own draft, a dilemma one is hired for, or for staff, a reported one. */
export const canSeeDilemma = (viewer: ViewerSql = VIEWER): SQL => sql`(
  (${isLive(viewer)} and case
    when dilemmas.published_at is null then dilemmas.owner_id = ${viewer.id}
    else ${isInAudience(viewer)} or exists (select from feedback_requests hire
      where hire.dilemma_id = dilemmas.id and hire.designer_id = ${viewer.id}
      and (hire.deadline > ${NOW} or hire.status = 'delivered')) end)
  or (${viewer.isStaff} and dilemmas.deleted_at is null
    and (dilemmas.was_reported or dilemmas.hidden_at is not null)))`;

/** What holds beyond seeing the comment's dilemma. Staff also see hidden comments. */
export const canSeeComment = (viewer: ViewerSql = VIEWER): SQL => sql`(
  comments.deleted_at is null and (comments.hidden_at is null or ${viewer.isStaff})
  and ${canSeePerson(sql`comments.author_id`, viewer)})`;

/** The same away from its dilemma, as in a portfolio, where staff get nothing extra. */
export const canListComment = (): SQL => canSeeComment({ ...VIEWER, isStaff: sql`false` });
