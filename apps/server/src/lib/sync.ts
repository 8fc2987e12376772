import { open, readdir } from "node:fs/promises";
import { join } from "node:path";

/** Resolves once a file's bytes, or a folder's names, are on the disk. */
export const sync = async (path: string): Promise<void> => {
  // Windows refuses to flush a folder, or a file that is open for reading.
  if (process.platform === "win32") return;
  const handle = await open(path, "r");
  await handle.sync().finally(() => handle.close());
};

export const syncTree = async (folder: string): Promise<void> => {
  for (const name of await readdir(folder, { recursive: true })) await sync(join(folder, name));
  await sync(folder);
};
