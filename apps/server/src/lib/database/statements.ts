import { fillPlaceholders, type SQL, type SQLWrapper, sql } from "drizzle-orm";
import { PgDialect } from "drizzle-orm/pg-core";
import type pg from "pg";
import type { Clock } from "#lib/clock";
import type { Database, Db } from "./database";

type Values = Record<string, unknown>;
type Timed<Part extends keyof Database> = Pick<Database, Part> & { clock: Clock };
type Preparable<Result> = {
  prepare: (name: string) => { execute: (values?: Values) => Promise<Result> };
};

let statementCount = 0;
const nextName = (): string => `s${++statementCount}`;

/** A named value of a statement, with its PostgreSQL type. */
export const param = (name: string, type: string): SQL =>
  sql`${sql.placeholder(name)}::${sql.raw(type)}`;

/** The server's clock. Statements fill it in, and any other query needs `now` among its values. */
export const NOW = param("now", "timestamptz");

/** A query that is built and parsed once, which is several times cheaper than on each call. */
export const statement = <Result>(
  build: (db: Db) => Preparable<Result>,
): ((ctx: Timed<"db">, values?: Values) => Promise<Result>) => {
  const name = nextName();
  const prepared = new WeakMap<Db, ReturnType<Preparable<Result>["prepare"]>>();
  return ({ db, clock }, values) => {
    const query = prepared.get(db) ?? build(db).prepare(name);
    prepared.set(db, query);
    return query.execute({ now: clock.now(), ...values });
  };
};

const dialect = new PgDialect({ casing: "snake_case" });

/** The same for SQL that the query builder cannot say clearly. Alias each column to its key. */
export const rawStatement = <Row extends pg.QueryResultRow>(
  query: SQL,
): ((ctx: Timed<"query">, values?: Values) => Promise<Row[]>) => {
  const name = nextName();
  const { sql: text, params } = dialect.sqlToQuery(query);
  return async (ctx, values) => {
    const filled = fillPlaceholders(params, { now: ctx.clock.now(), ...values });
    return (await ctx.query<Row>({ name, text }, filled)).rows;
  };
};

export type JsonStatement<Row> = (ctx: Timed<"query">, values?: Values) => Promise<Row[]>;

/**
 * The same for the busiest reads. Their rows come as one JSON value, which Node parses several
 * times faster than the driver reads columns. Times are strings: see `isoOf`.
 */
export const jsonStatement = <Row>(query: SQL): JsonStatement<Row> => {
  const select = rawStatement<{ rows: Row[] | null }>(
    sql`select json_agg(found) as rows from (${query}) found`,
  );
  return async (ctx, values) => (await select(ctx, values))[0]?.rows ?? [];
};

/** PostgreSQL's JSON gives a time in the session's zone, with no fixed number of decimals. */
export const isoOf = (time: string): string => new Date(time).toISOString();

/**
 * Membership of a list that is a named value. The list is hidden from the planner, which would
 * otherwise plan the statement afresh for each short one.
 */
export const isAnyOf = (column: SQLWrapper, name: string, type: string): SQL =>
  sql`${column} = any(array(select unnest(${param(name, `${type}[]`)})))`;
