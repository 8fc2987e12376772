import { mkdtemp, rm, writeFile } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { startServer } from "#app/server";
import { readSettings } from "#shared/settings";
import { joinAt } from "#test/caller";
import { populate } from "./populate";
import { takeSnapshot } from "./snapshot";

const env = {
  DATA_DIR: await mkdtemp(join(tmpdir(), "dfc-stored-")),
  PORT: "0",
  LOG_LEVEL: "warn",
};
const server = await startServer(readSettings(env), { hasScheduler: false });
await populate(
  (name) => joinAt(() => server.url, name),
  ["demo_owner", "demo_designer", "demo_neighbour"],
);
await server.close();

const snapshot = await takeSnapshot(env);
await writeFile(
  new URL("stored-data.json", import.meta.url),
  `${JSON.stringify(snapshot, null, 1)}\n`,
);
await rm(env.DATA_DIR, { recursive: true });
