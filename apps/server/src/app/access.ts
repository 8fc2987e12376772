import rateLimit from "@fastify/rate-limit";
import type { FastifyRequest } from "fastify";
import { authenticate, bearerTokenOf } from "#domains/auth/sessions";
import type { Context } from "#shared/context";
import { Refusal } from "#shared/refusal";
import type { Api } from "#shared/routes";

const READS_PER_MINUTE = 1200;
const WRITES_PER_MINUTE = 240;

const isRead = (request: FastifyRequest): boolean =>
  request.method === "GET" || request.method === "HEAD";

/** Denies by default, and limits each person's rate (each address's, on public routes). */
export const guardRoutes = async (api: Api, ctx: Context): Promise<void> => {
  api.decorateRequest("viewer", null as never);
  api.addHook("onRequest", async (request) => {
    const { access } = request.routeOptions.config;
    if (access === "public") return;
    request.viewer = await authenticate(ctx, bearerTokenOf(request.headers));
    if (access === "staff" && !request.viewer.isStaff) throw new Refusal("staff_only");
  });

  if (ctx.settings.RATE_LIMITS === "off") return;
  await api.register(rateLimit, {
    hook: "preParsing",
    timeWindow: "1 minute",
    max: (request) => (isRead(request) ? READS_PER_MINUTE : WRITES_PER_MINUTE),
    keyGenerator: (request) => `${request.viewer?.id ?? request.ip} ${isRead(request)}`,
    errorResponseBuilder: () => new Refusal("rate_limited"),
  });
};
