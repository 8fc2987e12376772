import { type ChildProcess, spawn } from "node:child_process";
import { once } from "node:events";
import { delimiter } from "node:path";
import { fromRoot } from "./paths";

type RunOptions = {
  /** Relative to the repository's root. */
  cwd?: string;
  env?: Record<string, string>;
  /** Holds the output back, and prints it only if the command fails. */
  isQuiet?: boolean;
};

const TOOL_ENV = {
  EXPO_OFFLINE: "1",
  EXPO_NO_TELEMETRY: "1",
  PATH: `${fromRoot("node_modules/.bin")}${delimiter}${process.env.PATH}`,
};

/** Starts a command with the workspace's tools on its path. */
export const launch = (command: string[], { cwd = ".", env, isQuiet }: RunOptions): ChildProcess =>
  spawn(command[0] as string, command.slice(1), {
    cwd: fromRoot(cwd),
    env: { ...process.env, ...TOOL_ENV, ...env },
    // npm installs tools as .cmd files on Windows, which only a shell can start.
    shell: process.platform === "win32",
    stdio: isQuiet ? ["ignore", "pipe", "pipe"] : "inherit",
  });

export const run = async (command: string[], options: RunOptions = {}): Promise<void> => {
  const child = launch(command, options);
  const output: Buffer[] = [];
  for (const stream of [child.stdout, child.stderr])
    stream?.on("data", (data) => output.push(data));
  const [status] = await once(child, "close");
  if (status === 0) return;
  process.stderr.write(Buffer.concat(output));
  throw new Error(`\`${command.join(" ")}\` failed.`);
};
