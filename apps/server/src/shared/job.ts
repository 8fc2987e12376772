import type { Context } from "./context";

/** Timed work. `run` is a sweep over due rows, safe to repeat and to run on several instances. */
export type Job = {
  name: string;
  /** A cron pattern, with an optional leading field for seconds. */
  schedule: string;
  run: (ctx: Context) => Promise<unknown>;
};
