import { randomUUID } from "node:crypto";
import { constants, copyFile, mkdir, open, rename, rm, writeFile } from "node:fs/promises";
import { dirname, join } from "node:path";
import type { Readable } from "node:stream";
import { sync } from "#lib/sync";
import { type ByteRange, type Content, type Storage, throwOutage } from "./storage";

const SHARD_LENGTH = 2;
const READ_CHUNK_BYTES = 256 * 1024;

/**
 * Keeps files under `root`. Each is written in `stagingDir`, synced and then renamed into place,
 * so both must be on one file system.
 */
export const createFolderStorage = (root: string, stagingDir: string): Storage => {
  const pathOf = (key: string): string => join(root, key.slice(0, SHARD_LENGTH), key);

  const place = async (staged: string, path: string, content: Content): Promise<void> => {
    await mkdir(stagingDir, { recursive: true });
    if (Buffer.isBuffer(content)) await writeFile(staged, content);
    else await copyFile(content.path, staged, constants.COPYFILE_FICLONE);
    await sync(staged);

    const isNewShard = (await mkdir(dirname(path), { recursive: true })) !== undefined;
    await rename(staged, path);
    // A name is durable only once the folder that holds it is synced.
    await sync(dirname(path));
    if (isNewShard) await sync(root);
  };

  return {
    write: async (key: string, content: Content): Promise<void> => {
      const staged = join(stagingDir, randomUUID());
      await place(staged, pathOf(key), content)
        .finally(() => rm(staged, { force: true }))
        .catch(throwOutage);
    },

    read: (key: string, range?: ByteRange): Promise<Readable | null> =>
      open(pathOf(key), "r").then(
        (handle) => handle.createReadStream({ ...range, highWaterMark: READ_CHUNK_BYTES }),
        (error: NodeJS.ErrnoException) => (error.code === "ENOENT" ? null : throwOutage(error)),
      ),

    remove: async (keys: readonly string[]): Promise<void> => {
      await Promise.all(keys.map((key) => rm(pathOf(key), { force: true }))).catch(throwOutage);
    },

    close: (): void => {},
  };
};
