import { open } from "node:fs/promises";
import type { Readable } from "node:stream";
import { MEDIA_LIMITS } from "@dfc/rules/limits";
import { MINUTE_MS } from "@dfc/rules/time";
import { MediaFault } from "#lib/media/fault";
import { Refusal } from "#shared/refusal";
import type { MediaRow } from "./tables";

/** A request's body, with the length that it announced, if any. */
export type Incoming = { stream: Readable; announcedBytes?: number };

const STALL_LIMIT_MS = MINUTE_MS;

export const checkByteSize = (kind: MediaRow["kind"], byteSize: number): void => {
  if (byteSize > MEDIA_LIMITS[`${kind}Bytes`]) throw new MediaFault(`${kind}_too_large`);
};

/** Streams a body to `path` and resolves to its length. Fastify's body limit does not apply here. */
export const receive = async (
  { stream, announcedBytes = 0 }: Incoming,
  kind: MediaRow["kind"],
  path: string,
): Promise<number> => {
  checkByteSize(kind, announcedBytes);
  const file = await open(path, "w");
  const stall = setTimeout(() => stream.destroy(), STALL_LIMIT_MS);
  let byteSize = 0;

  try {
    // The stream outlives a refusal, or the sender would see a broken connection and not the cause.
    for await (const chunk of stream.iterator({ destroyOnReturn: false })) {
      stall.refresh();
      byteSize += chunk.length;
      checkByteSize(kind, byteSize);
      await file.appendFile(chunk);
    }
    return byteSize;
  } catch (error) {
    const wasCutOff = stream.destroyed && !stream.readableEnded;
    throw wasCutOff ? new Refusal("bad_request", undefined, { cause: error }) : error;
  } finally {
    clearTimeout(stall);
    stream.resume();
    await file.close();
  }
};
