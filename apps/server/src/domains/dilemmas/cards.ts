import { isPollClosed } from "@dfc/rules/poll";
import { type SQL, sql } from "drizzle-orm";
import { type MediaFacts, mediaFactsOf, presentMedia } from "#domains/media/present";
import { PERSON_FACTS, type PersonRow, presentPerson } from "#domains/people/present";
import { requirePerson } from "#domains/people/profiles";
import { OPTION_FACTS, type OptionFacts, presentOptions } from "#domains/polls/present";
import { type BatchedStatement, batchedStatement, isoText } from "#lib/database/batched";
import { param } from "#lib/database/statements";
import type { Context } from "#shared/context";
import {
  isBeforeCursor,
  PAGE_FETCH_SQL,
  type Page,
  readNewestFirstCursor,
  toPage,
} from "#shared/paging";
import type { Viewer } from "#shared/viewer";
import { asViewer, canListDilemma } from "#shared/visibility";
import { audienceOf, IS_OPEN_TO_ALL } from "./access";
import { type DilemmaRow, dilemmas } from "./tables";
import type { DilemmaCardView } from "./views";

/** What a card and the detail both show of the `dilemmas` and `users` rows in scope. */
export const SUMMARY_COLUMNS: SQL = sql`dilemmas.id, dilemmas.title, dilemmas.space, dilemmas.room_type as "roomType",
  dilemmas.styles, dilemmas.stores, dilemmas.visibility, dilemmas.status, ${isoText(dilemmas.createdAt)} as "createdAt",
  dilemmas.comment_count as "commentCount", ${PERSON_FACTS} as owner, ${IS_OPEN_TO_ALL} as "isOpenToAll"`;

export type SummaryFacts = Pick<
  DilemmaRow,
  | "id"
  | "title"
  | "space"
  | "roomType"
  | "styles"
  | "stores"
  | "visibility"
  | "status"
  | "commentCount"
> & { createdAt: string; owner: PersonRow; isOpenToAll: boolean };

export const presentSummary = (
  row: SummaryFacts,
): Omit<DilemmaCardView, "publishedAt" | "cover" | "poll"> => ({
  id: row.id,
  ownerId: row.owner.id,
  owner: presentPerson(row.owner),
  title: row.title,
  space: row.space,
  roomType: row.roomType,
  styles: row.styles,
  stores: row.stores,
  visibility: row.visibility,
  status: row.status,
  commentCount: row.commentCount,
  createdAt: row.createdAt,
});

export type CardFacts = SummaryFacts & {
  seq: number;
  publishedAt: string;
  cover: MediaFacts | null;
  poll: { voteCount: number; closesAt: string; options: OptionFacts[] | null } | null;
};

/** A finished project shows its result. */
const COVER_ID = sql`coalesce(case when dilemmas.status = 'done' then dilemmas.after_media_id end, dilemmas.cover_media_id)`;

const CARD_POLL = sql`(select row_to_json(tally) from (
  select polls.vote_count as "voteCount", polls.closes_at as "closesAt",
    case when ${COVER_ID} is null then ${OPTION_FACTS} end as options
  from polls where polls.dilemma_id = dilemmas.id) tally)`;

/** A statement for cards, which `rest` ends: any further join, `where`, `order by` and `limit`. */
export const cardStatement = (rest: SQL): BatchedStatement<CardFacts> =>
  batchedStatement(sql`
    select ${SUMMARY_COLUMNS}, dilemmas.seq, ${isoText(dilemmas.publishedAt)} as "publishedAt",
      ${mediaFactsOf(COVER_ID)} as cover, ${CARD_POLL} as poll
    from dilemmas join users on users.id = dilemmas.owner_id
    ${rest}`);

export const presentCard = (ctx: Context, viewer: Viewer, row: CardFacts): DilemmaCardView => {
  const { cover, poll } = row;
  const audience = audienceOf(row, viewer);
  return Object.assign(presentSummary(row), {
    publishedAt: row.publishedAt,
    cover: cover && presentMedia(ctx, cover, audience),
    poll: poll && {
      voteCount: poll.voteCount,
      isClosed: isPollClosed(new Date(poll.closesAt), ctx.clock.now()),
      options: presentOptions(ctx, poll.options ?? [], audience),
    },
  });
};

type CardPage = (
  ctx: Context,
  viewer: Viewer,
  values: Record<string, unknown>,
) => Promise<Page<DilemmaCardView>>;

/** A page of cards, newest first. `ids` yields `PAGE_FETCH` of them, and applies the visibility rule. */
export const cardPageOf = (ids: SQL): CardPage => {
  const select = cardStatement(
    sql`where dilemmas.id = any(array(${ids})) order by dilemmas.published_at desc, dilemmas.id desc`,
  );
  return async (ctx, viewer, values) => {
    const cards = (await select(ctx, { ...values, ...asViewer(viewer) })).map((row) =>
      presentCard(ctx, viewer, row),
    );
    return toPage(cards, (card) => [card.publishedAt, card.id]);
  };
};

/** The newest listed dilemmas before the cursor that meet a condition, as `id` and `published_at`. */
export const newestListed = (condition: SQL, limit: SQL = PAGE_FETCH_SQL): SQL => sql`(
  select dilemmas.id, dilemmas.published_at from dilemmas
  where ${condition} and ${isBeforeCursor(dilemmas.publishedAt, dilemmas.id)} and ${canListDilemma()}
  order by dilemmas.published_at desc, dilemmas.id desc limit ${limit})`;

const pageByOwner = cardPageOf(
  sql`select id from ${newestListed(sql`owner_id = ${param("ownerId", "uuid")}`)} own`,
);

export const listDilemmasOf = async (
  ctx: Context,
  viewer: Viewer,
  ownerId: string,
  cursor?: string,
): Promise<Page<DilemmaCardView>> => {
  const page = await pageByOwner(ctx, viewer, { ownerId, ...readNewestFirstCursor(cursor) });
  if (page.items.length === 0) await requirePerson(ctx, viewer, ownerId);
  return page;
};
