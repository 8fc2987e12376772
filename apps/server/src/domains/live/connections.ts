import type { LiveEvent } from "@dfc/rules/live";
import type { WebSocket } from "ws";

/** A client this far behind is dropped. It reconnects and fetches what it missed. */
const BACKLOG_LIMIT_BYTES = 256 * 1024;

export type Connection = {
  socket: WebSocket;
  userId: string;
  sessionId: string;
  watching: string[];
};

/** The signed-in sockets of this instance, by person and by the dilemmas on their screens. */
export class Connections {
  readonly all = new Set<Connection>();
  readonly #byTopic = new Map<string, Set<Connection>>();

  /** A topic is a person's id or a dilemma's, with its kind in front. */
  #join(topic: string, connection: Connection): void {
    this.#byTopic.set(topic, (this.#byTopic.get(topic) ?? new Set()).add(connection));
  }

  #leave(topic: string, connection: Connection): void {
    const members = this.#byTopic.get(topic);
    members?.delete(connection);
    if (members?.size === 0) this.#byTopic.delete(topic);
  }

  add(connection: Connection): void {
    this.all.add(connection);
    this.#join(`person ${connection.userId}`, connection);
  }

  remove(connection: Connection): void {
    this.watch(connection, []);
    this.#leave(`person ${connection.userId}`, connection);
    this.all.delete(connection);
  }

  watch(connection: Connection, dilemmaIds: string[]): void {
    for (const id of connection.watching) this.#leave(`dilemma ${id}`, connection);
    connection.watching = dilemmaIds;
    for (const id of dilemmaIds) this.#join(`dilemma ${id}`, connection);
  }

  of(kind: "person" | "dilemma", id: string): Connection[] {
    return [...(this.#byTopic.get(`${kind} ${id}`) ?? [])];
  }
}

export const sendTo = (
  connections: Iterable<Pick<Connection, "socket">>,
  event: LiveEvent,
): void => {
  const message = JSON.stringify(event);
  for (const { socket } of connections) {
    if (socket.bufferedAmount > BACKLOG_LIMIT_BYTES) socket.terminate();
    else socket.send(message);
  }
};
