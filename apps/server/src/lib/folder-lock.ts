import { createHash, randomBytes } from "node:crypto";
import { once } from "node:events";
import { mkdir, mkdtemp, readdir, realpath, rm, symlink } from "node:fs/promises";
import { connect, createServer, type Server } from "node:net";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { StartUpError } from "#lib/start-up-error";

export type Unlock = () => Promise<void>;

const listen = async (address: string): Promise<Server> => {
  const server = createServer((socket) => socket.destroy()).unref();
  await once(server.listen(address), "listening");
  return server;
};

const answers = (address: string): Promise<boolean> =>
  new Promise((resolve) => {
    const socket = connect(address, () => {
      socket.destroy();
      resolve(true);
    }).on("error", () => resolve(false));
  });

const lockWithPipe = async (locks: string): Promise<Unlock | null> => {
  const name = createHash("sha256").update(locks).digest("hex");
  const server = await listen(`\\\\.\\pipe\\${name}`).catch(() => null);
  return server && (async () => void server.close());
};

/** Each process listens first and looks second, so two that start together cannot both win. */
const lockWithSocket = async (locks: string): Promise<Unlock | null> => {
  // A socket's path holds about 100 bytes, so the folder is reached through a short link.
  const scratch = await mkdtemp(join(tmpdir(), "lock-"));
  const link = join(scratch, "l");
  try {
    await symlink(locks, link);
    const mine = randomBytes(6).toString("hex");
    const server = await listen(join(link, mine));
    const unlock = async (): Promise<void> => {
      server.close();
      await rm(join(locks, mine), { force: true });
    };
    const others = (await readdir(locks)).filter((name) => name !== mine);
    const alive = await Promise.all(others.map((name) => answers(join(link, name))));
    if (alive.includes(true)) {
      await unlock();
      return null;
    }
    await Promise.all(others.map((name) => rm(join(locks, name), { force: true })));
    return unlock;
  } finally {
    await rm(scratch, { recursive: true });
  }
};

/** Holds a folder for this process alone. The lock is a listening socket, so a kill frees it. */
export const lockFolder = async (folder: string): Promise<Unlock> => {
  await mkdir(join(folder, "locks"), { recursive: true });
  const locks = await realpath(join(folder, "locks"));
  const unlock = await (process.platform === "win32" ? lockWithPipe : lockWithSocket)(locks);
  if (!unlock) throw new StartUpError(`Another process is using ${folder}. Stop it first.`);
  return unlock;
};
