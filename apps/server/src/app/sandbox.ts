import { DAY_MS, SECOND_MS } from "@dfc/rules/time";
import * as z from "zod";
import { advanceClock } from "#domains/system/installation";
import { isoTime, type Routes } from "#shared/routes";
import { runAllJobs } from "./jobs";

const LONGEST_JUMP_SECONDS = (366 * DAY_MS) / SECOND_MS;

export const sandboxRoutes: Routes = (api, ctx) => {
  if (ctx.settings.MODE !== "local") return;
  api.post(
    "/sandbox/clock",
    {
      config: { access: "public" },
      schema: {
        operationId: "advanceClock",
        body: z.object({ advanceSeconds: z.number().min(0).max(LONGEST_JUMP_SECONDS) }),
        response: { 200: z.object({ now: isoTime }) },
      },
    },
    async ({ body }) => {
      await advanceClock(ctx, Math.round(body.advanceSeconds * SECOND_MS));
      await runAllJobs(ctx);
      return { now: ctx.clock.now().toISOString() };
    },
  );
};
