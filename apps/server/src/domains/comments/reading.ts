import { and, eq, type SQL, sql } from "drizzle-orm";
import * as z from "zod";
import { dilemmas } from "#domains/dilemmas/tables";
import { personColumns, presentPerson } from "#domains/people/present";
import { users } from "#domains/people/tables";
import { param, statement } from "#lib/database/statements";
import type { Context } from "#shared/context";
import { mapPage, PAGE_FETCH, type Page, readCursor, toPage } from "#shared/paging";
import { found } from "#shared/refusal";
import type { Viewer } from "#shared/viewer";
import { asViewer, canSeeComment, canSeeDilemma, VIEWER } from "#shared/visibility";
import { imageFactsOf, presentImages } from "./images";
import { comments } from "./tables";
import type { CommentView } from "./views";

const DILEMMA_ID = param("dilemmaId", "uuid");
const THREAD_ORDER = sql`comments.thread_rank, coalesce(comments.parent_seq, comments.seq), comments.seq`;

const isDilemmaVisible = (id: SQL): SQL =>
  sql`(select ${canSeeDilemma()} from dilemmas where dilemmas.id = ${id})`;

const commentColumns = {
  id: comments.id,
  dilemmaId: comments.dilemmaId,
  author: personColumns,
  parentId: comments.parentId,
  body: comments.body,
  pin: comments.pin,
  helpfulCount: comments.helpfulCount,
  createdAt: comments.createdAt,
  isDesignerFeedback: sql<boolean>`comments.request_id is not null`,
  isCredited: sql<boolean>`comments.credited_at is not null`,
  hidden: sql<boolean>`comments.hidden_at is not null`,
  isMarkedHelpful: sql<boolean>`comments.helpful_count > 0 and exists (select from helpful_marks
    where comment_id = comments.id and user_id = ${VIEWER.id})`,
  images:
    sql`case when comments.request_id is not null then ${imageFactsOf(sql`comments.request_id`)} end` as ReturnType<
      typeof imageFactsOf
    >,
  sortKey: sql<number[]>`json_build_array(${THREAD_ORDER})`,
};

const selectPage = statement((db) =>
  db
    .select(commentColumns)
    .from(comments)
    .innerJoin(users, eq(users.id, comments.authorId))
    .where(
      and(
        eq(comments.dilemmaId, DILEMMA_ID),
        isDilemmaVisible(DILEMMA_ID),
        sql`(${THREAD_ORDER}) > (${param("rank", "smallint")}, ${param("thread", "bigint")}, ${param("seq", "bigint")})`,
        canSeeComment(),
      ),
    )
    .orderBy(THREAD_ORDER)
    .limit(PAGE_FETCH),
);

const selectOne = statement((db) =>
  db
    .select(commentColumns)
    .from(comments)
    .innerJoin(users, eq(users.id, comments.authorId))
    .where(
      and(
        eq(comments.id, param("id", "uuid")),
        isDilemmaVisible(sql`comments.dilemma_id`),
        canSeeComment(),
      ),
    ),
);

const selectDilemma = statement((db) =>
  db
    .select({ id: dilemmas.id })
    .from(dilemmas)
    .where(and(eq(dilemmas.id, DILEMMA_ID), canSeeDilemma())),
);

type Row = Awaited<ReturnType<typeof selectOne>>[number];

const presentComment = (
  ctx: Context,
  viewer: Viewer,
  { sortKey: _, ...row }: Row,
): CommentView => ({
  ...row,
  authorId: row.author.id,
  author: presentPerson(row.author),
  images: presentImages(ctx, viewer, row.images),
  createdAt: row.createdAt.toISOString(),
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
