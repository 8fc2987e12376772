import { act } from "@testing-library/react-native";
import { dispatchLiveEvent } from "@/lib/realtime/live";

/** Plays scripted events to whatever is listening, as if `/ws` had sent them. */
export const emitLive = (...events) =>
  act(async () => {
    for (const event of events) dispatchLiveEvent(event);
  });

/** A WebSocket whose far end the test plays. */
export class FakeSocket {
  static opened = [];
  sent = [];
  isClosed = false;

  constructor(url) {
    this.url = url;
    FakeSocket.opened.push(this);
  }

  send(text) {
    this.sent.push(JSON.parse(text));
  }

  close() {
    this.isClosed = true;
  }

  accept() {
    this.onopen?.();
    this.emit({ type: "ready" });
  }

  emit(event) {
    this.onmessage?.({ data: JSON.stringify(event) });
  }

  drop(code = 1006) {
    this.onclose?.({ code });
  }
}
