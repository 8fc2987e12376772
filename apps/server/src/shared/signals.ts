import type { LiveEvent } from "@dfc/rules/live";
import type { Logger } from "pino";
import type { Database } from "#lib/database/database";

type OnDilemma = { dilemmaId: string; ownerId: string };

/** News that every instance hears, and passes on to the sockets that may know of it. */
export type Signal =
  | { kind: "person"; userId: string; event: LiveEvent }
  | ({ kind: "vote"; pollId: string } & OnDilemma)
  | ({ kind: "comment"; commentId: string; authorId: string } & OnDilemma)
  | ({ kind: "dilemma" } & OnDilemma)
  /** Closes the sockets of one sign-in, or without `sessionId`, of all the person's. */
  | { kind: "signed_out"; userId: string; sessionId?: string }
  | { kind: "resync" };

export type Signals = {
  /** Sent when the current transaction commits, and never if it rolls back. */
  send: (signal: Signal) => void;
  subscribe: (handler: (signal: Signal) => void) => void;
  close: () => void;
};

const CHANNEL = "signals";
const BATCH_MS = 10;
const RETRY_MS = 1000;
/** A NOTIFY payload holds 8,000 bytes, and no signal reaches 250. */
const SIGNALS_PER_NOTIFY = 32;

/**
 * Signals go out in batches after their commit. A NOTIFY inside each transaction would be simpler,
 * but PostgreSQL commits such transactions one at a time.
 */
export const openSignals = async (database: Database, log: Logger): Promise<Signals> => {
  const handlers: Array<(signal: Signal) => void> = [];
  const deliver = (signal: Signal): void => {
    for (const handler of handlers) handler(signal);
  };
  await database.listen(CHANNEL, {
    onMessage: (payload) => (JSON.parse(payload) as Signal[]).forEach(deliver),
    onResume: () => deliver({ kind: "resync" }),
  });

  const waiting = new Set<string>();
  let timer: NodeJS.Timeout | undefined;
  let isClosed = false;

  const enqueue = (signal: Signal, delayMs = BATCH_MS): void => {
    if (isClosed) return;
    waiting.add(JSON.stringify(signal));
    timer ??= setTimeout(flush, delayMs);
  };

  const flush = async (): Promise<void> => {
    const batch = [...waiting];
    waiting.clear();
    timer = undefined;
    const payloads: string[] = [];
    while (batch.length > 0) payloads.push(`[${batch.splice(0, SIGNALS_PER_NOTIFY)}]`);
    const text = `select pg_notify('${CHANNEL}', payload) from unnest($1::text[]) payload`;
    await database.query({ name: CHANNEL, text }, [payloads]).catch((error) => {
      log.warn({ err: error }, "live events were lost; clients will be told to catch up");
      enqueue({ kind: "resync" }, RETRY_MS);
    });
  };

  return {
    send: (signal) => database.afterCommit(() => enqueue(signal)),
    subscribe: (handler) => handlers.push(handler),
    close: () => {
      isClosed = true;
      clearTimeout(timer);
    },
  };
};
