import { Directory, File, Paths } from "expo-file-system";

export type KeptFile = { uri: string; byteSize: number };

export type Transfer = {
  url: string;
  headers?: Record<string, string>;
  signal: AbortSignal;
  onProgress: (fraction: number) => void;
};

export type Reply = { status: number; body: string };

const ROOT = "uploads";

const fileAt = (path: string): File => new File(Paths.document, ROOT, path);

/** Copies a file out of the cache. What was at `path` stays until the copy is whole. */
export const keepFile = async (uri: string, path: string): Promise<void> => {
  const partial = fileAt(`${path}.part`);
  partial.parentDirectory.create({ intermediates: true, idempotent: true });
  await new File(uri).copy(partial, { overwrite: true });
  await partial.move(fileAt(path), { overwrite: true });
};

export const findFile = async (path: string): Promise<KeptFile | undefined> => {
  const file = fileAt(path);
  return file.exists ? { uri: file.uri, byteSize: file.size } : undefined;
};

export const eraseFolder = async (path: string): Promise<void> => {
  const folder = new Directory(Paths.document, ROOT, path);
  if (folder.exists) folder.delete();
};

/** Streams from disk, and resolves on any reply. `fetch` would read the file into memory. */
export const sendFile = (path: string, { url, onProgress, ...rest }: Transfer): Promise<Reply> =>
  fileAt(path).upload(url, {
    ...rest,
    httpMethod: "PUT",
    onProgress: ({ bytesSent, totalBytes }) => onProgress(bytesSent / totalBytes),
  });
