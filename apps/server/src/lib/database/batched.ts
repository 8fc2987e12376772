import { type SQL, type SQLWrapper, sql } from "drizzle-orm";
import { PgDialect } from "drizzle-orm/pg-core";
import { nextStatementName, Param, type Timed, type Values } from "./statements";

/** Small enough that the database answers one batch while the server presents another. */
const BATCH_LIMIT = 8;

type Source = Timed<"query" | "isInTransaction">;
type Batch<Row> = { calls: Values[]; answers: Promise<Row[][]> };

export type BatchedStatement<Row> = (ctx: Source, values?: Values) => Promise<Row[]>;

/** Runs the query once for each record of `$1`, whose fields stand in for its named values. */
const forEachCall = (query: SQL): string => {
  const fields = new Set<string>();
  const dialect = Object.assign(new PgDialect({ casing: "snake_case" }), {
    escapeParam: (_position: number, value: unknown): string => {
      if (!(value instanceof Param)) throw new Error("A batched statement takes only named values");
      fields.add(`"${value.name}" ${value.type}`);
      return `call."${value.name}"`;
    },
  });
  const text = dialect.sqlToQuery(query).sql;
  return `select (select json_agg(found) from (${text}) found) as rows
    from json_to_recordset($1) as call(${[...fields]})`;
};

/**
 * For the busiest reads. Calls made in one turn of the event loop share a round trip and the
 * start-up of a plan, which cost more than the reading. The query starts after each of them, so no
 * answer is older than its question. Rows come as JSON: alias columns, and give times with `isoText`.
 */
export const batchedStatement = <Row>(query: SQL): BatchedStatement<Row> => {
  const config = { name: nextStatementName(), text: forEachCall(query) };
  const gathering = new WeakMap<Source, Batch<Row>>();

  const answer = async (ctx: Source, calls: Values[]): Promise<Row[][]> => {
    const result = await ctx.query<{ rows: Row[] | null }>(config, [JSON.stringify(calls)]);
    return result.rows.map(({ rows }) => rows ?? []);
  };

  const openBatch = (ctx: Source): Batch<Row> => {
    const calls: Values[] = [];
    const answers = new Promise(setImmediate).then(() => {
      if (gathering.get(ctx)?.calls === calls) gathering.delete(ctx);
      return answer(ctx, calls);
    });
    gathering.set(ctx, { calls, answers });
    return { calls, answers };
  };

  return async (ctx, values) => {
    const call = { now: ctx.clock.now(), ...values };
    if (ctx.isInTransaction()) return (await answer(ctx, [call]))[0] as Row[];
    const open = gathering.get(ctx);
    const { calls, answers } = open && open.calls.length < BATCH_LIMIT ? open : openBatch(ctx);
    const position = calls.push(call) - 1;
    return (await answers)[position] as Row[];
  };
};

/** A time as the API gives it. PostgreSQL's own JSON has the session's zone, and drops zeros. */
export const isoText = (time: SQLWrapper): SQL<string> =>
  sql`to_char(${time} at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`;
