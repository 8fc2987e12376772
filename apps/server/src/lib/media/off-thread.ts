import { once } from "node:events";
import { parentPort } from "node:worker_threads";
import type { RefusalCode } from "@dfc/rules/errors";
import { MINUTE_MS } from "@dfc/rules/time";
import { startThread } from "#lib/threads";
import { MediaFault } from "./fault";

type Outcome<Result> = { result: Result } | { fault: RefusalCode };

const TIME_LIMIT_MS = 2 * MINUTE_MS;

/** Runs one task in a thread of its own, so that a decoder's memory goes back when it ends. */
export const runOffThread = async <Result>(worker: URL, task: unknown): Promise<Result> => {
  // Decoders print their complaints, which would break up the log.
  const thread = startThread(worker, task, { stdout: true });
  try {
    const signal = AbortSignal.timeout(TIME_LIMIT_MS);
    const [outcome] = (await once(thread, "message", { signal })) as [Outcome<Result>];
    if ("fault" in outcome) throw new MediaFault(outcome.fault);
    return outcome.result;
  } finally {
    await thread.terminate();
  }
};

const isSystemError = (error: unknown): boolean => error instanceof Error && "syscall" in error;

/** The worker's half. Unless the disk failed, whatever stops a decoder is the file's fault. */
export const reportOutcome = async <Result>(
  work: Promise<Result>,
  buffersOf: (result: Result) => ArrayBuffer[] = () => [],
): Promise<void> => {
  const outcome = await work.then(
    (result): Outcome<Result> => ({ result }),
    (error: unknown): Outcome<Result> => {
      if (isSystemError(error)) throw error;
      return { fault: error instanceof MediaFault ? error.code : "media_damaged" };
    },
  );
  parentPort?.postMessage(outcome, "result" in outcome ? buffersOf(outcome.result) : []);
};
