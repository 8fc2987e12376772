import { deepStrictEqual } from "node:assert";
import { afterAll, beforeAll } from "vitest";
import { startServer } from "#app/server";
import { readSettings } from "#shared/settings";
import { createCaller, joinAt } from "./caller";
import { createScratchData } from "./scratch-data";

/** Fails a reply that has a field more or less than the route's schema says. */
const checkedJson =
  ({ schema }) =>
  (reply) => {
    const json = JSON.stringify(reply);
    if (!reply.error) deepStrictEqual(schema.parse(JSON.parse(json)), JSON.parse(json));
    return json;
  };

/** A real server on a fresh database. Jobs run only when `advance` moves its clock. */
export const startCommunity = async (env = {}, options = {}) => {
  const scratch = await createScratchData();
  const base = { ...scratch.env, PORT: "0", RATE_LIMITS: "off", LOG_LEVEL: "error", ...env };
  const start = (more) =>
    startServer(readSettings({ ...base, ...more }), {
      serializer: checkedJson,
      hasScheduler: false,
      ...options,
    });
  let server = await start({});
  const url = () => server.url;
  const anonymous = createCaller(url);

  return {
    dataDir: scratch.env.DATA_DIR,
    env: base,
    anonymous,
    url,
    ctx: () => server.ctx,
    sql: async (text, values?) => (await server.ctx.query({ text }, values)).rows,
    join: (name?, profile?) => joinAt(url, name, profile),
    advance: (ms) => anonymous.post("/sandbox/clock", { advanceSeconds: ms / 1000 }),
    restart: async (more = {}) => {
      await server.close();
      server = await start(more);
    },
    stop: async () => {
      await server.close();
      await scratch.remove();
    },
  };
};

/** One server for the tests of a file or a `describe`. */
export const sharedCommunity = (env = {}, options = {}) => {
  const community = {} as Awaited<ReturnType<typeof startCommunity>>;
  beforeAll(async () => Object.assign(community, await startCommunity(env, options)));
  afterAll(() => community.stop());
  return community;
};
