import type pg from "pg";

/** Compiling a plan takes far longer than any of our queries runs, and their data is mostly in memory. */
export const PLANNER_OPTIONS = ["-c", "jit=off", "-c", "random_page_cost=1.1"] as const;

export type Listener = {
  onMessage: (payload: string) => void;
  /** The connection came back after a break, in which messages may have been missed. */
  onResume: () => void;
};

/** What differs between the embedded database and a PostgreSQL server. */
export type Backend = {
  pool: pg.Pool;
  /** How many queries outside a transaction may be under way on one connection. */
  queriesPerConnection: number;
  /** A connection that takes longer to answer is given up. */
  queryLimitMs?: number;
  listen: (channel: string, listener: Listener) => Promise<void>;
  close: () => Promise<void>;
};
