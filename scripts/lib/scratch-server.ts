import { fork } from "node:child_process";
import { once } from "node:events";
import { mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import type { MediaView, UploadView } from "@dfc/server/domains/media/views";
import { type createCaller, joinAt } from "@dfc/server/test/caller";

export type Member = ReturnType<typeof createCaller> & {
  upload: (bytes: Buffer, kind: MediaView["kind"]) => Promise<MediaView>;
};

export type ScratchServer = {
  dataDir: string;
  join: (handle: string, profile?: object) => Promise<Member>;
  download: (url: string) => Promise<Buffer>;
  /** The process's resident memory now, and the most that it has been since the last call. */
  memory: () => Promise<{ now: number; peak: number }>;
  stop: () => Promise<void>;
};

/** A local-mode server in a process of its own, on a folder that is removed afterwards. */
export const startScratchServer = async (): Promise<ScratchServer> => {
  const dataDir = await mkdtemp(join(tmpdir(), "dfc-scratch-"));
  const child = fork(new URL("./scratch-server-process.ts", import.meta.url), [dataDir]);
  const exited = once(child, "exit");
  const [url] = await Promise.race([once(child, "message"), exited]);
  if (typeof url !== "string") throw new Error("The server did not start.");

  return {
    dataDir,
    join: async (handle: string, profile: object = {}): Promise<Member> => {
      const caller = await joinAt(() => url, handle, profile);
      return {
        ...caller,
        upload: async (bytes: Buffer, kind: MediaView["kind"]): Promise<MediaView> => {
          const item: UploadView = await caller.post("/media", { kind, byteSize: bytes.length });
          return caller.put(item.uploadUrl, bytes);
        },
      };
    },
    download: async (path: string): Promise<Buffer> => {
      const response = await fetch(url + path);
      if (!response.ok) throw new Error(`GET ${path.split("?")[0]} answered ${response.status}`);
      return Buffer.from(await response.arrayBuffer());
    },
    memory: async (): Promise<{ now: number; peak: number }> => {
      child.send("memory");
      return (await once(child, "message"))[0];
    },
    stop: async (): Promise<void> => {
      child.disconnect();
      await exited;
      await rm(dataDir, { recursive: true });
    },
  };
};
