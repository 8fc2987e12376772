#!/usr/bin/env node
import { parseArgs } from "node:util";
import { StartUpError } from "#lib/start-up-error";
import { readSettings, type Settings } from "#shared/settings";
import { backUp, restore } from "./backup";
import { fillDemo } from "./demo/fill";
import { startServer } from "./server";
import { welcome } from "./welcome";

const USAGE = `Usage: design-feedback-community [command] [options]

  serve                 Serve the API, the app and the console (the default)
    --lan               In local mode, listen on the local network too
    --demo              Fill an empty local database with a demo community
    --demo-photos DIR   The same, with pictures from a folder
  backup DIR            Copy the embedded database and media to a new folder
  restore DIR           Copy a backup into an empty DATA_DIR

Settings are environment variables: see docs/operations.md.`;

const OPTIONS = {
  lan: { type: "boolean" },
  demo: { type: "boolean" },
  "demo-photos": { type: "string" },
  help: { type: "boolean", short: "h" },
} as const;

const serve = async (settings: Settings, demo?: { photoFolder?: string }): Promise<void> => {
  if (demo) await fillDemo(settings, demo.photoFolder);
  const server = await startServer(settings);
  const stopAsked = new Promise((done) => process.on("SIGINT", done).on("SIGTERM", done));
  console.log(welcome(settings, server.url));
  await stopAsked;
  await server.close();
  process.exit();
};

const main = async (): Promise<void> => {
  const { values, positionals } = parseArgs({ options: OPTIONS, allowPositionals: true });
  const [command = "serve", folder] = positionals;
  if (values.help) return console.log(USAGE);
  const settings = readSettings(process.env, values.lan);
  const photoFolder = values["demo-photos"];

  if (command === "serve")
    return serve(settings, values.demo || photoFolder ? { photoFolder } : undefined);
  if (!folder || (command !== "backup" && command !== "restore")) throw new StartUpError(USAGE);
  await (command === "backup" ? backUp : restore)(settings, folder);
  console.log(`The ${command} is complete.`);
};

await main().catch((error: NodeJS.ErrnoException) => {
  if (error.code === "EADDRINUSE") console.error("That port is in use. Set PORT to another.");
  else
    console.error(
      error instanceof StartUpError || error.code ? error.message || error.code : error,
    );
  process.exit(1);
});
