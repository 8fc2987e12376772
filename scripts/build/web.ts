import { readdir, readFile, writeFile } from "node:fs/promises";
import { join } from "node:path";
import { promisify } from "node:util";
import { brotliCompress, gzip } from "node:zlib";
import { run } from "../lib/run";
import { addStartUpHints } from "./start-up-hints";
import type { Target } from "./target";

const COMPRESSIBLE = /\.(js|css|html|json|svg|ttf|ico)$/;
const ENCODERS = { br: promisify(brotliCompress), gz: promisify(gzip) };

const precompress = async (folder: string): Promise<void> => {
  const names = (await readdir(folder, { recursive: true })).filter((name) =>
    COMPRESSIBLE.test(name),
  );
  await Promise.all(
    names.flatMap((name) =>
      Object.entries(ENCODERS).map(async ([suffix, encode]) => {
        const file = join(folder, name);
        await writeFile(`${file}.${suffix}`, await encode(await readFile(file)));
      }),
    ),
  );
};

export const appTarget: Target = {
  name: "app",
  sources: ["apps/mobile", "packages/client/src"],
  build: async (folder, kind) => {
    const command = ["expo", "export", "--platform", "web", "--output-dir", folder];
    if (kind === "quick") {
      return run([...command, "--no-minify"], { cwd: "apps/mobile", isQuiet: true });
    }
    await run(command, { cwd: "apps/mobile" });
    await addStartUpHints(folder);
    await precompress(folder);
  },
};

export const consoleTarget: Target = {
  name: "console",
  sources: ["apps/console", "packages/client/src"],
  build: async (folder, kind) => {
    await run(["vite", "build", "--outDir", folder], { cwd: "apps/console", isQuiet: true });
    if (kind === "release") await precompress(folder);
  },
};
