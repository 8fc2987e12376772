import { buildAll } from "./build/all";

await buildAll(process.argv.includes("--quick") ? "quick" : "release");
