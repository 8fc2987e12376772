import { existsSync } from "node:fs";
import { cp, mkdir, readdir, rename, writeFile } from "node:fs/promises";
import { join } from "node:path";
import { lockFolder } from "#lib/folder-lock";
import { StartUpError } from "#lib/start-up-error";
import { sync, syncTree } from "#lib/sync";
import { mediaFolders, type Settings } from "#shared/settings";

const MARKER = "backup-complete";

const isEmpty = async (folder: string): Promise<boolean> =>
  !existsSync(folder) || (await readdir(folder)).length === 0;

/** Each part of the stored data: its name in a backup, and where it lives. */
const partsOf = (settings: Settings): Array<[name: string, folder: string]> => {
  if (settings.DATABASE_URL || settings.S3_BUCKET) {
    throw new StartUpError(
      "This command is for the embedded database and the media folder. Use PostgreSQL's and your store's own tools.",
    );
  }
  return [
    ["media", mediaFolders(settings).root],
    ["database", join(settings.DATA_DIR, "database")],
  ];
};

/** Holds the data folder's lock, so it refuses to run beside the server. */
const whileStopped = async (settings: Settings, work: () => Promise<void>): Promise<void> => {
  const unlock = await lockFolder(settings.DATA_DIR);
  await work().finally(unlock);
};

export const backUp = async (settings: Settings, target: string): Promise<void> => {
  const parts = partsOf(settings);
  if (await isEmpty(join(settings.DATA_DIR, "database")))
    throw new StartUpError(`There is no database in ${settings.DATA_DIR}.`);
  if (!(await isEmpty(target)))
    throw new StartUpError(`${target} is not empty. Name a new folder.`);
  await whileStopped(settings, async () => {
    // A backup holds private photos and the key that signs their addresses.
    await mkdir(target, { recursive: true, mode: 0o700 });
    const { scratch } = mediaFolders(settings);
    for (const [name, folder] of parts) {
      await mkdir(folder, { recursive: true });
      await cp(folder, join(target, name), { recursive: true, filter: (path) => path !== scratch });
    }
    await syncTree(target);
    await writeFile(join(target, MARKER), new Date().toISOString());
    await sync(target);
  });
};

export const restore = async (settings: Settings, source: string): Promise<void> => {
  const parts = partsOf(settings);
  if (!existsSync(join(source, MARKER)))
    throw new StartUpError(`${source} is not a complete backup.`);
  await whileStopped(settings, async () => {
    if (!(await isEmpty(join(settings.DATA_DIR, "database"))))
      throw new StartUpError(
        `${settings.DATA_DIR} already holds a database. Move it away, or set another DATA_DIR.`,
      );
    // The database comes last, and appears whole, so an interrupted restore can be run again.
    for (const [name, folder] of parts) {
      const landing = name === "database" ? `${folder}.new` : folder;
      await cp(join(source, name), landing, { recursive: true });
      await syncTree(landing);
      if (landing !== folder) await rename(landing, folder);
    }
  });
};
