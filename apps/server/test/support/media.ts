import { readdir } from "node:fs/promises";
import { join } from "node:path";
import { clip, quarters } from "./samples";

/** Sends bytes as a client does, and returns `{ status, body, code }` whatever happens. */
export const putBytes = async (person, path, bytes, headers = {}) => {
  const init = {
    method: "PUT",
    headers: { ...(person.token && { authorization: `Bearer ${person.token}` }), ...headers },
    body: bytes,
    duplex: "half",
  };
  const response = await fetch(person.baseUrl() + path, init);
  const body = await response.json();
  return { status: response.status, body, code: body.error?.code };
};

export const tryUpload = async (person, bytes, kind = "photo") => {
  const announced = await person.try.post("/media", { kind, byteSize: bytes.length });
  return announced.code ? announced : putBytes(person, announced.body.uploadUrl, bytes);
};

/** Uploads a file and returns the ready item. With no bytes, it is a small photo. */
export const upload = async (person, bytes?, kind = "photo") => {
  const reply = await tryUpload(person, bytes ?? (await quarters().jpeg().toBuffer()), kind);
  if (reply.code) throw new Error(`The upload was refused: ${reply.code}`);
  return reply.body;
};

export const uploadVideo = async (person, options = {}) =>
  upload(person, await clip(options), "video");

/** Reads a media address with no token, as an image view or a player does. */
export const download = async (community, url, init = {}) => {
  const response = await fetch(community.url() + url, init);
  const bytes = Buffer.from(await response.arrayBuffer());
  return { status: response.status, headers: Object.fromEntries(response.headers), bytes };
};

/** The paths of everything in the media folder, work in progress included. */
export const storedFiles = async (community) => {
  const folder = join(community.dataDir, "media");
  const entries = await readdir(folder, { recursive: true, withFileTypes: true }).catch(() => []);
  return entries.filter((entry) => entry.isFile()).map((file) => join(file.parentPath, file.name));
};
