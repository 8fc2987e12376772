import type { AddressInfo } from "node:net";
import type { Context } from "#shared/context";
import type { Settings } from "#shared/settings";
import { createHttp, type Serializer } from "./http";
import { scheduleJobs } from "./jobs";
import { type ContextOptions, openContext } from "./open-context";
import { prepareShutdown } from "./shutdown";

export type RunningServer = { url: string; ctx: Context; close: () => Promise<void> };

type ServerOptions = ContextOptions & {
  serializer?: Serializer;
  /** Tests turn the scheduler off, so that jobs run only when they move the clock. */
  hasScheduler?: boolean;
};

export const startServer = async (
  settings: Settings,
  options: ServerOptions = {},
): Promise<RunningServer> => {
  const { ctx, close: closeContext } = await openContext(settings, options);
  try {
    const http = await createHttp(ctx, options.serializer);
    const stopServing = prepareShutdown(http);
    const isLoopbackOnly = settings.MODE === "local" && !settings.isLan;
    await http.listen({
      port: settings.PORT,
      host: isLoopbackOnly ? "127.0.0.1" : settings.LISTEN_ADDRESS,
    });
    const stopJobs = options.hasScheduler === false ? undefined : scheduleJobs(ctx);

    return {
      url: `http://127.0.0.1:${(http.server.address() as AddressInfo).port}`,
      ctx,
      close: async () => {
        ctx.ffmpeg.stop();
        await Promise.all([stopServing(), stopJobs?.()]);

        await closeContext();
      },
    };
  } catch (error) {
    await closeContext();
    throw error;
  }
};
