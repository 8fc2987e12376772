import cors from "@fastify/cors";
import websocket from "@fastify/websocket";
import Fastify, {
  type FastifyBaseLogger,
  type FastifyError,
  type FastifyReply,
  type FastifyRequest,
  type FastifySerializerCompiler,
  LogController,
} from "fastify";
import type { ZodTypeProvider } from "fastify-type-provider-zod";
import type * as z from "zod";
import type { Context } from "#shared/context";
import { Refusal } from "#shared/refusal";
import type { Api } from "#shared/routes";
import { guardRoutes } from "./access";
import { serveAppLinks } from "./app-links";
import { toRefusal, validateInput } from "./failures";
import { isDirectLocalRequest } from "./local-guard";
import { describeRoutes } from "./openapi";
import { ROUTES } from "./routes";
import { securityHeaders } from "./security-headers";
import { serveSites } from "./web";

const BODY_LIMIT_BYTES = 256 * 1024;
const SOCKET_MESSAGE_LIMIT_BYTES = 4096;

export type Serializer = FastifySerializerCompiler<z.ZodType>;

/** Replies are checked by the compiler and in tests. Checking them live halves the throughput. */
const plainJson: Serializer = () => (reply) => JSON.stringify(reply);

const refuse = (
  error: FastifyError,
  request: FastifyRequest,
  reply: FastifyReply,
): FastifyReply => {
  const refusal = toRefusal(error);
  if (refusal.status >= 500) request.log.error({ err: error, req: request }, "request failed");
  return reply.code(refusal.status).type("application/json").send(refusal.body);
};

export const createHttp = async (ctx: Context, serializer = plainJson): Promise<Api> => {
  const { settings } = ctx;
  const headers = securityHeaders(settings);
  const app = Fastify({
    loggerInstance: ctx.log as FastifyBaseLogger,
    logController: new LogController({ disableRequestLogging: settings.LOG_LEVEL !== "debug" }),
    bodyLimit: BODY_LIMIT_BYTES,
    trustProxy: settings.TRUSTED_PROXIES.length > 0 && settings.TRUSTED_PROXIES,
    // A malformed address is refused before any hook runs.
    frameworkErrors: (error, request, reply) => refuse(error, request, reply.headers(headers)),
  }).withTypeProvider<ZodTypeProvider>();

  app.setValidatorCompiler(validateInput);
  app.setSerializerCompiler(serializer);
  app.setErrorHandler(refuse);
  app.setNotFoundHandler(() => {
    throw new Refusal("not_found");
  });

  // Many clients declare JSON on a call that has no body.
  const parseJson = app.getDefaultJsonParser("error", "error");
  app.addContentTypeParser<string>(
    "application/json",
    { parseAs: "string" },
    (request, body, done) => (body === "" ? done(null, undefined) : parseJson(request, body, done)),
  );

  app.addHook("onRequest", (_request, reply, done) => {
    reply.headers(headers);
    done();
  });

  await app.register(websocket, { options: { maxPayload: SOCKET_MESSAGE_LIMIT_BYTES } });
  if (settings.MODE === "local") {
    app.addHook("onRequest", (request, _reply, done) =>
      done(
        isDirectLocalRequest(request.headers, settings.isLan)
          ? undefined
          : new Refusal("local_only"),
      ),
    );
    // The app's development server has its own port. Foreign origins were refused above.
    await app.register(cors, { origin: true, methods: ["GET", "POST", "PUT", "PATCH", "DELETE"] });
  }
  await describeRoutes(app);
  await app.register(async (api: Api) => {
    await guardRoutes(api, ctx);
    for (const routes of ROUTES) await api.register(async (scope: Api) => routes(scope, ctx));
  });
  serveAppLinks(app, settings);
  await serveSites(app);
  return app;
};
