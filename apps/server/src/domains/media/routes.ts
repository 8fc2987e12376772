import { uuid } from "@dfc/rules/inputs/fields";
import type { FastifyRequest } from "fastify";
import * as z from "zod";
import { authenticate, bearerTokenOf } from "#domains/auth/sessions";
import type { Context } from "#shared/context";
import { Refusal } from "#shared/refusal";
import { type Api, idParams, type Routes } from "#shared/routes";
import { presentOwnMedia, presentUpload } from "./present";
import { byteSizeIfVisible } from "./reading";
import type { Incoming } from "./receive";
import { sendFile } from "./serving";
import { type Grant, granteeOf, type SignedQuery, signedQuery } from "./signatures";
import { FILE_NAMES } from "./tables";
import { announceUpload, getOwnMedia, uploadBytes, uploadPoster } from "./uploads";
import { mediaView, uploadInput, uploadView } from "./views";

const UUID_LENGTH = 36;
/** Counted by address. One screen shows dozens of pictures, and an office shares an address. */
const FILE_READS_PER_MINUTE = 12_000;

const fileOfKey = z.object({ mediaId: uuid, name: z.enum(FILE_NAMES) });

/** Whoever's token came with the request, or else whoever the address was signed for. */
const senderOf = async (
  ctx: Context,
  { headers, query }: FastifyRequest<{ Querystring: SignedQuery }>,
  grant: Grant,
): Promise<string | null> => {
  const token = bearerTokenOf(headers);
  return token ? (await authenticate(ctx, token)).id : granteeOf(ctx, grant, query);
};

const bodyOf = ({ raw, headers }: FastifyRequest): Incoming => ({
  stream: raw,
  announcedBytes: Number(headers["content-length"] ?? 0),
});

const byteRoutes: Routes = (api, ctx) => {
  // The body is left unread for the handler to stream, whatever type it claims to be.
  api.addHook("onRequest", async ({ headers }) => {
    headers["content-type"] = "application/octet-stream";
  });
  api.addContentTypeParser("application/octet-stream", (_request, _body, done) => done(null));

  api.put(
    "/media/:id/bytes",
    {
      config: { access: "public" },
      schema: {
        operationId: "uploadMediaBytes",
        description: "The `uploadUrl` of an item. The body is the file, under any content type.",
        params: idParams,
        querystring: signedQuery,
        response: { 200: mediaView },
      },
    },
    async (request) => {
      const { id } = request.params;
      const ownerId = await senderOf(ctx, request, { purpose: "upload", mediaId: id });
      if (!ownerId) throw new Refusal("signed_out");
      return presentOwnMedia(ctx, await uploadBytes(ctx, ownerId, id, bodyOf(request)));
    },
  );

  api.put(
    "/media/:id/poster",
    {
      schema: {
        operationId: "uploadMediaPoster",
        description: "The body is a photo to show before a video plays. The first one is kept.",
        params: idParams,
        response: { 200: mediaView },
      },
    },
    async (request) =>
      presentOwnMedia(
        ctx,
        await uploadPoster(ctx, request.viewer.id, request.params.id, bodyOf(request)),
      ),
  );
};

export const mediaRoutes: Routes = (api, ctx) => {
  api.post(
    "/media",
    { schema: { operationId: "createMedia", body: uploadInput, response: { 200: uploadView } } },
    async ({ viewer, body }) => presentUpload(ctx, await announceUpload(ctx, viewer.id, body)),
  );

  api.get(
    "/me/media/:id",
    { schema: { operationId: "getOwnMedia", params: idParams, response: { 200: mediaView } } },
    async ({ viewer, params }) =>
      presentOwnMedia(ctx, await getOwnMedia(ctx, viewer.id, params.id)),
  );

  api.register(async (scope: Api) => byteRoutes(scope, ctx));

  const serveFile = (method: "GET" | "HEAD", operationId?: string): Api =>
    api.route({
      method,
      url: "/media/:key",
      exposeHeadRoute: false,
      config: { access: "public", rateLimit: { max: FILE_READS_PER_MINUTE } },
      schema: { operationId, params: z.object({ key: z.string() }), querystring: signedQuery },
      handler: async (request, reply) => {
        const { key } = request.params;
        const { data: file } = fileOfKey.safeParse({
          mediaId: key.slice(0, UUID_LENGTH),
          name: key.slice(UUID_LENGTH + 1),
        });
        if (!file) throw new Refusal("not_found");
        const readerId = await senderOf(ctx, request, { purpose: "read", mediaId: file.mediaId });
        const byteSize = await byteSizeIfVisible(ctx, readerId, file.mediaId, file.name);
        return sendFile(ctx, request, reply, { ...file, byteSize });
      },
    });
  serveFile("GET", "getMediaFile");
  // Fastify's own HEAD would read the whole file and throw it away.
  serveFile("HEAD");
};
