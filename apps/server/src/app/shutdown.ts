import type { Socket } from "node:net";
import type { Api } from "#shared/routes";

const GRACE_MS = 10_000;
const SWEEP_MS = 50;

/**
 * The way to stop a server once its replies are out. Left to itself, Node would also wait for a
 * connection that a browser opened ahead of need, or that was busy when it was told to close.
 */
export const prepareShutdown = (http: Api): (() => Promise<void>) => {
  const sockets = new Set<Socket>();
  http.server.on("connection", (socket) => {
    sockets.add(socket.once("close", () => sockets.delete(socket)));
  });

  const dropUnused = (): void => {
    http.server.closeIdleConnections();
    for (const socket of sockets) if (socket.bytesRead === 0) socket.destroy();
  };

  return async () => {
    const sweep = setInterval(dropUnused, SWEEP_MS);
    const grace = setTimeout(() => {
      for (const socket of sockets) socket.destroy();
    }, GRACE_MS);
    await http.close();
    clearInterval(sweep);
    clearTimeout(grace);
  };
};
