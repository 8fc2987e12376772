import {
  LIVE_HEARTBEAT_MS,
  LIVE_SIGNED_OUT,
  type LiveCommand,
  type LiveEvent,
} from "@dfc/rules/live";
import { SECOND_MS } from "@dfc/rules/time";
import { SERVER_URL } from "@/lib/api/server-address";

const FIRST_RETRY_MS = SECOND_MS;
const LONGEST_RETRY_MS = 30 * SECOND_MS;
const GREETING_LIMIT_MS = 10 * SECOND_MS;
const SILENCE_LIMIT_MS = 2 * LIVE_HEARTBEAT_MS + 5 * SECOND_MS;

type LiveSocketOptions = {
  token: string;
  onEvent: (event: LiveEvent) => void;
  onSignedOut: () => void;
};

export type LiveSocket = {
  /** Dropped unless the socket is ready: send it again on `ready`. */
  send: (command: LiveCommand) => void;
  /** Skips the wait before the next attempt, when there is reason to think that it will work. */
  retryNow: () => void;
  close: () => void;
};

/** A socket that reconnects with backoff, and reports `resync` after any gap. */
export const openLiveSocket = ({ token, onEvent, onSignedOut }: LiveSocketOptions): LiveSocket => {
  let socket: WebSocket | undefined;
  let isReady = false;
  let failures = 0;
  // The watchdog while there is a socket, and the next attempt while there is none.
  let timer: ReturnType<typeof setTimeout> | undefined;

  const schedule = (task: () => void, delayMs: number): void => {
    clearTimeout(timer);
    timer = setTimeout(task, delayMs);
  };

  const close = (): void => {
    clearTimeout(timer);
    isReady = false;
    if (!socket) return;
    Object.assign(socket, { onopen: null, onmessage: null, onclose: null });
    socket.close();
    socket = undefined;
  };

  const retryLater = (): void => {
    close();
    const ceiling = Math.min(LONGEST_RETRY_MS, FIRST_RETRY_MS * 2 ** failures);
    failures += 1;
    // Jitter, so that a restarted server does not meet every client at once.
    schedule(connect, (ceiling * (1 + Math.random())) / 2);
  };

  const receive = (event: LiveEvent): void => {
    schedule(retryLater, SILENCE_LIMIT_MS);
    if (event.type === "ready") isReady = true;
    onEvent(event);
    if (event.type !== "ready" || failures === 0) return;
    failures = 0;
    onEvent({ type: "resync" });
  };

  const connect = (): void => {
    socket = new WebSocket(`${SERVER_URL.replace(/^http/, "ws")}/ws`);
    schedule(retryLater, GREETING_LIMIT_MS);
    socket.onopen = () =>
      socket?.send(JSON.stringify({ type: "auth", token } satisfies LiveCommand));
    socket.onmessage = ({ data }) => receive(JSON.parse(data));
    socket.onclose = ({ code }) => {
      retryLater();
      if (code === LIVE_SIGNED_OUT) onSignedOut();
    };
  };

  connect();
  return {
    close,
    send: (command) => {
      if (isReady) socket?.send(JSON.stringify(command));
    },
    retryNow: () => {
      if (!socket) connect();
    },
  };
};
