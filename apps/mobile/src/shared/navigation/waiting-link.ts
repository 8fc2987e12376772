import { addEventListener, getInitialURL } from "expo-linking";
import { useSession } from "@/lib/auth/session";

const SHAREABLE = /\/(?:dilemmas|people|requests)\/[\da-f-]{36}(?:\/reputation)?(?=$|[?#])/i;

let waitingPath: string | undefined;

const noteLink = (url: string | null): void => {
  const { token, user } = useSession.getState();
  // The router opens a member's links by itself.
  if (token && !user?.isNew) return;
  waitingPath = url?.match(SHAREABLE)?.[0] ?? waitingPath;
};

/** Keeps a link that arrives before sign-in or onboarding is done. */
export const watchIncomingLinks = async (sessionRestored: Promise<void>): Promise<void> => {
  addEventListener("url", ({ url }) => noteLink(url));
  const [url] = await Promise.all([getInitialURL(), sessionRestored]);
  noteLink(url);
};

export const takeWaitingLink = (): string | undefined => {
  const path = waitingPath;
  waitingPath = undefined;
  return path;
};
