import { fillPlaceholders, Placeholder, type SQL, sql } from "drizzle-orm";
import { PgDialect } from "drizzle-orm/pg-core";
import type pg from "pg";
import type { Clock } from "#lib/clock";
import type { Database, Db } from "./database";

export type Values = Record<string, unknown>;
export type Timed<Part extends keyof Database> = Pick<Database, Part> & { clock: Clock };
type Preparable<Result> = {
  prepare: (name: string) => { execute: (values?: Values) => Promise<Result> };
};

let statementCount = 0;
export const nextStatementName = (): string => `s${++statementCount}`;

export class Param extends Placeholder {
  constructor(
    name: string,
    readonly type: string,
  ) {
    super(name);
  }
}

/** A named value of a statement, with its PostgreSQL type. */
export const param = (name: string, type: string): SQL =>
  sql`${new Param(name, type)}::${sql.raw(type)}`;

/** The server's clock. Statements fill it in, and any other query needs `now` among its values. */
export const NOW = param("now", "timestamptz");

/** A query that is built and parsed once, which is several times cheaper than on each call. */
export const statement = <Result>(
  build: (db: Db) => Preparable<Result>,
): ((ctx: Timed<"db">, values?: Values) => Promise<Result>) => {
  const name = nextStatementName();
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
  const name = nextStatementName();
  const { sql: text, params } = dialect.sqlToQuery(query);
  return async (ctx, values) => {
    const filled = fillPlaceholders(params, { now: ctx.clock.now(), ...values });
    return (await ctx.query<Row>({ name, text }, filled)).rows;
  };
};
