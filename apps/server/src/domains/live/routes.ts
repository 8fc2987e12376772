import { LIVE_HEARTBEAT_MS } from "@dfc/rules/live";
import type { WebSocket } from "ws";
import * as z from "zod";
import { bearerTokenOf } from "#domains/auth/sessions";
import type { Routes } from "#shared/routes";
import { Connections, sendTo } from "./connections";
import { createFanOut } from "./fan-out";
import { serveSocket, TRY_AGAIN_LATER } from "./socket";

const SOCKETS_PER_INSTANCE = 10_000;

export const liveRoutes: Routes = (api, ctx) => {
  const connections = new Connections();
  const awaitingPong = new WeakSet<WebSocket>();
  let heartbeat: NodeJS.Timeout | undefined;

  // The ping finds dead clients. The event lets a client, which can't see pings, find a dead server.
  const beat = (): void => {
    for (const { socket } of connections.all) {
      if (awaitingPong.has(socket)) socket.terminate();
      else socket.ping();
      awaitingPong.add(socket);
    }
    sendTo(connections.all, { type: "heartbeat" });
  };

  api.addHook("onListen", () => {
    ctx.signals.subscribe(createFanOut(ctx, connections));
    heartbeat = setInterval(beat, LIVE_HEARTBEAT_MS);
  });
  api.addHook("onClose", async () => clearInterval(heartbeat));

  api.get(
    "/ws",
    {
      websocket: true,
      config: { access: "public" },
      schema: { querystring: z.object({ token: z.string().optional() }) },
    },
    (socket, { query, headers }) => {
      if (api.websocketServer.clients.size > SOCKETS_PER_INSTANCE)
        return socket.close(TRY_AGAIN_LATER);
      socket.on("pong", () => awaitingPong.delete(socket));
      serveSocket(ctx, connections, socket, query.token ?? bearerTokenOf(headers));
    },
  );
};
