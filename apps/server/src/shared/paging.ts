import { PAGE_SIZE } from "@dfc/rules/limits";
import { type SQL, type SQLWrapper, sql } from "drizzle-orm";
import * as z from "zod";
import { param } from "#lib/database/statements";
import { Refusal } from "./refusal";

export type Page<Item> = { items: Item[]; nextCursor: string | null };

export type DatedRow = { id: string; createdAt: Date | null };

/** One more than a page, which tells whether another follows. */
export const PAGE_FETCH = PAGE_SIZE + 1;

export const PAGE_FETCH_SQL: SQL = sql.raw(String(PAGE_FETCH));

const CURSOR_LENGTH_LIMIT = 400;

export const pageQuery = z.object({ cursor: z.string().max(CURSOR_LENGTH_LIMIT).optional() });

export const pageOf = <Item extends z.ZodType>(
  item: Item,
): z.ZodObject<{ items: z.ZodArray<Item>; nextCursor: z.ZodNullable<z.ZodString> }> =>
  z.object({ items: z.array(item), nextCursor: z.string().nullable() });

/** The sort key in a cursor, or `start` for the first page. */
export const readCursor = <Key>(
  cursor: string | undefined,
  key: z.ZodType<Key>,
  start: Key,
): Key => {
  if (!cursor) return start;
  try {
    return key.parse(JSON.parse(Buffer.from(cursor, "base64url").toString()));
  } catch {
    throw new Refusal("invalid_cursor", "cursor");
  }
};

/** Cuts `PAGE_FETCH` rows down to a page, with a cursor made from the last row's sort key. */
export const toPage = <Row>(rows: Row[], keyOf: (row: Row) => unknown[]): Page<Row> => {
  const last = rows.length > PAGE_SIZE ? rows[PAGE_SIZE - 1] : undefined;
  return {
    items: rows.slice(0, PAGE_SIZE),
    nextCursor: last ? Buffer.from(JSON.stringify(keyOf(last))).toString("base64url") : null,
  };
};

export const mapPage = <Row, Item>(page: Page<Row>, present: (row: Row) => Item): Page<Item> => ({
  items: page.items.map(present),
  nextCursor: page.nextCursor,
});

/** Year 0 is good ISO 8601, but PostgreSQL refuses it. */
const cursorTime = z.iso.datetime().refine((time) => !time.startsWith("0"));
const END_OF_TIME = "9999-01-01T00:00:00.000Z";
export const LAST_ID = "ffffffff-ffff-ffff-ffff-ffffffffffff";

const timeAndId = z.tuple([cursorTime, z.guid()]);

/** The values of `isBeforeCursor`, in a list that runs newest first. */
export const readNewestFirstCursor = (
  cursor: string | undefined,
): { beforeTime: string; beforeId: string } => {
  const [beforeTime, beforeId] = readCursor(cursor, timeAndId, [END_OF_TIME, LAST_ID]);
  return { beforeTime, beforeId };
};

/** The page of such a list, where `createdAt` and `id` are what it is sorted by. */
export const toNewestFirstPage = <Row extends DatedRow, Item>(
  rows: Row[],
  present: (row: Row) => Item,
): Page<Item> =>
  mapPage(
    toPage(rows, (row) => [row.createdAt, row.id]),
    present,
  );

export const isBeforeCursor = (time: SQLWrapper, id: SQLWrapper): SQL =>
  sql`(${time}, ${id}) < (${param("beforeTime", "timestamptz")}, ${param("beforeId", "uuid")})`;
