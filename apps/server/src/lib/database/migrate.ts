import { drizzle } from "drizzle-orm/node-postgres";
import { migrate } from "drizzle-orm/node-postgres/migrator";
import type pg from "pg";

const MIGRATION_LOCK = 7_301_001;

/** Instances that start together take turns, so each migration runs once. */
export const migrateDatabase = async (pool: pg.Pool, migrationsFolder: string): Promise<void> => {
  const client = await pool.connect();
  try {
    await client.query(`select pg_advisory_lock(${MIGRATION_LOCK})`);
    await migrate(drizzle({ client }), { migrationsFolder });
    await client.query(`select pg_advisory_unlock(${MIGRATION_LOCK})`);
  } finally {
    client.release();
  }
};
