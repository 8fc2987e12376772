import { mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { spawnServer } from "@dfc/server/test/server-process";
import { buildAll } from "../../scripts/build/all";

/** Builds what has changed, and makes one migrated data folder for each test's server to copy. */
export default async () => {
  await buildAll(process.env.QUICK_BUILD ? "quick" : "release");
  const template = await mkdtemp(join(tmpdir(), "dfc-e2e-template-"));
  await (await spawnServer({ env: { DATA_DIR: template } })).stop();
  process.env.E2E_TEMPLATE = template;
  return () => rm(template, { recursive: true });
};
