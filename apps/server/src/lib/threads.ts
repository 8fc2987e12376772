import { Worker, type WorkerOptions } from "node:worker_threads";

export const isBundled = !import.meta.url.endsWith(".ts");

/**
 * Starts a `*.worker.ts` file. From source it is loaded through tsx; in the bundle it is the
 * `.js` file of the same name beside the entry point.
 */
export const startThread = (
  file: URL,
  workerData?: unknown,
  options: WorkerOptions = {},
): Worker => {
  const settings = { ...options, workerData, execArgv: [] };
  if (isBundled) return new Worker(new URL(file.href.replace(/\.ts$/, ".js")), settings);
  const url = JSON.stringify(file.href);
  const load = `
    const api = require("node:module").createRequire(${url}).resolve("tsx/esm/api");
    import(require("node:url").pathToFileURL(api.replace(/cjs$/, "mjs")).href)
      .then((tsx) => tsx.register({ tsconfig: false }) && import(${url}));`;
  return new Worker(load, { ...settings, eval: true });
};
