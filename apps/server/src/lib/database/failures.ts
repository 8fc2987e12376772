import pg from "pg";

export class DatabaseUnreachable extends Error {}

/** Drizzle wraps the driver's error in one whose message lists the query's values. */
export const driverErrorOf = (error: unknown): unknown =>
  error instanceof Error && "query" in error && error.cause ? error.cause : error;

export const violates = (error: unknown, constraint: string): boolean => {
  const cause = driverErrorOf(error);
  return cause instanceof pg.DatabaseError && cause.constraint === constraint;
};

/** Connection faults, deadlocks, exhausted resources and shutdowns: a later try may succeed. */
const PASSING_SQLSTATE = /^(08|40|53|57)/;
const LOST_CONNECTION = /Connection terminated|not queryable|ECONNRESET|EPIPE|ETIMEDOUT/;

export const isDatabaseOutage = (error: unknown): boolean => {
  const cause = driverErrorOf(error);
  if (cause instanceof pg.DatabaseError) return PASSING_SQLSTATE.test(cause.code ?? "");
  return (
    cause instanceof DatabaseUnreachable ||
    (cause instanceof Error && LOST_CONNECTION.test(cause.message))
  );
};
