import { isPollClosed } from "@dfc/rules/poll";
import { and, desc, eq, sql } from "drizzle-orm";
import { mediaFactsOf, presentMedia } from "#domains/media/present";
import { personColumns, presentPerson } from "#domains/people/present";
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
import { dilemmas } from "./tables";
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

const selectCards = statement((db) =>
  db
    .select({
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
    .where(sql`dilemmas.id = any(${param("ids", "uuid[]")})`),
);

/** Turns a page of ids into cards. Whatever chose the ids has applied the visibility rule. */
export const loadCards = async (
  ctx: Context,
  viewer: Viewer,
  page: Page<{ id: string }>,
): Promise<Page<DilemmaCardView>> => {
  const ids = page.items.map((item) => item.id);
  const rows = ids.length > 0 ? await selectCards(ctx, { ids }) : [];
  const now = ctx.clock.now();
  const items = rows
    .sort((a, b) => ids.indexOf(a.summary.id) - ids.indexOf(b.summary.id))
    .map((row) => ({
      ...row.summary,
      owner: presentPerson(row.owner),
      publishedAt: row.publishedAt.toISOString(),
      cover: row.cover && presentMedia(ctx, row.cover, audienceOf(row, viewer)),
      poll: row.poll && {
        voteCount: row.poll.voteCount,
        isClosed: isPollClosed(row.poll.closesAt, now),
      },
    }));
  return { items, nextCursor: page.nextCursor };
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
  return loadCards(
    ctx,
    viewer,
    toPage(rows, (row) => [row.publishedAt, row.id]),
  );
};
