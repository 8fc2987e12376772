import { onTestFinished } from "vitest";
import { joinAt } from "#test/caller";
import { createScratchData } from "#test/scratch-data";
import { spawnServer } from "#test/server-process";

/** The settings of a data folder and a database that last as long as the test. */
export const scratchSettings = async (options?) => {
  const { env, remove } = await createScratchData(options);
  onTestFinished(remove, 60_000);
  return env;
};

/** The built server in a process of its own, which ends with the test at the latest. */
export const deploy = async (env, options = {}) => {
  const server = await spawnServer({ env, ...options });
  onTestFinished(() => server.stop("SIGKILL"));
  const url = () => server.url;
  return { ...server, url, join: (name?) => joinAt(url, name) };
};
