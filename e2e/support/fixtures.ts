import { cp, mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { createCaller, joinAt } from "@dfc/server/test/caller";
import { spawnServer } from "@dfc/server/test/server-process";
import { test as base, expect } from "@playwright/test";
import { openAs } from "./people";

export { expect };

/** The built server on a fresh data folder. */
export const startWorld = async (settings = {}, args = []) => {
  const dataDir = await mkdtemp(join(tmpdir(), "dfc-e2e-"));
  await cp(process.env.E2E_TEMPLATE, dataDir, { recursive: true });
  const env = { DATA_DIR: dataDir, ...settings };
  let server = await spawnServer({ env, args });
  const { url, port } = server;
  return {
    url,
    join: (name?, profile?) => joinAt(() => url, name, profile),
    advance: (ms) => createCaller(() => url).post("/sandbox/clock", { advanceSeconds: ms / 1000 }),
    pause: () => server.stop(),
    resume: async () => {
      server = await spawnServer({ env: { ...env, PORT: String(port) } });
    },
    stop: async () => {
      await server.stop();
      await rm(dataDir, { recursive: true });
    },
  };
};

const withWorld = async ({ settings }, use) => {
  const world = await startWorld(settings);
  await use(world);
  await world.stop();
};

/**
 * `world` is a server that the tests of a worker share, and `open(person, path, options)` a browser on
 * it. A test fails if one of its pages throws.
 */
export const test = base.extend({
  settings: [{}, { option: true, scope: "worker" }],
  sharedWorld: [withWorld, { scope: "worker", timeout: 120_000 }],
  world: ({ sharedWorld }, use) => use(sharedWorld),
  open: async ({ browser, world }, use) => {
    const pages = [];
    await use(async (person, path, options) => {
      pages.push(await openAs(browser, world.url, person, path, options));
      return pages.at(-1);
    });
    const errors = await Promise.all(
      pages.map((page) => (page.isClosed() ? [] : page.pageErrors())),
    );
    await Promise.all(pages.map((page) => page.context().close()));
    expect(errors.flat().map(String)).toEqual([]);
  },
});

/** For a test that needs a server to itself: one that moves the clock, stops it or reads a shared list. */
export const testAlone = test.extend({ world: withWorld });
