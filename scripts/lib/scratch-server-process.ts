import { startServer } from "@dfc/server/app/server";
import { readSettings } from "@dfc/server/shared/settings";

const SAMPLE_MS = 10;

// The environment is not read, so a check can never touch a real database or bucket.
const settings = readSettings({
  PORT: "0",
  DATA_DIR: process.argv[2],
  RATE_LIMITS: "off",
  LOG_LEVEL: "warn",
});
const server = await startServer(settings, { hasScheduler: false });

let peak = 0;
setInterval(() => {
  peak = Math.max(peak, process.memoryUsage.rss());
}, SAMPLE_MS).unref();

process.on("message", () => {
  process.send?.({ now: process.memoryUsage.rss(), peak });
  peak = 0;
});
process.on("disconnect", () => server.close());
process.send?.(server.url);
