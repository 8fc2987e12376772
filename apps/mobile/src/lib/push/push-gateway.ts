import { listNotifications } from "@dfc/client/sdk";
import type { Notification } from "@dfc/client/types";
import { onLiveEvent } from "@/lib/realtime/live";

type Handler = (notification: Notification) => void;

/** How notifications reach the device. Each call returns the way to undo it. */
type PushGateway = {
  register: (token: string) => () => void;
  onReceive: (handler: Handler) => () => void;
};

const handlers = new Set<Handler>();

/** Needs no vendor: it raises notifications from live events, so only while the app is open. */
export const pushGateway: PushGateway = {
  register: (token) => {
    const registration = new AbortController();
    const stopListening = onLiveEvent("notification", async ({ notificationId }) => {
      // An event carries only an id. If this read fails, the list still shows it later.
      const { data } = await listNotifications({
        headers: { Authorization: `Bearer ${token}` },
        signal: registration.signal,
        throwOnError: false,
      });
      const notification = data?.items.find(({ id }) => id === notificationId);
      if (notification) for (const handler of handlers) handler(notification);
    });
    return () => {
      stopListening();
      registration.abort();
    };
  },
  onReceive: (handler) => {
    handlers.add(handler);
    return () => handlers.delete(handler);
  },
};
