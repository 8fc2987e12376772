import type { FastifyRequest } from "fastify";
import { type DestinationStream, type Logger, pino, stdSerializers } from "pino";
import { driverErrorOf } from "#lib/database/failures";
import type { Settings } from "#shared/settings";

/** Logs hold no headers, query strings or query values, where tokens and users' text travel. */
export const createLogger = (settings: Settings, destination?: DestinationStream): Logger =>
  pino(
    {
      level: settings.LOG_LEVEL,
      serializers: {
        req: (request: FastifyRequest) => ({
          method: request.method,
          path: request.url.split("?")[0],
        }),
        err: (error: Error) => {
          const { type, message, stack, code } = stdSerializers.err(driverErrorOf(error) as Error);
          return { type, message, stack, code };
        },
      },
    },
    destination,
  );
