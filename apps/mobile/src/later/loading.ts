import { useEffect } from "react";
import { create } from "zustand";

export type Screens = typeof import("./screens");

/** Long enough for the first screen to have drawn, and short enough to be done before a tap. */
const HEAD_START_MS = 1200;

export const useLoadedScreens = create<Screens | undefined>(() => undefined);

let loading: Promise<Screens> | undefined;

export const loadScreens = (): Promise<Screens> => {
  loading ??= import("./screens").then((screens) => {
    useLoadedScreens.setState(screens, true);
    return screens;
  });
  return loading;
};

/** Fetches the other screens soon after the first, so that they open at once, and offline. */
export const useEarlyLoading = (): void => {
  useEffect(() => {
    const fetchEarly = (): void => {
      // A failure here is not shown: opening a screen tries again.
      loadScreens().catch(() => {
        loading = undefined;
      });
    };
    const timer = setTimeout(fetchEarly, HEAD_START_MS);
    return () => clearTimeout(timer);
  }, []);
};
