import { createHash } from "node:crypto";
import { existsSync, readdirSync, readFileSync, statSync } from "node:fs";
import { join, relative } from "node:path";
import { fromRoot, ROOT } from "./paths";

const NOT_SOURCE =
  /^(\.|node_modules$|dist$|android$|ios$|test$|__tests__$)|\.(test\.tsx?|tsbuildinfo|d\.ts)$/;

const sourcesUnder = (path: string): string[] =>
  statSync(path).isDirectory()
    ? readdirSync(path)
        .filter((name) => !NOT_SOURCE.test(name))
        .sort()
        .flatMap((name) => sourcesUnder(join(path, name)))
    : [path];

/** Every source file in the given files and folders, which are relative to the repository's root. */
export const listSources = (paths: readonly string[]): string[] =>
  paths
    .map((path) => fromRoot(path))
    .filter(existsSync)
    .flatMap(sourcesUnder);

export const hashSources = (paths: readonly string[]): string => {
  const hash = createHash("sha256");
  for (const file of listSources(paths)) {
    hash.update(`${relative(ROOT, file)}\0`).update(readFileSync(file));
  }
  return hash.digest("hex");
};
