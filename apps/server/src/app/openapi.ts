import { REFUSALS, type RefusalCode } from "@dfc/rules/errors";
import swagger from "@fastify/swagger";
import { jsonSchemaTransform, jsonSchemaTransformObject } from "fastify-type-provider-zod";
import * as z from "zod";
import type { Api } from "#shared/routes";

const refusalView = z
  .object({
    error: z.object({
      code: z.enum(Object.keys(REFUSALS) as RefusalCode[]),
      message: z.string(),
      fields: z.record(z.string(), z.string()).optional(),
    }),
  })
  .meta({ id: "Refusal" });

type Document = { paths?: unknown; components?: { schemas?: Record<string, unknown> } };

/** Every named schema comes in an input and an output form, and most use only one. */
const withoutUnusedSchemas = <Doc extends Document>(document: Doc): Doc => {
  const all = document.components?.schemas ?? {};
  const used: Record<string, unknown> = {};
  const visit = (node: unknown): void => {
    for (const [, name = ""] of JSON.stringify(node).matchAll(/#\/components\/schemas\/(\w+)/g)) {
      if (name in used) continue;
      used[name] = all[name];
      visit(all[name]);
    }
  };
  visit(document.paths);
  const schemas = Object.fromEntries(Object.entries(used).sort(([a], [b]) => (a < b ? -1 : 1)));
  return { ...document, components: { ...document.components, schemas } };
};

export const describeRoutes = async (api: Api): Promise<void> => {
  await api.register(swagger, {
    openapi: {
      openapi: "3.1.0",
      info: { title: "Design Feedback Community", version: "1" },
      components: { securitySchemes: { bearer: { type: "http", scheme: "bearer" } } },
    },
    transform: (route) =>
      jsonSchemaTransform({
        ...route,
        schema: {
          ...route.schema,
          hide: !route.schema?.operationId,
          security: route.route.config?.access === "public" ? [] : [{ bearer: [] }],
          response: { ...(route.schema?.response as object), "4xx": refusalView },
        },
      }),
    transformObject: (document) =>
      withoutUnusedSchemas(jsonSchemaTransformObject(document) as Document) as never,
  });
  api.get("/openapi.json", () => api.swagger());
};
