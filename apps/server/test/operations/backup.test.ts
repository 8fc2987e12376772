import { mkdir, readdir, rm, writeFile } from "node:fs/promises";
import { join } from "node:path";
import { describe, expect, test } from "vitest";
import { createCaller } from "#test/caller";
import { download, uploadVideo } from "#test/media";
import { POSTGRES_URL } from "#test/postgres";
import { runCommand } from "#test/server-process";
import { deploy, scratchSettings } from "./deployment";
import { populate } from "./populate";
import { takeSnapshot } from "./snapshot";

const emptyData = () => scratchSettings({ isMigrated: false });
const newFolder = async () => join((await emptyData()).DATA_DIR, "backup");
const command = (env, ...args) => runCommand({ env, args });
const refusal = (words) => ({ status: 1, output: expect.stringContaining(words) });

describe.skipIf(POSTGRES_URL)("the embedded database", { timeout: 180_000 }, () => {
  test("a restored backup has every row and file, even of a server that was killed", async () => {
    const [env, restored, folder] = [await scratchSettings(), await emptyData(), await newFolder()];
    const server = await deploy(env);
    const { owner, dilemma } = await populate(server.join);
    await uploadVideo(owner);
    expect(await command(env, "backup", folder)).toEqual(refusal("Another process is using"));
    await server.stop("SIGKILL");
    const scratch = join(env.DATA_DIR, "media/.incoming");
    await writeFile(join(scratch, "half-an-upload"), "");

    expect((await command(env, "backup", folder)).status).toBe(0);
    expect((await command(restored, "restore", folder)).status).toBe(0);

    await rm(scratch, { recursive: true });
    const original = await takeSnapshot(env);
    expect(original.tables.dilemmas).toHaveLength(1);
    expect(Object.keys(original.files).length).toBeGreaterThan(3);
    expect(await takeSnapshot(restored)).toEqual(original);

    const again = await deploy(restored);
    const { media } = await createCaller(again.url, owner.token).get(`/dilemmas/${dilemma.id}`);
    expect((await download(again, media[0].url)).status).toBe(200);
  });

  test("neither command overwrites anything, and half a backup is not restored", async () => {
    const [env, empty, folder] = [await scratchSettings(), await emptyData(), await newFolder()];
    expect(await command(empty, "backup", folder)).toEqual(refusal("There is no database"));
    await mkdir(join(folder, "database"), { recursive: true });
    expect(await command(env, "backup", folder)).toEqual(refusal("is not empty"));
    expect(await command(empty, "restore", folder)).toEqual(refusal("not a complete backup"));
    expect(await readdir(empty.DATA_DIR)).toEqual([]);

    await rm(folder, { recursive: true });
    await command(env, "backup", folder);
    expect(await command(env, "restore", folder)).toEqual(refusal("already holds a database"));
  });
});

test.runIf(POSTGRES_URL)("with PostgreSQL, a backup is left to its own tools", async () => {
  const env = await emptyData();
  expect(await command(env, "backup", join(env.DATA_DIR, "b"))).toEqual(refusal("own tools"));
});
