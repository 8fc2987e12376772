import { writeFile } from "node:fs/promises";
import type { Context } from "#shared/context";
import { readSettings } from "#shared/settings";
import { createHttp } from "./http";
import { createLogger } from "./logger";

// Declaring the routes reads the settings and nothing else, so no database is opened.
const settings = readSettings({ LOG_LEVEL: "silent" });
const http = await createHttp({ settings, log: createLogger(settings) } as Context);
await http.ready();
await writeFile(process.argv[2] ?? "openapi.json", `${JSON.stringify(http.swagger(), null, 2)}\n`);
await http.close();
