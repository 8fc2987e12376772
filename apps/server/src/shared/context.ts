import type { Logger } from "pino";
import type { Clock } from "#lib/clock";
import type { Database } from "#lib/database/database";
import type { Ffmpeg } from "#lib/media/ffmpeg";
import type { Storage } from "#lib/storage/storage";
import type { Stores } from "#lib/stores/store";
import type { Settings } from "./settings";
import type { Signals } from "./signals";

/** Everything that a service needs from outside. Services are functions that take it first. */
export type Context = Pick<
  Database,
  "db" | "query" | "transaction" | "afterCommit" | "isInTransaction"
> & {
  settings: Settings;
  clock: Clock;
  log: Logger;
  signals: Signals;
  storage: Storage;
  stores: Stores;
  ffmpeg: Ffmpeg;
  /** Signs media addresses. It is kept in the database, so that all instances share it. */
  signingKey: string;
};
