import { STORE_IDS, STYLE_IDS, type StoreId, type StyleId, tagMask } from "@dfc/rules/catalog";
import { gt, sql } from "drizzle-orm";
import * as z from "zod";
import { cardsWhere, presentCard } from "#domains/dilemmas/cards";
import { dilemmas } from "#domains/dilemmas/tables";
import type { DilemmaCardView } from "#domains/dilemmas/views";
import { users } from "#domains/people/tables";
import { batched } from "#lib/database/batched";
import { isAnyOf, param, statement } from "#lib/database/statements";
import type { Context } from "#shared/context";
import { mapPage, PAGE_FETCH, type Page, readCursor, toPage } from "#shared/paging";
import { found } from "#shared/refusal";
import type { Viewer } from "#shared/viewer";
import { asViewer, canListDilemma } from "#shared/visibility";
import { type Rank, TagIndex, type TagMasks } from "./tag-index";

const CHANGES_PER_READ = 10_000;
/** A few more than a page, since the viewer may not see them all. */
const FIRST_CANDIDATES = PAGE_FETCH + 3;
const MOST_CANDIDATES = 2000;

const rankKey = z.tuple([z.int(), z.int(), z.int()]);
const TOP: Rank = [Number.MAX_SAFE_INTEGER, 0, 0];

const masksOf = (tags: { styles: StyleId[]; stores: StoreId[] }): TagMasks => ({
  styles: tagMask(STYLE_IDS, tags.styles),
  stores: tagMask(STORE_IDS, tags.stores),
});

const selectInterests = statement((db) =>
  db
    .select({
      id: users.id,
      styles: users.styles,
      stores: users.stores,
      latest: sql`(select coalesce(max(tag_version), 0) from dilemmas)`.mapWith(Number),
    })
    .from(users)
    .where(isAnyOf(users.id, "ids", "uuid")),
);
const findInterests = batched(selectInterests);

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

const selectVisibleCards = cardsWhere(
  sql`${isAnyOf(dilemmas.seq, "seqs", "int")} and ${canListDilemma()}`,
);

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
    const interests = found([await findInterests(ctx, viewer.id)]);
    await catchUp(interests.latest);

    const ranked: Array<{ rank: Rank; card: DilemmaCardView }> = [];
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
        if (row) ranked.push({ rank, card: presentCard(ctx, viewer, row) });
        after = rank;
      }
      if (ranks.length < count) break;
    }
    return mapPage(
      toPage(ranked, (item) => item.rank),
      (item) => item.card,
    );
  };
};
