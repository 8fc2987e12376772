import { pathToFileURL } from "node:url";
import { buildAll } from "./build/all";
import { fromRoot } from "./lib/paths";

await buildAll("release");
await import(pathToFileURL(fromRoot("dist/server/cli.js")).href);
