import { existsSync } from "node:fs";
import { join } from "node:path";
import { fileURLToPath } from "node:url";
import fastifyStatic from "@fastify/static";
import { isBundled } from "#lib/threads";
import { Refusal } from "#shared/refusal";
import type { Api } from "#shared/routes";

/** The builds sit beside the server's bundle, in dist/. */
const DIST = fileURLToPath(new URL(isBundled ? ".." : "../../../../dist", import.meta.url));
const SITES = ["app", "console"];
const HASHED_FILE = /[.-][\w-]{8,}\.\w+(\.br|\.gz)?$/;
const FOR_A_YEAR = "public, max-age=31536000, immutable";

/** Serves the app's web build and the console. A path that is not a file gets the page. */
export const serveSites = async (app: Api): Promise<void> => {
  app.get("/", (_request, reply) => reply.redirect("/app/"));
  for (const site of SITES.filter((name) => existsSync(join(DIST, name)))) {
    await app.register(
      async (scope) => {
        await scope.register(fastifyStatic, {
          root: join(DIST, site),
          preCompressed: true,
          cacheControl: false,
          dotfiles: "ignore",
        });
        scope.addHook("onSend", async ({ url }, reply) => {
          const isHashed =
            reply.statusCode < 400 && /\/(_expo|assets)\//.test(url) && HASHED_FILE.test(url);
          reply.header("cache-control", isHashed ? FOR_A_YEAR : "no-cache");
        });
        scope.setNotFoundHandler((request, reply) => {
          if (!request.headers.accept?.includes("text/html")) throw new Refusal("not_found");
          return reply.code(200).sendFile("index.html");
        });
      },
      { prefix: `/${site}` },
    );
  }
};
