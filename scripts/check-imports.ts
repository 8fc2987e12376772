import { readFileSync } from "node:fs";
import { relative, sep } from "node:path";
import ts from "typescript";
import { listSources } from "./lib/files";
import { importFault } from "./lib/import-rules";
import { ROOT } from "./lib/paths";

const FOLDERS = ["apps/mobile/src", "apps/server/src", "apps/console/src", "packages/rules/src"];

const faults = listSources(FOLDERS)
  .filter((path) => /\.tsx?$/.test(path))
  .flatMap((path) => {
    const file = relative(ROOT, path).replaceAll(sep, "/");
    return ts.preProcessFile(readFileSync(path, "utf8")).importedFiles.flatMap(({ fileName }) => {
      const fault = importFault(file, fileName);
      return fault ? [`${file} imports "${fileName}": ${fault}`] : [];
    });
  });

console.log(faults.join("\n") || "Every import runs in the right direction.");
process.exitCode = faults.length > 0 ? 1 : 0;
