import type { IncomingMessage, Server, ServerResponse } from "node:http";
import { uuid } from "@dfc/rules/inputs/fields";
import type { FastifyBaseLogger, FastifyInstance } from "fastify";
import type { ZodTypeProvider } from "fastify-type-provider-zod";
import * as z from "zod";
import type { Context } from "./context";
import type { Viewer } from "./viewer";

declare module "fastify" {
  interface FastifyContextConfig {
    /** A route needs a signed-in person unless it says otherwise. */
    access?: "public" | "staff";
  }
  interface FastifyRequest {
    /** Null on a public route. */
    viewer: Viewer;
  }
}

export type Api = FastifyInstance<
  Server,
  IncomingMessage,
  ServerResponse,
  FastifyBaseLogger,
  ZodTypeProvider
>;

export type Routes = (api: Api, ctx: Context) => void;

export const idParams = z.object({ id: uuid });

/** `?style=` with no value is no filter. */
export const filter = <Choice extends z.ZodType>(
  choice: Choice,
): z.ZodOptional<z.ZodPreprocess<z.ZodOptional<Choice>>> =>
  z.preprocess((value) => value || undefined, choice.optional()).optional();

export const isoTime = z.iso.datetime();

/** The reply of a route that has nothing to say. Its handler returns `OK`. */
export const okView = z.object({ ok: z.literal(true) }).meta({ id: "Ok" });
export const OK = { ok: true } as const;
