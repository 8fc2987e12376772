import { once } from "node:events";
import { launch } from "./lib/run";

const options = process.argv.slice(2);

const WATCH = ["node", "--watch", "--watch-preserve-output", "--import", "tsx"];

const server = launch([...WATCH, "apps/server/src/app/cli.ts", ...options], {});
const app = launch(["expo", "start"], { cwd: "apps/mobile" });

const stopBoth = (): void => {
  server.kill();
  app.kill();
};
process.on("SIGINT", stopBoth).on("SIGTERM", stopBoth);
const [status] = await Promise.race([once(server, "exit"), once(app, "exit")]);
stopBoth();
process.exitCode = status ?? 0;
