import { execFile } from "node:child_process";
import { mkdtemp, readdir, rm, writeFile } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { pathToFileURL } from "node:url";
import { promisify } from "node:util";
import { createCaller } from "@dfc/server/test/caller";
import { upload, uploadVideo } from "@dfc/server/test/media";
import { seedFile } from "@dfc/server/test/samples";
import { spawnServer } from "@dfc/server/test/server-process";
import { expect, onTestFinished, test } from "vitest";
import { ROOT } from "./lib/paths";

// Vitest sets NODE_ENV and more, which an operator's build would not see.
const env = Object.fromEntries(
  Object.entries(process.env).filter(([name]) => !/^(NODE_ENV|MODE|VITEST.*)$/.test(name)),
);
const npm = (cwd, ...args) => promisify(execFile)("npm", args, { cwd, env, maxBuffer: 2 ** 26 });

const emptyProject = async () => {
  const folder = await mkdtemp(join(tmpdir(), "dfc-install-"));
  onTestFinished(() => rm(folder, { recursive: true }));
  await writeFile(join(folder, "package.json"), "{}");
  return folder;
};

const install = (folder, source) =>
  npm(folder, "install", "--prefer-offline", "--no-audit", "--allow-git=all", source);

const expectSiteServed = async (url, site) => {
  const page = await fetch(`${url}/${site}/a/deep/link`, { headers: { accept: "text/html" } });
  const script = /<script[^>]* src="([^"]+)"/.exec(await page.text())[1];
  const reply = await fetch(new URL(script, url));
  expect(reply.status).toBe(200);
  expect(reply.headers.get("content-type")).toContain("javascript");
  await reply.body.cancel();
};

const expectWorking = async (folder) => {
  const command = [join(folder, "node_modules/.bin/design-feedback-community")];
  const server = await spawnServer({ command, cwd: folder });
  onTestFinished(() => server.stop());
  const url = () => server.url;
  const { token } = await createCaller(url).post("/auth/signin", { credential: "local" });
  const person = createCaller(url, token);

  // Each of these runs in a thread or a library that the bundle can't hold.
  expect((await upload(person)).width).toBe(96);
  expect((await upload(person, await seedFile("display-p3.heic"))).kind).toBe("photo");
  expect((await uploadVideo(person)).kind).toBe("video");
  await expectSiteServed(server.url, "app");
  await expectSiteServed(server.url, "console");
  expect(await server.stop()).toBe(0);
};

const filesOf = async (folder) => (await readdir(folder, { recursive: true })).sort();

test("the packed package runs outside the checkout, with no build tools", async () => {
  const folder = await emptyProject();
  await npm(ROOT, "pack", "--pack-destination", folder);
  const tarball = (await readdir(folder)).find((name) => name.endsWith(".tgz"));
  await install(folder, `./${tarball}`);

  const installed = await readdir(join(folder, "node_modules"));
  expect(installed.filter((name) => /expo|react|esbuild|typescript|tsx|vite/.test(name))).toEqual(
    [],
  );
  expect(await filesOf(join(folder, "node_modules/design-feedback-community/dist"))).toEqual(
    await filesOf(join(ROOT, "dist")),
  );
  await expectWorking(folder);
});

test("the last commit installs from a git URL, and runs", async () => {
  const folder = await emptyProject();
  await install(folder, `git+${pathToFileURL(join(ROOT, ".git"))}`);
  await expectWorking(folder);
});
