import { useEffect } from "react";

export type Screens = typeof import("./screens");

/** Long enough for the first screen to have drawn, and short enough to be done before a tap. */
const HEAD_START_MS = 800;

let loading: Promise<Screens> | undefined;
let loaded: Screens | undefined;

/** The screens, or the promise of them. */
export const laterScreens = (): Screens | Promise<Screens> => {
  loading ??= import("./screens").then((screens) => {
    loaded = screens;
    return screens;
  });
  return loaded ?? loading;
};

/** Fetches the other screens soon after the first, so that they open at once, and offline. */
export const useLaterScreens = (): void => {
  useEffect(() => {
    const fetchEarly = (): void => {
      // A failure here is not shown: opening a screen tries again.
      Promise.resolve(laterScreens()).catch(() => {
        loading = undefined;
      });
    };
    const timer = setTimeout(fetchEarly, HEAD_START_MS);
    return () => clearTimeout(timer);
  }, []);
};
