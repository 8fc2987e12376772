import { cp, rm } from "node:fs/promises";
import { fromRoot } from "./lib/paths";
import { run } from "./lib/run";

const SCRATCH = ".cache/native";

await rm(fromRoot(SCRATCH), { recursive: true, force: true });

// Hermes's compiler ships for x64 alone on Linux.
const bytecode = process.platform === "linux" && process.arch !== "x64" ? ["--no-bytecode"] : [];
const output = ["--output-dir", fromRoot(SCRATCH, "bundles")];
await run(["expo", "export", "-p", "ios", "-p", "android", ...output, ...bytecode], {
  cwd: "apps/mobile",
  isQuiet: true,
});
console.log("The iOS and Android bundles compile.");

// A prebuild rewrites the project that it runs in, so it gets a copy.
await cp(fromRoot("apps/mobile"), fromRoot(SCRATCH, "mobile"), { recursive: true });
await run(["expo", "prebuild", "--no-install"], {
  cwd: `${SCRATCH}/mobile`,
  env: { EXPO_NO_GIT_STATUS: "1" },
  isQuiet: true,
});
console.log("The iOS and Android projects generate.");

await rm(fromRoot(SCRATCH), { recursive: true });
