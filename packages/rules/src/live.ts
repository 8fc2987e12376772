import type { RequestStatus } from "./request-status";

/** What `/ws` sends. Events carry ids and counts only: content is fetched, so it is checked. */
export type LiveEvent =
  | { type: "ready" }
  | { type: "heartbeat" }
  | { type: "watching"; dilemmaIds: string[] }
  /** Events may have been missed, so anything on screen should be fetched again. */
  | { type: "resync" }
  /** `counts` maps each option's id to its votes. */
  | { type: "vote"; dilemmaId: string; pollId: string; counts: Record<string, number> }
  | { type: "comment"; dilemmaId: string; commentId: string }
  | { type: "dilemma"; dilemmaId: string }
  | { type: "notification"; notificationId: string }
  | { type: "request"; requestId: string; status: RequestStatus };

/** What a client sends: its token first, then the dilemmas on its screen whenever they change. */
export type LiveCommand = { type: "auth"; token: string } | { type: "watch"; dilemmaIds: string[] };

export const LIVE_HEARTBEAT_MS = 25_000;
export const LIVE_WATCH_LIMIT = 20;

/** The close code for a token that is missing, unknown or revoked. */
export const LIVE_SIGNED_OUT = 4401;
