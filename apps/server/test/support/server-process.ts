import { type ChildProcess, spawn } from "node:child_process";
import { once } from "node:events";
import { fileURLToPath } from "node:url";

export const BUILT_COMMAND = [
  process.execPath,
  fileURLToPath(new URL("../../../../dist/server/cli.js", import.meta.url)),
];

type CommandOptions = {
  args?: string[];
  env?: Record<string, string>;
  /** Replaces the built server's command. */
  command?: string[];
  cwd?: string;
};

type ServerProcess = {
  url: string;
  port: number;
  pid: number;
  /** Everything that it has printed so far. */
  output: () => string;
  /** Resolves with its exit status, which is null when the signal killed it. */
  stop: (signal?: NodeJS.Signals) => Promise<number | null>;
};

/** A line of the log, at the "info" level. */
const LISTENING = /listening at http:\/\/127\.0\.0\.1:(\d+)/;

type Launched = { child: ChildProcess; output: () => string; exit: Promise<number | null> };

const launch = ({ args = [], env, command = BUILT_COMMAND, cwd }: CommandOptions): Launched => {
  // Only PATH is passed on, so that a developer's own DATABASE_URL is never written to.
  const child = spawn(command[0] as string, [...command.slice(1), ...args], {
    cwd,
    env: { PATH: process.env.PATH, ...env },
    stdio: ["ignore", "pipe", "pipe"],
  });
  let printed = "";
  for (const stream of [child.stdout, child.stderr]) {
    stream.setEncoding("utf8").on("data", (text) => {
      printed += text;
    });
  }
  return { child, output: () => printed, exit: once(child, "close").then(([status]) => status) };
};

/** Runs the command to its end. */
export const runCommand = async (
  options: CommandOptions,
): Promise<{ status: number | null; output: string }> => {
  const { exit, output } = launch(options);
  return { status: await exit, output: output() };
};

/** Starts the server as an operator would, and waits until it says that it is ready. */
export const spawnServer = async (options: CommandOptions): Promise<ServerProcess> => {
  // The kernel picks the port, since one that is probed first can be taken before the server binds it.
  const env = { RATE_LIMITS: "off", PORT: "0", ...options.env };
  const { child, output, exit } = launch({ ...options, env });
  const port = await new Promise<number>((resolve, reject) => {
    const check = (): void => {
      const listening = LISTENING.exec(output());
      if (!listening || !output().includes(" is ready")) return;
      child.stdout?.off("data", check);
      resolve(Number(listening[1]));
    };
    child.stdout?.on("data", check);
    exit.then(() => reject(new Error(`The server did not start:\n${output()}`)), reject);
  });
  return {
    url: `http://127.0.0.1:${port}`,
    port,
    pid: child.pid as number,
    output,
    stop: (signal = "SIGTERM") => {
      child.kill(signal);
      return exit;
    },
  };
};
