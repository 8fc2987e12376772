import { randomBytes } from "node:crypto";
import { mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { openContext } from "#app/open-context";
import { readSettings } from "#shared/settings";
import { administer, databaseUrl, POSTGRES_URL } from "./postgres";

/** Migrates one database, which each test's server then copies. */
export default async ({ provide }) => {
  const name = `template_${randomBytes(6).toString("hex")}`;
  const folder = await mkdtemp(join(tmpdir(), "dfc-template-"));
  if (POSTGRES_URL) await administer(`create database ${name}`);
  const { ctx, close } = await openContext(
    readSettings({ DATA_DIR: folder, DATABASE_URL: databaseUrl(name), LOG_LEVEL: "error" }),
  );
  await ctx.query({ text: "delete from installation" });
  await close();
  provide("template", { name, folder });

  return async () => {
    if (POSTGRES_URL) await administer(`drop database ${name}`);
    await rm(folder, { recursive: true });
  };
};
