import { run } from "./lib/run";

/** The generated client is checked through the apps that import it. */
const PROJECTS = [
  "apps/mobile",
  "apps/server",
  "apps/console",
  "packages/rules",
  "scripts",
  "bench",
];

const results = await Promise.allSettled(
  PROJECTS.map((project) => run(["tsc", "--project", project], { isQuiet: true })),
);
const isClean = results.every(({ status }) => status === "fulfilled");
console.log(isClean ? `No type errors in ${PROJECTS.join(", ")}.` : "There are type errors.");
process.exitCode = isClean ? 0 : 1;
