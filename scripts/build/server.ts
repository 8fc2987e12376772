import { cp, readFile } from "node:fs/promises";
import { join } from "node:path";
import { build } from "esbuild";
import { listSources } from "../lib/files";
import { fromRoot } from "../lib/paths";
import type { Target } from "./target";

// The bundled CommonJS libraries call `require`, which an ES module lacks.
const REQUIRE_SHIM = `import { createRequire as createBundleRequire } from "node:module";
const require = createBundleRequire(import.meta.url);`;

export const serverTarget: Target = {
  name: "server",
  sources: ["package.json", "apps/server/src", "apps/server/migrations"],
  build: async (folder) => {
    // Libraries with native or WebAssembly files are installed beside the bundle instead.
    const { dependencies } = JSON.parse(await readFile(fromRoot("package.json"), "utf8"));
    const workers = listSources(["apps/server/src"]).filter((file) => file.endsWith(".worker.ts"));
    await build({
      entryPoints: [fromRoot("apps/server/src/app/cli.ts"), ...workers],
      entryNames: "[name]",
      outdir: folder,
      bundle: true,
      platform: "node",
      format: "esm",
      target: "node20",
      external: Object.keys(dependencies),
      banner: { js: REQUIRE_SHIM },
      logLevel: "error",
    });
    await cp(fromRoot("apps/server/migrations"), join(folder, "migrations"), { recursive: true });
  },
};
