import { uuid } from "@dfc/rules/inputs/fields";
import { LIVE_SIGNED_OUT, LIVE_WATCH_LIMIT, type LiveCommand } from "@dfc/rules/live";
import { MINUTE_MS } from "@dfc/rules/time";
import type { WebSocket } from "ws";
import * as z from "zod";
import { authenticate } from "#domains/auth/sessions";
import { digestOf } from "#lib/digest";
import type { Context } from "#shared/context";
import { Refusal } from "#shared/refusal";
import { type Connection, type Connections, sendTo } from "./connections";

const AUTH_WAIT_MS = 10_000;
const SOCKETS_PER_PERSON = 10;
/** The app sends one when a dilemma opens and one when it closes. */
const COMMANDS_PER_MINUTE = 240;
const POLICY_VIOLATION = 1008;
export const TRY_AGAIN_LATER = 1013;

const liveCommand: z.ZodType<LiveCommand> = z.discriminatedUnion("type", [
  z.object({ type: z.literal("auth"), token: z.string() }),
  z.object({ type: z.literal("watch"), dilemmaIds: z.array(uuid).max(LIVE_WATCH_LIMIT) }),
]);

/** Serves one socket. Its token comes with the request, or else as its first message. */
export const serveSocket = (
  ctx: Context,
  connections: Connections,
  socket: WebSocket,
  requestToken: string,
): void => {
  let connection: Connection | undefined;
  const authDeadline = setTimeout(() => socket.close(TRY_AGAIN_LATER), AUTH_WAIT_MS);

  const signIn = async (token: string): Promise<void> => {
    const viewer = await authenticate(ctx, token);
    if (socket.readyState !== socket.OPEN) return;
    clearTimeout(authDeadline);
    if (connections.of("person", viewer.id).length >= SOCKETS_PER_PERSON)
      return socket.close(TRY_AGAIN_LATER);
    connection = { socket, userId: viewer.id, sessionId: digestOf(token), watching: [] };
    connections.add(connection);
    sendTo([connection], { type: "ready" });
  };

  const obey = async (command: LiveCommand): Promise<void> => {
    if (socket.readyState !== socket.OPEN) return;
    if (command.type === "auth") return connection ? undefined : signIn(command.token);
    if (!connection) throw new Refusal("signed_out");
    connections.watch(connection, command.dilemmaIds);
    sendTo([connection], { type: "watching", dilemmaIds: command.dilemmaIds });
  };

  // Commands run in order, so a `watch` may follow `auth` without waiting for its answer.
  let queue = Promise.resolve();
  const enqueue = (command: LiveCommand): void => {
    queue = queue
      .then(() => obey(command))
      .catch((error) => socket.close(error instanceof Refusal ? LIVE_SIGNED_OUT : TRY_AGAIN_LATER));
  };

  let minute = { endsAt: 0, commands: 0 };
  const isOverLimit = (): boolean => {
    const now = ctx.clock.now().getTime();
    if (now >= minute.endsAt) minute = { endsAt: now + MINUTE_MS, commands: 0 };
    return ++minute.commands > COMMANDS_PER_MINUTE;
  };

  if (requestToken) enqueue({ type: "auth", token: requestToken });
  socket.on("message", (data) => {
    if (isOverLimit()) return socket.close(TRY_AGAIN_LATER, "Too many commands");
    try {
      enqueue(liveCommand.parse(JSON.parse(String(data))));
    } catch {
      socket.close(POLICY_VIOLATION, "Not a command");
    }
  });
  socket.on("close", () => {
    clearTimeout(authDeadline);
    if (connection) connections.remove(connection);
  });
};
