import { deepStrictEqual } from "node:assert";
import { randomBytes } from "node:crypto";
import { cp, mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { afterAll, beforeAll, inject } from "vitest";
import { startServer } from "#app/server";
import { readSettings } from "#shared/settings";
import { createCaller, joinAt } from "./caller";
import { administer, databaseUrl, POSTGRES_URL } from "./postgres";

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
  const template = inject("template");
  const database = `test_${randomBytes(6).toString("hex")}`;
  const dataDir = await mkdtemp(join(tmpdir(), "dfc-test-"));
  if (POSTGRES_URL) await administer(`create database ${database} template ${template.name}`);
  else await cp(template.folder, dataDir, { recursive: true });

  const base = {
    PORT: "0",
    DATA_DIR: dataDir,
    DATABASE_URL: databaseUrl(database),
    RATE_LIMITS: "off",
    LOG_LEVEL: "error",
    ...env,
  };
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
    dataDir,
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
      if (POSTGRES_URL) await administer(`drop database ${database} with (force)`);
      await rm(dataDir, { recursive: true });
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
