import { STORE_IDS, STYLE_IDS, type StoreId, type StyleId, tagMask } from "@dfc/rules/catalog";
import { gt, sql } from "drizzle-orm";
import * as z from "zod";
import { type CardFacts, cardStatement, presentCard } from "#domains/dilemmas/cards";
import { dilemmas } from "#domains/dilemmas/tables";
import type { DilemmaCardView } from "#domains/dilemmas/views";
import { batchedStatement } from "#lib/database/batched";
import { param, statement } from "#lib/database/statements";
import type { Context } from "#shared/context";
import { mapPage, PAGE_FETCH, PAGE_FETCH_SQL, type Page, readCursor, toPage } from "#shared/paging";
import { found } from "#shared/refusal";
import type { Viewer } from "#shared/viewer";
import { asViewer, canListDilemma, VIEWER } from "#shared/visibility";
import { type Rank, TagIndex, type TagMasks } from "./tag-index";

const CHANGES_PER_READ = 10_000;
/** More than a page, since the viewer may not see them all. The database stops once it has one. */
const FIRST_CANDIDATES = PAGE_FETCH + 10;
const MOST_CANDIDATES = 2000;

const rankKey = z.tuple([z.int(), z.int(), z.int()]);
const TOP: Rank = [Number.MAX_SAFE_INTEGER, 0, 0];

type Tags = { styles: StyleId[]; stores: StoreId[] };

const masksOf = (tags: Tags): TagMasks => ({
  styles: tagMask(STYLE_IDS, tags.styles),
  stores: tagMask(STORE_IDS, tags.stores),
});

const selectInterests = batchedStatement<Tags & { latest: number }>(sql`
  select styles, stores, (select coalesce(max(tag_version), 0) from dilemmas) as latest
  from users where id = ${VIEWER.id}`);

const selectChanges = statement((db) =>
  db
    .select({
      seq: dilemmas.seq,
      styles: dilemmas.styles,
      stores: dilemmas.stores,
      publishedMs: sql`extract(epoch from published_at) * 1000`.mapWith(Number),
      version: sql`tag_version`.mapWith(Number),
    })
    .from(dilemmas)
    .where(gt(dilemmas.tagVersion, param("version", "bigint")))
    .orderBy(dilemmas.tagVersion)
    .limit(CHANGES_PER_READ),
);

const selectVisibleCards = cardStatement(sql`
  join unnest(${param("seqs", "int[]")}) with ordinality ranked (seq, place) on ranked.seq = dilemmas.seq
  where ${canListDilemma()} order by place limit ${PAGE_FETCH_SQL}`);

type ForYou = (viewer: Viewer, cursor?: string) => Promise<Page<DilemmaCardView>>;

/**
 * The index only proposes an order. It catches up with the database before each use, and the
 * database then decides what the viewer may see, so a page is never stale or forbidden.
 */
export const createForYou = (ctx: Context): ForYou => {
  const index = new TagIndex();
  let version = 0;
  let reading: Promise<boolean> | undefined;

  const readChanges = async (): Promise<boolean> => {
    const changes = await selectChanges(ctx, { version });
    for (const change of changes) index.set(change.seq, masksOf(change), change.publishedMs);
    version = changes.at(-1)?.version ?? version;
    return changes.length > 0;
  };

  const catchUp = async (latest: number): Promise<void> => {
    while (version < latest) {
      // A read that was already under way may have begun before the latest change.
      const isFresh = reading === undefined;
      reading ??= readChanges().finally(() => {
        reading = undefined;
      });
      if (!(await reading) && isFresh) return;
    }
  };

  return async (viewer, cursor) => {
    let after = readCursor(cursor, rankKey, TOP);
    const interests = found(await selectInterests(ctx, asViewer(viewer)));
    await catchUp(interests.latest);

    const ranked: Array<{ rank: Rank; row: CardFacts }> = [];
    for (
      let count = FIRST_CANDIDATES;
      ranked.length < PAGE_FETCH;
      count = Math.min(2 * count, MOST_CANDIDATES)
    ) {
      const ranks = index.best(masksOf(interests), after, count);
      const rows = await selectVisibleCards(ctx, {
        seqs: ranks.map((rank) => rank[2]),
        ...asViewer(viewer),
      });
      const visible = new Map(rows.map((row) => [row.seq, row]));
      for (const rank of ranks) {
        const row = visible.get(rank[2]);
        if (row) ranked.push({ rank, row });
        after = rank;
      }
      if (ranks.length < count) break;
    }
    return mapPage(
      toPage(ranked, (item) => item.rank),
      (item) => presentCard(ctx, viewer, item.row),
    );
  };
};
