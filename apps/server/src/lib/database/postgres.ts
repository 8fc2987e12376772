import pg from "pg";
import type { Logger } from "pino";
import { type Backend, type Listener, PLANNER_OPTIONS } from "./backend";

const POOL_SIZE = 16;
const CONNECT_TIMEOUT_MS = 5000;
const QUEUE_TIMEOUT_MS = 30_000;
const RELISTEN_MS = 500;

export const openPostgres = (
  connectionString: string,
  queryLimitMs: number,
  log: Logger,
): Backend => {
  const config = {
    connectionString,
    connectionTimeoutMillis: CONNECT_TIMEOUT_MS,
    keepAlive: true,
    keepAliveInitialDelayMillis: queryLimitMs,
  };
  const pool = new pg.Pool({
    max: POOL_SIZE,
    idleTimeoutMillis: 0,
    connectionTimeoutMillis: QUEUE_TIMEOUT_MS,
    // The pool would pass its own, longer, time-out on to each new connection.
    Client: class extends pg.Client {
      constructor() {
        super({ ...config, options: PLANNER_OPTIONS.join(" ") });
      }
    },
  });
  const noteLoss = (error: Error): void => log.warn({ err: error }, "database connection lost");
  pool.on("error", () => {});
  pool.on("connect", (client) => client.on("error", noteLoss));

  let listening: pg.Client | undefined;
  let retry: NodeJS.Timeout | undefined;

  const listen = async (channel: string, listener: Listener): Promise<void> => {
    const client = new pg.Client(config);
    listening = client;
    client.on("error", noteLoss);
    client.on("notification", ({ payload = "" }) => listener.onMessage(payload));
    client.once("end", () => {
      if (pool.ending) return;
      // A failed attempt ends its own client, which schedules the next.
      retry = setTimeout(
        () => listen(channel, listener).then(listener.onResume, noteLoss),
        RELISTEN_MS,
      );
    });
    await client.connect();
    await client.query(`listen ${channel}`);
  };

  return {
    pool,
    queriesPerConnection: 1,
    queryLimitMs,
    listen,
    close: async () => {
      clearTimeout(retry);
      await Promise.all([pool.end(), listening?.end()]);
    },
  };
};
