import { type PgTimestampBuilderInitial, timestamp } from "drizzle-orm/pg-core";

/** Milliseconds, like the clock's, so that a time survives the trip through a cursor. */
export const instant = (): PgTimestampBuilderInitial<""> =>
  timestamp({ withTimezone: true, precision: 3 });
