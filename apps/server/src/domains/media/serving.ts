import type { FastifyReply, FastifyRequest } from "fastify";
import type { ByteRange } from "#lib/storage/storage";
import type { Context } from "#shared/context";
import { Refusal } from "#shared/refusal";
import { contentTypeOf, keyOf } from "./files";
import type { FileName } from "./tables";

type StoredFile = { mediaId: string; name: FileName; byteSize: number };

const CACHE_HEADERS = {
  // A copy may be kept, but only shown after asking again, when visibility is checked anew.
  "cache-control": "private, no-cache",
  "x-content-type-options": "nosniff",
  "cross-origin-resource-policy": "cross-origin",
  "accept-ranges": "bytes",
};

/** Anything but one well-formed range is ignored, as HTTP allows. */
const rangeOf = (header: string, byteSize: number): ByteRange | undefined => {
  const [, from, to] = /^bytes=(\d*)-(\d*)$/i.exec(header) ?? [];
  const last = byteSize - 1;
  if (!from) return to ? { start: Math.max(0, byteSize - Number(to)), end: last } : undefined;
  if (to && Number(to) < Number(from)) return undefined;
  return { start: Number(from), end: to ? Math.min(Number(to), last) : last };
};

export const sendFile = async (
  ctx: Context,
  { method, headers }: FastifyRequest,
  reply: FastifyReply,
  { mediaId, name, byteSize }: StoredFile,
): Promise<FastifyReply> => {
  const key = keyOf(mediaId, name);
  // A stored file never changes, so its key identifies its bytes.
  const etag = `"${key}"`;
  if (headers["if-none-match"]?.includes(etag)) {
    return reply
      .code(304)
      .headers({ ...CACHE_HEADERS, etag })
      .send();
  }

  const isRangeCurrent = (headers["if-range"] ?? etag) === etag;
  const range = isRangeCurrent ? rangeOf(headers.range ?? "", byteSize) : undefined;
  if (range && range.start >= byteSize) {
    reply.header("content-range", `bytes */${byteSize}`);
    throw new Refusal("range_outside_file");
  }

  const body = method === "HEAD" ? undefined : await ctx.storage.read(key, range);
  if (body === null) throw new Refusal("not_found");
  return reply
    .code(range ? 206 : 200)
    .headers({
      ...CACHE_HEADERS,
      etag,
      "content-type": contentTypeOf(name),
      "content-length": range ? range.end - range.start + 1 : byteSize,
      ...(range && { "content-range": `bytes ${range.start}-${range.end}/${byteSize}` }),
    })
    .send(body);
};
