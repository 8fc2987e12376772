import { setTimeout as sleep } from "node:timers/promises";
import { LIVE_SIGNED_OUT, type LiveEvent } from "@dfc/rules/live";
import { sql } from "drizzle-orm";
import { param, rawStatement } from "#lib/database/statements";
import type { Context } from "#shared/context";
import type { Signal } from "#shared/signals";
import { canSeeDilemma, canSeePerson } from "#shared/visibility";
import { type Connections, sendTo } from "./connections";

type DilemmaSignal = Extract<Signal, { dilemmaId: string }>;

/** The least time between two sendings of one poll's counts. */
const COALESCE_MS = 50;

const WATCHER = { id: sql`watcher.id`, isStaff: sql`false` };
const DILEMMA_ID = param("dilemmaId", "uuid");
/** Null unless the event is about a comment. */
const AUTHOR_ID = param("authorId", "uuid");

// Watching is only a wish: the visibility rule is applied to every event.
const selectAudience = rawStatement<{
  refused: string[];
  counts: Record<string, number> | null;
}>(sql`
  select
    to_json(array(select watcher.id from unnest(${param("watchers", "uuid[]")}) watcher(id)
      where not exists (select from dilemmas where dilemmas.id = ${DILEMMA_ID} and ${canSeeDilemma(WATCHER)})
      or (${AUTHOR_ID} is not null and not ${canSeePerson(AUTHOR_ID, WATCHER)}))) as refused,
    (select json_object_agg(id, vote_count order by sort_index) from poll_options
      where poll_id = ${param("pollId", "uuid")}) as counts`);

const eventOf = (signal: DilemmaSignal, counts: Record<string, number>): LiveEvent => {
  const { dilemmaId } = signal;
  switch (signal.kind) {
    case "vote":
      return { type: "vote", dilemmaId, pollId: signal.pollId, counts };
    case "comment":
      return { type: "comment", dilemmaId, commentId: signal.commentId };
    case "dilemma":
      return { type: "dilemma", dilemmaId };
  }
};

/** Passes each signal on to this instance's sockets. A dilemma's owner always hears of it. */
export const createFanOut = (
  ctx: Context,
  connections: Connections,
): ((signal: Signal) => void) => {
  const tellWatchers = async (signal: DilemmaSignal): Promise<void> => {
    const { dilemmaId, ownerId } = signal;
    const watchers = [
      ...new Set([...connections.of("dilemma", dilemmaId), ...connections.of("person", ownerId)]),
    ];
    if (watchers.length === 0) return;
    try {
      const [audience] = await selectAudience(ctx, {
        authorId: null,
        pollId: null,
        ...signal,
        watchers: watchers.map((watcher) => watcher.userId),
      });
      const refused = new Set(audience?.refused);
      sendTo(
        watchers.filter((watcher) => !refused.has(watcher.userId)),
        eventOf(signal, audience?.counts ?? {}),
      );
    } catch (error) {
      ctx.log.warn({ err: error }, "a live event was not sent");
    }
  };

  /** The polls being sent, and whether more votes have come since. */
  const hasNewVotes = new Map<string, boolean>();
  const sendCounts = async (signal: Extract<Signal, { kind: "vote" }>): Promise<void> => {
    const isSending = hasNewVotes.has(signal.pollId);
    hasNewVotes.set(signal.pollId, true);
    if (isSending) return;
    while (hasNewVotes.get(signal.pollId)) {
      hasNewVotes.set(signal.pollId, false);
      await Promise.all([tellWatchers(signal), sleep(COALESCE_MS)]);
    }
    hasNewVotes.delete(signal.pollId);
  };

  return (signal) => {
    switch (signal.kind) {
      case "person":
        return sendTo(connections.of("person", signal.userId), signal.event);
      case "resync":
        return sendTo(connections.all, { type: "resync" });
      case "signed_out":
        for (const { socket, sessionId } of connections.of("person", signal.userId)) {
          if (sessionId === (signal.sessionId ?? sessionId)) socket.close(LIVE_SIGNED_OUT);
        }
        return;
      case "vote":
        return void sendCounts(signal);
      default:
        return void tellWatchers(signal);
    }
  };
};
