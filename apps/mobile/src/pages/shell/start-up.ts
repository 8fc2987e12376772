import { create } from "zustand";
import { loadFonts } from "@/theme/load-fonts";
import "@/lib/api/transport";
import { focusManager } from "@tanstack/react-query";

import { preventAutoHideAsync } from "expo-splash-screen";
import { maybeCompleteAuthSession } from "expo-web-browser";

import { AppState } from "react-native";
import { restoreSession } from "@/lib/auth/session";
import { reportCrash } from "@/lib/crash/crash-reports";
import { restoreLanguage } from "@/lib/i18n/i18n";
import { watchNetwork } from "@/lib/network/connection";
import { keepFilesForOffline } from "@/lib/storage/offline-files";
import { watchIncomingLinks } from "@/shared/navigation/waiting-link";
import { restoreAppearance } from "@/theme/appearance";

export const useHasStarted = create<boolean>(() => false);

/** Holds the splash until fonts, choices and the session are read. It needs no network. */
export const startUp = async (onSessionRead: () => void): Promise<void> => {
  preventAutoHideAsync();
  // On the web, the window that the sign-in service sends back hands over its result here.
  maybeCompleteAuthSession();
  AppState.addEventListener("change", (state) => focusManager.setFocused(state === "active"));
  const steps = [
    loadFonts(),
    restoreAppearance(),
    restoreLanguage(),
    watchNetwork(),
    watchIncomingLinks(restoreSession().then(onSessionRead)),
  ];
  // The app still opens if a step fails: in the system's font, say, or signed out.
  await Promise.all(steps.map((step) => step.catch(reportCrash)));
  useHasStarted.setState(true);
  keepFilesForOffline().catch(reportCrash);
};
