import type { RoomId, StoreId, StyleId } from "@dfc/rules/catalog";
import { plainWordsOf, type Sought, soughtWordsOf } from "@dfc/rules/search";
import { cleanHandle } from "@dfc/rules/text";
import { and, arrayContains, desc, eq, isNotNull, type SQL, sql } from "drizzle-orm";
import * as z from "zod";
import { cardPageOf } from "#domains/dilemmas/cards";
import { dilemmas } from "#domains/dilemmas/tables";
import type { DilemmaCardView } from "#domains/dilemmas/views";
import { personColumns, presentPerson } from "#domains/people/present";
import { HANDLE_WORDS, users } from "#domains/people/tables";
import type { PersonView } from "#domains/people/views";
import { param } from "#lib/database/statements";
import type { Context } from "#shared/context";
import {
  isBeforeCursor,
  mapPage,
  PAGE_FETCH,
  type Page,
  readCursor,
  readNewestFirstCursor,
  toPage,
} from "#shared/paging";
import type { Viewer } from "#shared/viewer";
import { asViewer, canDiscoverDilemma, canSeePerson } from "#shared/visibility";

// These queries are not prepared: the best plan depends on how common the words are.

type Filters = { q?: string; style?: StyleId; store?: StoreId; room?: RoomId; cursor?: string };

/** A sought word has only letters and digits, so none can act as an operator. */
const queryFor = (words: Sought[]): SQL => {
  const terms = words.map(({ start, others }) => `(${[`${start}:*`, ...others].join(" | ")})`);
  return sql`to_tsquery('simple', ${terms.join(" & ")})`;
};

const pageOfIds = cardPageOf(sql`select unnest(${param("ids", "uuid[]")})`);

export const searchDilemmas = async (
  ctx: Context,
  viewer: Viewer,
  { q = "", style, store, room, cursor }: Filters,
): Promise<Page<DilemmaCardView>> => {
  const words = soughtWordsOf(q);
  if (q !== "" && words.length === 0) return { items: [], nextCursor: null };
  const rows = await ctx.db
    .select({ id: dilemmas.id })
    .from(dilemmas)
    .where(
      and(
        words.length > 0 ? sql`${dilemmas.keywords} @@ ${queryFor(words)}` : undefined,
        style && arrayContains(dilemmas.styles, [style]),
        store && arrayContains(dilemmas.stores, [store]),
        room && eq(dilemmas.roomType, room),
        isBeforeCursor(dilemmas.publishedAt, dilemmas.id),
        canDiscoverDilemma(),
      ),
    )
    .orderBy(desc(dilemmas.publishedAt), desc(dilemmas.id))
    .limit(PAGE_FETCH)
    .execute({ ...readNewestFirstCursor(cursor), ...asViewer(viewer) });
  return pageOfIds(ctx, viewer, { ids: rows.map((row) => row.id) });
};

const handleKey = z.tuple([z.boolean(), z.string().regex(/^\w*$/)]);

/** The exact handle comes first, and the rest in alphabetical order. */
export const searchPeople = async (
  ctx: Context,
  viewer: Viewer,
  { q = "", cursor }: Filters,
): Promise<Page<PersonView>> => {
  const [wasOther, lastHandle] = readCursor(cursor, handleKey, [false, ""]);
  const sought = cleanHandle(q);
  const parts = plainWordsOf(q).map((start) => ({ start, others: [] }));
  const order = sql`${users.handle} <> ${sought}, ${users.handle}`;
  const rows = await ctx.db
    .select(personColumns)
    .from(users)
    .where(
      and(
        sql`(${HANDLE_WORDS} @@ ${queryFor(parts)} or ${users.handle} = ${sought})`,
        sql`(${order}) > (${wasOther}, ${lastHandle})`,
        isNotNull(users.onboardedAt),
        canSeePerson(users.id),
      ),
    )
    .orderBy(order)
    .limit(PAGE_FETCH)
    .execute(asViewer(viewer));
  return mapPage(
    toPage(rows, (row) => [row.handle !== sought, row.handle]),
    presentPerson,
  );
};
