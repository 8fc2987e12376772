import { existsSync } from "node:fs";
import { readFile, rm, writeFile } from "node:fs/promises";
import { join } from "node:path";
import { hashSources } from "../lib/files";
import { fromRoot } from "../lib/paths";

/** A quick build is for working: not minified or compressed. */
export type BuildKind = "release" | "quick";

export type Target = {
  /** Its folder under dist/. */
  name: string;
  sources: readonly string[];
  build: (folder: string, kind: BuildKind) => Promise<void>;
};

const COMMON_SOURCES = ["package-lock.json", "scripts/build", "packages/rules"];

/** Builds a target unless its sources are those of its last build. A release also serves as quick. */
export const ensureBuilt = async (target: Target, kind: BuildKind): Promise<void> => {
  const folder = fromRoot("dist", target.name);
  const stampFile = join(folder, ".built-from");
  const hash = hashSources([...COMMON_SOURCES, ...target.sources]);
  const stamp = existsSync(stampFile) ? await readFile(stampFile, "utf8") : "";
  if (stamp === `release ${hash}` || stamp === `${kind} ${hash}`) return;

  console.log(`Building the ${target.name}…`);
  const startedAt = performance.now();
  await rm(folder, { recursive: true, force: true });
  await target.build(folder, kind);
  await writeFile(stampFile, `${kind} ${hash}`);
  console.log(
    `Built the ${target.name} in ${((performance.now() - startedAt) / 1000).toFixed(1)} s.`,
  );
};
