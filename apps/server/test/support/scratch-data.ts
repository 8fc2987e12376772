import { randomBytes } from "node:crypto";
import { cp, mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { inject } from "vitest";
import { administer, databaseUrl, POSTGRES_URL } from "./postgres";

/** A data folder and a database for one server, and the settings that name them. */
export const createScratchData = async ({ isMigrated = true } = {}) => {
  const template = inject("template");
  const database = `test_${randomBytes(6).toString("hex")}`;
  const dataDir = await mkdtemp(join(tmpdir(), "dfc-test-"));
  if (POSTGRES_URL) {
    await administer(
      `create database ${database} ${isMigrated ? `template ${template.name}` : ""}`,
    );
  } else if (isMigrated) await cp(template.folder, dataDir, { recursive: true });

  return {
    env: { DATA_DIR: dataDir, DATABASE_URL: databaseUrl(database) },
    remove: async () => {
      if (POSTGRES_URL) await administer(`drop database ${database} with (force)`);
      await rm(dataDir, { recursive: true });
    },
  };
};
