import type { Readable } from "node:stream";

/** Both ends are included, as in HTTP. */
export type ByteRange = { start: number; end: number };

/** Bytes in memory, or a file on this machine that is too large to hold there. */
export type Content = Buffer | { path: string; byteSize: number };

/** Where media files live. Keys are flat names that the server made, never users' text. */
export type Storage = {
  /** Resolves once the file is durable. A reader sees all of it or none of it. */
  write: (key: string, content: Content, contentType: string) => Promise<void>;
  /** Resolves to `null` when there is no such file. */
  read: (key: string, range?: ByteRange) => Promise<Readable | null>;
  /** A key that is already gone is not an error. */
  remove: (keys: readonly string[]) => Promise<void>;
  close: () => void;
};

/** The store is down, full or refusing; the same call may succeed later. */
export class StorageOutage extends Error {
  constructor(cause: unknown) {
    super(`The media store is unavailable: ${cause}`, { cause });
  }
}

export const throwOutage = (cause: unknown): never => {
  throw new StorageOutage(cause);
};

export const byteSizeOf = (content: Content): number =>
  Buffer.isBuffer(content) ? content.length : content.byteSize;
