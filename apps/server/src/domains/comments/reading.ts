import { and, eq, type SQL, sql } from "drizzle-orm";
import * as z from "zod";
import { dilemmas } from "#domains/dilemmas/tables";
import { PERSON_FACTS, type PersonRow, presentPerson } from "#domains/people/present";
import { type BatchedStatement, batchedStatement, isoText } from "#lib/database/batched";
import { param, statement } from "#lib/database/statements";
import type { Context } from "#shared/context";
import { mapPage, PAGE_FETCH_SQL, type Page, readCursor, toPage } from "#shared/paging";
import { found } from "#shared/refusal";
import type { Viewer } from "#shared/viewer";
import { asViewer, canSeeComment, canSeeDilemma, VIEWER } from "#shared/visibility";
import { type ImageFacts, pinnedImageFacts, presentImages } from "./images";
import type { CommentView } from "./views";

const DILEMMA_ID = param("dilemmaId", "uuid");
const THREAD_ORDER = sql`comments.thread_rank, coalesce(comments.parent_seq, comments.seq), comments.seq`;

const isDilemmaVisible = (id: SQL): SQL =>
  sql`(select ${canSeeDilemma()} from dilemmas where dilemmas.id = ${id})`;

type CommentFacts = Omit<CommentView, "authorId" | "author" | "images"> & {
  author: PersonRow;
  images: ImageFacts[] | null;
  sortKey: number[];
};

const commentsWhere = (condition: SQL): BatchedStatement<CommentFacts> =>
  batchedStatement(sql`
    select comments.id, comments.dilemma_id as "dilemmaId", ${PERSON_FACTS} as author, parent_id as "parentId",
      body, pin, helpful_count as "helpfulCount", ${isoText(sql`comments.created_at`)} as "createdAt",
      request_id is not null as "isDesignerFeedback", credited_at is not null as "isCredited",
      comments.hidden_at is not null as hidden, array[${THREAD_ORDER}] as "sortKey",
      helpful_count > 0 and exists (select from helpful_marks
        where comment_id = comments.id and user_id = ${VIEWER.id}) as "isMarkedHelpful",
      case when request_id is not null then ${pinnedImageFacts(sql`comments.request_id`)} end as images
    from comments join users on users.id = comments.author_id
    where ${condition} and ${canSeeComment()}
    order by ${THREAD_ORDER} limit ${PAGE_FETCH_SQL}`);

const selectPage =
  commentsWhere(sql`comments.dilemma_id = ${DILEMMA_ID} and ${isDilemmaVisible(DILEMMA_ID)}
  and (${THREAD_ORDER}) > (${param("rank", "smallint")}, ${param("thread", "bigint")}, ${param("seq", "bigint")})`);

const selectOne = commentsWhere(
  sql`comments.id = ${param("id", "uuid")} and ${isDilemmaVisible(sql`comments.dilemma_id`)}`,
);

const selectDilemma = statement((db) =>
  db
    .select({ id: dilemmas.id })
    .from(dilemmas)
    .where(and(eq(dilemmas.id, DILEMMA_ID), canSeeDilemma())),
);

const presentComment = (ctx: Context, viewer: Viewer, row: CommentFacts): CommentView => ({
  id: row.id,
  dilemmaId: row.dilemmaId,
  authorId: row.author.id,
  author: presentPerson(row.author),
  parentId: row.parentId,
  body: row.body,
  pin: row.pin,
  isDesignerFeedback: row.isDesignerFeedback,
  images: presentImages(ctx, viewer, row.images),
  helpfulCount: row.helpfulCount,
  isMarkedHelpful: row.isMarkedHelpful,
  isCredited: row.isCredited,
  hidden: row.hidden,
  createdAt: row.createdAt,
});

const threadKey = z.tuple([z.int().min(0).max(9), z.int(), z.int()]);

export const listComments = async (
  ctx: Context,
  viewer: Viewer,
  dilemmaId: string,
  cursor?: string,
): Promise<Page<CommentView>> => {
  const [rank, thread, seq] = readCursor(cursor, threadKey, [0, 0, 0]);
  const rows = await selectPage(ctx, { dilemmaId, rank, thread, seq, ...asViewer(viewer) });
  if (rows.length === 0) found(await selectDilemma(ctx, { dilemmaId, ...asViewer(viewer) }));
  return mapPage(
    toPage(rows, (row) => row.sortKey),
    (row) => presentComment(ctx, viewer, row),
  );
};

export const getComment = async (ctx: Context, viewer: Viewer, id: string): Promise<CommentView> =>
  presentComment(ctx, viewer, found(await selectOne(ctx, { id, ...asViewer(viewer) })));
