import type * as phone from "./kept-files";

const STORE = "files";

let database: Promise<IDBDatabase> | undefined;

const openDatabase = (): Promise<IDBDatabase> =>
  new Promise((resolve, reject) => {
    const request = indexedDB.open("uploads");
    request.onupgradeneeded = () => request.result.createObjectStore(STORE);
    request.onsuccess = () => resolve(request.result);
    request.onerror = () => reject(request.error);
  });

const transact = async <Result>(
  mode: IDBTransactionMode,
  ask: (store: IDBObjectStore) => IDBRequest<Result>,
): Promise<Result> => {
  database ??= openDatabase();
  const transaction = (await database).transaction(STORE, mode);
  const request = ask(transaction.objectStore(STORE));
  return new Promise((resolve, reject) => {
    transaction.oncomplete = () => resolve(request.result);
    transaction.onabort = () => reject(transaction.error);
  });
};

const readBlob = (path: string): Promise<Blob | undefined> =>
  transact("readonly", (store) => store.get(path));

/** One address for each file, since each holds its file in memory until it is revoked. */
const addresses = new Map<string, string>();

const forgetAddresses = (prefix: string): void => {
  for (const [path, uri] of addresses) {
    if (!path.startsWith(prefix)) continue;
    URL.revokeObjectURL(uri);
    addresses.delete(path);
  }
};

export const keepFile: typeof phone.keepFile = async (uri, path) => {
  const blob = await (await fetch(uri)).blob();
  await transact("readwrite", (store) => store.put(blob, path));
  forgetAddresses(path);
};

export const findFile: typeof phone.findFile = async (path) => {
  const blob = await readBlob(path);
  if (!blob) return undefined;
  const uri = addresses.get(path) ?? URL.createObjectURL(blob);
  addresses.set(path, uri);
  return { uri, byteSize: blob.size };
};

export const eraseFolder: typeof phone.eraseFolder = async (path) => {
  forgetAddresses(`${path}/`);
  await transact("readwrite", (store) =>
    store.delete(IDBKeyRange.bound(`${path}/`, `${path}/\uffff`)),
  );
};

/** XMLHttpRequest, because `fetch` reports no progress. */
export const sendFile: typeof phone.sendFile = async (
  path,
  { url, headers = {}, signal, onProgress },
) => {
  const blob = await readBlob(path);
  signal.throwIfAborted();
  return new Promise((resolve, reject) => {
    const request = new XMLHttpRequest();
    request.open("PUT", url);
    for (const [name, value] of Object.entries(headers)) request.setRequestHeader(name, value);
    request.upload.onprogress = ({ loaded, total }) => onProgress(loaded / total);
    request.onload = () => resolve({ status: request.status, body: request.responseText });
    request.onerror = reject;
    request.onabort = reject;
    signal.addEventListener("abort", () => request.abort());
    request.send(blob);
  });
};
