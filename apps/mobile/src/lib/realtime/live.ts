import { LIVE_WATCH_LIMIT, type LiveEvent } from "@dfc/rules/live";
import { focusManager, onlineManager } from "@tanstack/react-query";
import { useEffect, useEffectEvent } from "react";
import { invalidate } from "@/lib/api/cache";
import { queryClient } from "@/lib/api/query-client";
import { type LiveSocket, openLiveSocket } from "./live-socket";

type LiveType = LiveEvent["type"];
type LiveEventOf<Type extends LiveType> = Extract<LiveEvent, { type: Type }>;

const listeners = new Set<(event: LiveEvent) => void>();
const watchers = new Set<readonly string[]>();
let socket: LiveSocket | undefined;

const sendWatchList = (): void => {
  // The screen opened last is the one in view, so it comes first within the limit.
  const dilemmaIds = [...new Set([...watchers].reverse().flat())].slice(0, LIVE_WATCH_LIMIT);
  socket?.send({ type: "watch", dilemmaIds });
};

export const dispatchLiveEvent = (event: LiveEvent): void => {
  if (event.type === "ready") sendWatchList();
  if (event.type === "resync") queryClient.invalidateQueries();
  for (const listener of listeners) listener(event);
};

/** Returns the way to disconnect. */
export const connectLive = (token: string): (() => void) => {
  // The API has the last word on a token: its 401 is what signs the person out.
  const opened = openLiveSocket({
    token,
    onEvent: dispatchLiveEvent,
    onSignedOut: () => invalidate("getMe"),
  });
  socket = opened;
  const stops = [onlineManager, focusManager].map((manager) =>
    manager.subscribe((isBack) => isBack && opened.retryNow()),
  );
  return () => {
    for (const stop of stops) stop();
    opened.close();
  };
};

export const onLiveEvent = <Type extends LiveType>(
  type: Type,
  handle: (event: LiveEventOf<Type>) => void,
): (() => void) => {
  const listener = (event: LiveEvent): void => {
    if (event.type === type) handle(event as LiveEventOf<Type>);
  };
  listeners.add(listener);
  return () => listeners.delete(listener);
};

export const useLiveEvent = <Type extends LiveType>(
  type: Type,
  handle: (event: LiveEventOf<Type>) => void,
): void => {
  const handleLatest = useEffectEvent(handle);
  useEffect(() => onLiveEvent(type, (event) => handleLatest(event)), [type]);
};

/** Asks for the `vote`, `comment` and `dilemma` events of these dilemmas while mounted. */
export const useWatchDilemmas = (dilemmaIds: readonly string[]): void => {
  const joined = dilemmaIds.join();
  useEffect(() => {
    if (!joined) return;
    const ids = joined.split(",");
    watchers.add(ids);
    sendWatchList();
    return () => {
      watchers.delete(ids);
      sendWatchList();
    };
  }, [joined]);
};
