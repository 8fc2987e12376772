import { and, desc, eq, not, sql } from "drizzle-orm";
import { comments } from "#domains/comments/tables";
import { audienceOf, IS_OPEN_TO_ALL } from "#domains/dilemmas/access";
import { dilemmas } from "#domains/dilemmas/tables";
import { mediaFactsOf, presentMedia } from "#domains/media/present";
import { type ListAbout, listAbout } from "#domains/people/list-about";
import { personColumns, presentPerson } from "#domains/people/present";
import { users } from "#domains/people/tables";
import { feedbackRequests } from "#domains/requests/tables";
import { param, statement } from "#lib/database/statements";
import { isBeforeCursor, PAGE_FETCH } from "#shared/paging";
import { canListComment, canListDilemma, canSeeDilemma, VIEWER } from "#shared/visibility";
import { reputationEvents } from "./tables";
import type { HistoryLineView, PortfolioPieceView, ReviewView } from "./views";

const PERSON_ID = param("id", "uuid");
const dilemmaLink = { id: dilemmas.id, title: dilemmas.title };

/** Every line shows, so that they add up. A line names its dilemma only if the viewer may see that. */
export const listHistory: ListAbout<HistoryLineView> = listAbout(
  statement((db) =>
    db
      .select({
        id: reputationEvents.id,
        kind: reputationEvents.kind,
        points: reputationEvents.points,
        createdAt: reputationEvents.createdAt,
        dilemma: sql<
          HistoryLineView["dilemma"]
        >`(select json_build_object('id', dilemmas.id, 'title', title) from dilemmas
        where dilemmas.id = reputation_events.dilemma_id and ${canListDilemma()})`,
        request: sql<HistoryLineView["request"]>`(select json_build_object('id', own.id, 'title',
          (select title from dilemmas where dilemmas.id = own.dilemma_id and ${canSeeDilemma()}))
        from feedback_requests own
        where own.id = reputation_events.source_id and own.designer_id = ${VIEWER.id})`,
      })
      .from(reputationEvents)
      .where(
        and(
          eq(reputationEvents.userId, PERSON_ID),
          not(reputationEvents.isWithdrawn),
          isBeforeCursor(reputationEvents.createdAt, reputationEvents.id),
        ),
      )
      .orderBy(desc(reputationEvents.createdAt), desc(reputationEvents.id))
      .limit(PAGE_FETCH),
  ),
  ({ createdAt, ...line }) => ({ ...line, createdAt: createdAt.toISOString() }),
);

/** A review shows only where the feedback that it speaks of does. Every rating counts in the average. */
export const listReviews: ListAbout<ReviewView> = listAbout(
  statement((db) =>
    db
      .select({
        id: feedbackRequests.id,
        rating: sql<number>`rating`,
        review: feedbackRequests.review,
        author: personColumns,
        dilemma: dilemmaLink,
        createdAt: sql`rated_at`.mapWith(feedbackRequests.ratedAt),
      })
      .from(feedbackRequests)
      .innerJoin(comments, eq(comments.requestId, feedbackRequests.id))
      .innerJoin(dilemmas, eq(dilemmas.id, feedbackRequests.dilemmaId))
      .innerJoin(users, eq(users.id, feedbackRequests.requesterId))
      .where(
        and(
          eq(feedbackRequests.designerId, PERSON_ID),
          isBeforeCursor(feedbackRequests.ratedAt, feedbackRequests.id),
          canListDilemma(),
          canListComment(),
        ),
      )
      .orderBy(desc(feedbackRequests.ratedAt), desc(feedbackRequests.id))
      .limit(PAGE_FETCH),
  ),
  ({ createdAt, author, ...review }) => ({
    ...review,
    author: presentPerson(author),
    createdAt: createdAt.toISOString(),
  }),
);

export const listPortfolio: ListAbout<PortfolioPieceView> = listAbout(
  statement((db) =>
    db
      .select({
        id: comments.id,
        advice: comments.body,
        createdAt: comments.creditedAt,
        dilemma: dilemmaLink,
        isOpenToAll: IS_OPEN_TO_ALL,
        before: mediaFactsOf(sql`dilemmas.cover_media_id`),
        after: mediaFactsOf(sql`dilemmas.after_media_id`),
      })
      .from(comments)
      .innerJoin(dilemmas, eq(dilemmas.id, comments.dilemmaId))
      .where(
        and(
          eq(comments.authorId, PERSON_ID),
          isBeforeCursor(comments.creditedAt, comments.id),
          canListDilemma(),
          canListComment(),
        ),
      )
      .orderBy(desc(comments.creditedAt), desc(comments.id))
      .limit(PAGE_FETCH),
  ),
  (row, ctx, viewer) => ({
    id: row.id,
    advice: row.advice,
    dilemma: row.dilemma,
    before: row.before && presentMedia(ctx, row.before, audienceOf(row, viewer)),
    after: row.after && presentMedia(ctx, row.after, audienceOf(row, viewer)),
  }),
);
