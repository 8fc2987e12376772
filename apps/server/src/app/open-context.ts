import { fileURLToPath } from "node:url";
import { SECOND_MS } from "@dfc/rules/time";
import type { DestinationStream } from "pino";
import { claimInstallation } from "#domains/system/installation";
import { type Clock, createClock } from "#lib/clock";
import { createDatabase } from "#lib/database/database";
import { openEmbedded } from "#lib/database/embedded";
import { migrateDatabase } from "#lib/database/migrate";
import { openPostgres } from "#lib/database/postgres";
import { createFfmpeg } from "#lib/media/ffmpeg";
import { isBundled } from "#lib/threads";
import type { Context } from "#shared/context";
import type { Settings } from "#shared/settings";
import { openSignals } from "#shared/signals";
import { createLogger } from "./logger";
import { openStorage } from "./open-storage";
import { openStores } from "./open-stores";

const MIGRATIONS = fileURLToPath(
  new URL(isBundled ? "./migrations" : "../../migrations", import.meta.url),
);

export type ContextOptions = { clock?: Clock; logDestination?: DestinationStream };

/** Opens and migrates the database, and gathers what services need. */
export const openContext = async (
  settings: Settings,
  { clock = createClock(), logDestination }: ContextOptions = {},
): Promise<{ ctx: Context; close: () => Promise<void> }> => {
  const log = createLogger(settings, logDestination);
  const stores = openStores(settings);
  const database = createDatabase(
    settings.DATABASE_URL
      ? openPostgres(settings.DATABASE_URL, settings.DATABASE_TIMEOUT_SECONDS * SECOND_MS, log)
      : await openEmbedded(settings.DATA_DIR),
  );
  try {
    await migrateDatabase(database.pool, MIGRATIONS);
    const { signingKey, clockLeadMs } = await claimInstallation(database.db, settings.MODE);
    clock.setLead(clockLeadMs);
    const signals = await openSignals(database, log);
    const storage = await openStorage(settings);
    const ffmpeg = createFfmpeg(settings.FFMPEG_PATH);
    const { db, query, transaction, afterCommit, isInTransaction } = database;
    return {
      ctx: {
        db,
        query,
        transaction,
        afterCommit,
        isInTransaction,
        settings,
        clock,
        log,
        signals,
        storage,
        ffmpeg,
        stores,
        signingKey,
      },
      close: () => {
        signals.close();
        storage.close();
        return database.close();
      },
    };
  } catch (error) {
    await database.close();
    throw error;
  }
};
