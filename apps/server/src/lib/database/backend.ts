import type pg from "pg";

export type Listener = {
  onMessage: (payload: string) => void;
  /** The connection came back after a break, in which messages may have been missed. */
  onResume: () => void;
};

/** What differs between the embedded database and a PostgreSQL server. */
export type Backend = {
  pool: pg.Pool;
  /** A connection that takes longer to answer is given up. */
  queryLimitMs?: number;
  listen: (channel: string, listener: Listener) => Promise<void>;
  close: () => Promise<void>;
};
