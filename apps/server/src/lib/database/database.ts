import { AsyncLocalStorage } from "node:async_hooks";
import { drizzle, type NodePgDatabase } from "drizzle-orm/node-postgres";
import type pg from "pg";
import type { Backend } from "./backend";
import { createLender } from "./lending";

export type Db = NodePgDatabase;

export type Database = Backend & {
  /** Inside `transaction`, every query on this handle is part of that transaction. */
  db: Db;
  /** Commits if `work` resolves. Called inside another transaction, it joins that one. */
  transaction: <Result>(work: () => Promise<Result>) => Promise<Result>;
  /** Runs `action` once the current transaction commits, or now if there is none. */
  afterCommit: (action: () => void) => void;
  isInTransaction: () => boolean;
  query: <Row extends pg.QueryResultRow>(
    config: pg.QueryConfig,
    values?: unknown[],
  ) => Promise<pg.QueryResult<Row>>;
};

type Transaction = { client: pg.PoolClient; actions: Array<() => void>; isOpen: boolean };

export const createDatabase = (backend: Backend): Database => {
  const ambient = new AsyncLocalStorage<Transaction>();
  // A timer made inside a transaction inherits it, and may fire after its end.
  const current = (): Transaction | undefined => {
    const transaction = ambient.getStore();
    return transaction?.isOpen ? transaction : undefined;
  };

  const { lendAlone, lendShared } = createLender(backend);

  const ask = async <Row extends pg.QueryResultRow>(
    client: pg.PoolClient,
    config: pg.QueryConfig | string,
    values?: unknown[],
  ): Promise<pg.QueryResult<Row>> => {
    // Ending a client in mid-query fails the query, and the pool then replaces the client.
    const limit = backend.queryLimitMs && setTimeout(() => client.end(), backend.queryLimitMs);
    try {
      return await client.query<Row>(config, values);
    } finally {
      clearTimeout(limit);
    }
  };

  const query: Database["query"] = (config, values) => {
    const transaction = current();
    if (transaction) return ask(transaction.client, config, values);
    return lendShared((client) => ask(client, config, values));
  };

  const transaction: Database["transaction"] = async (work) => {
    if (current()) return work();
    const actions: Transaction["actions"] = [];
    const result = await lendAlone(async (client) => {
      const state: Transaction = { client, actions, isOpen: true };
      try {
        await ask(client, "begin");
        const outcome = await ambient.run(state, work).finally(() => {
          state.isOpen = false;
        });
        const { command } = await ask(client, "commit");
        if (command !== "COMMIT") throw new Error("A transaction went on after a failed query");
        return outcome;
      } catch (error) {
        // A connection too broken to roll back is dropped by the pool on release.
        await ask(client, "rollback").catch(() => {});
        throw error;
      }
    });
    for (const action of actions) action();
    return result;
  };

  return {
    ...backend,
    db: drizzle({ client: { query } as unknown as pg.Client, casing: "snake_case" }),
    query,
    transaction,
    isInTransaction: () => current() !== undefined,
    afterCommit: (action) => {
      const open = current();
      if (open) open.actions.push(action);
      else action();
    },
  };
};
