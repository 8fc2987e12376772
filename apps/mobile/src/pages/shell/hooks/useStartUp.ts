import "@/lib/api/transport";
import { focusManager } from "@tanstack/react-query";
import { loadAsync } from "expo-font";
import { hideAsync, preventAutoHideAsync } from "expo-splash-screen";
import { maybeCompleteAuthSession } from "expo-web-browser";
import { useEffect, useState } from "react";
import { AppState } from "react-native";
import { restoreSession } from "@/lib/auth/session";
import { reportCrash } from "@/lib/crash/crash-reports";
import { restoreLanguage } from "@/lib/i18n/i18n";
import { watchNetwork } from "@/lib/network/connection";
import { keepFilesForOffline } from "@/lib/storage/offline-files";
import { watchIncomingLinks } from "@/shared/navigation/waiting-link";
import { restoreAppearance } from "@/theme/appearance";
import { FONT_FILES } from "@/theme/fonts";

const startUp = async (): Promise<void> => {
  preventAutoHideAsync();
  // On the web, the window that the sign-in service sends back hands over its result here.
  maybeCompleteAuthSession();
  AppState.addEventListener("change", (state) => focusManager.setFocused(state === "active"));
  const steps = [
    loadAsync(FONT_FILES),
    restoreAppearance(),
    restoreLanguage(),
    watchNetwork(),
    watchIncomingLinks(restoreSession()),
  ];
  // The app still opens if a step fails: in the system's font, say, or signed out.
  await Promise.all(steps.map((step) => step.catch(reportCrash)));
  keepFilesForOffline().catch(reportCrash);
};

let started: Promise<void> | undefined;

/** Holds the splash until fonts, choices and the session are read. It needs no network. */
export const useStartUp = (): boolean => {
  const [isReady, setIsReady] = useState(false);
  useEffect(() => {
    started = started ?? startUp();
    started.then(() => setIsReady(true));
  }, []);
  useEffect(() => {
    if (isReady) hideAsync();
  }, [isReady]);
  return isReady;
};
