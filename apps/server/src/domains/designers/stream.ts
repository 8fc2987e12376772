import { and, desc, eq, isNotNull, sql } from "drizzle-orm";
import { pinnedImageFacts, presentImages } from "#domains/comments/images";
import { comments } from "#domains/comments/tables";
import { dilemmas } from "#domains/dilemmas/tables";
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
import { asViewer, canDiscoverDilemma, canListComment, VIEWER } from "#shared/visibility";
import type { FeedbackCardView } from "./views";

const selectFeedback = statement((db) =>
  db
    .select({
      id: comments.id,
      author: personColumns,
      body: comments.body,
      createdAt: comments.createdAt,
      dilemma: { id: dilemmas.id, title: dilemmas.title, styles: dilemmas.styles },
      images: pinnedImageFacts(sql`comments.request_id`, sql`image.sort_index = 0`),
    })
    .from(comments)
    .innerJoin(dilemmas, eq(dilemmas.id, comments.dilemmaId))
    .innerJoin(users, eq(users.id, comments.authorId))
    .where(
      and(
        isNotNull(comments.requestId),
        sql`(dilemmas.styles || dilemmas.stores) && (select styles || stores from users where id = ${VIEWER.id})`,
        isBeforeCursor(comments.createdAt, comments.id),
        canDiscoverDilemma(),
        canListComment(),
      ),
    )
    .orderBy(desc(comments.createdAt), desc(comments.id))
    .limit(PAGE_FETCH),
);

/** Public designer feedback on dilemmas that share a style or store with the viewer. */
export const listDesignerFeedback = async (
  ctx: Context,
  viewer: Viewer,
  cursor?: string,
): Promise<Page<FeedbackCardView>> => {
  const rows = await selectFeedback(ctx, { ...readNewestFirstCursor(cursor), ...asViewer(viewer) });
  return toNewestFirstPage(rows, ({ images, ...row }) => ({
    ...row,
    dilemmaId: row.dilemma.id,
    authorId: row.author.id,
    author: presentPerson(row.author),
    image: presentImages(ctx, viewer, images)[0] ?? null,
    createdAt: row.createdAt.toISOString(),
  }));
};
