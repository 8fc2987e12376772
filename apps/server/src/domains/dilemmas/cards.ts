import { isPollClosed } from "@dfc/rules/poll";
import { and, desc, eq, type SQL, sql } from "drizzle-orm";
import { type MediaFacts, mediaFactsOf, presentMedia } from "#domains/media/present";
import { type PersonRow, personColumns, presentPerson } from "#domains/people/present";
import { requirePerson } from "#domains/people/profiles";
import { users } from "#domains/people/tables";
import { polls } from "#domains/polls/tables";
import { param, statement } from "#lib/database/statements";
import type { Context } from "#shared/context";
import {
  isBeforeCursor,
  PAGE_FETCH,
  type Page,
  readNewestFirstCursor,
  toPage,
} from "#shared/paging";
import type { Viewer } from "#shared/viewer";
import { asViewer, canListDilemma } from "#shared/visibility";
import { audienceOf, IS_OPEN_TO_ALL } from "./access";
import { type DilemmaRow, dilemmas } from "./tables";
import type { DilemmaCardView } from "./views";

export const summaryColumns = {
  id: dilemmas.id,
  ownerId: dilemmas.ownerId,
  title: dilemmas.title,
  roomType: dilemmas.roomType,
  styles: dilemmas.styles,
  stores: dilemmas.stores,
  visibility: dilemmas.visibility,
  status: dilemmas.status,
  commentCount: dilemmas.commentCount,
};

type CardRow = {
  seq: number;
  summary: Pick<DilemmaRow, keyof typeof summaryColumns>;
  owner: PersonRow;
  publishedAt: Date;
  isOpenToAll: boolean;
  cover: MediaFacts | null;
  poll: { voteCount: number; closesAt: Date | null } | null;
};

/** A statement for the cards that meet a condition, in no order. */
export const cardsWhere = (
  condition: SQL,
): ((ctx: Context, values: Record<string, unknown>) => Promise<CardRow[]>) =>
  statement((db) =>
    db
      .select({
        seq: dilemmas.seq,
        summary: summaryColumns,
        owner: personColumns,
        publishedAt: sql`dilemmas.published_at`.mapWith(dilemmas.publishedAt),
        isOpenToAll: IS_OPEN_TO_ALL,
        cover: mediaFactsOf(sql`dilemmas.cover_media_id`),
        poll: { voteCount: polls.voteCount, closesAt: polls.closesAt },
      })
      .from(dilemmas)
      .innerJoin(users, eq(users.id, dilemmas.ownerId))
      .leftJoin(polls, eq(polls.dilemmaId, dilemmas.id))
      .where(condition),
  );

export const presentCard = (ctx: Context, viewer: Viewer, row: CardRow): DilemmaCardView => ({
  ...row.summary,
  owner: presentPerson(row.owner),
  publishedAt: row.publishedAt.toISOString(),
  cover: row.cover && presentMedia(ctx, row.cover, audienceOf(row, viewer)),
  poll: row.poll && {
    voteCount: row.poll.voteCount,
    isClosed: isPollClosed(row.poll.closesAt, ctx.clock.now()),
  },
});

const selectCards = cardsWhere(sql`dilemmas.id = any(${param("ids", "uuid[]")})`);

/**
 * Makes a page of cards from `PAGE_FETCH` dilemmas, newest first. Whatever chose them has applied
 * the visibility rule.
 */
export const loadCards = async (
  ctx: Context,
  viewer: Viewer,
  chosen: Array<Pick<DilemmaRow, "id" | "publishedAt">>,
): Promise<Page<DilemmaCardView>> => {
  const { items, nextCursor } = toPage(chosen, (row) => [row.publishedAt, row.id]);
  const ids = items.map((item) => item.id);
  const rows = ids.length > 0 ? await selectCards(ctx, { ids }) : [];
  rows.sort((a, b) => ids.indexOf(a.summary.id) - ids.indexOf(b.summary.id));
  return { items: rows.map((row) => presentCard(ctx, viewer, row)), nextCursor };
};

const selectByOwner = statement((db) =>
  db
    .select({ id: dilemmas.id, publishedAt: dilemmas.publishedAt })
    .from(dilemmas)
    .where(
      and(
        eq(dilemmas.ownerId, param("ownerId", "uuid")),
        isBeforeCursor(dilemmas.publishedAt, dilemmas.id),
        canListDilemma(),
      ),
    )
    .orderBy(desc(dilemmas.publishedAt), desc(dilemmas.id))
    .limit(PAGE_FETCH),
);

export const listDilemmasOf = async (
  ctx: Context,
  viewer: Viewer,
  ownerId: string,
  cursor?: string,
): Promise<Page<DilemmaCardView>> => {
  const rows = await selectByOwner(ctx, {
    ownerId,
    ...readNewestFirstCursor(cursor),
    ...asViewer(viewer),
  });
  if (rows.length === 0) await requirePerson(ctx, viewer, ownerId);
  return loadCards(ctx, viewer, rows);
};
