import { getMeQueryKey } from "@dfc/client/queries";
import { signOut as revokeToken } from "@dfc/client/sdk";
import type { Me } from "@dfc/client/types";
import AsyncStorage from "@react-native-async-storage/async-storage";
import { create } from "zustand";
import { forgetQueries } from "@/lib/api/cache";
import { queryClient } from "@/lib/api/query-client";
import { openSavedCache } from "@/lib/api/saved-cache";
import { readJson } from "@/lib/storage/account-storage";
import { forgetPictures } from "@/lib/storage/offline-files";
import { eraseToken, readToken, writeToken } from "./vault";

const USER_KEY = "session-user";

/** `user` stays after sign-out, so that screens on their way out can still draw. */
type Session = { token?: string; user?: Me };

export const useSession = create<Session>(() => ({}));

let closeCache: (() => Promise<void>) | undefined;

export const useStanding = (): "visitor" | "newcomer" | "member" =>
  useSession(({ token, user }) => {
    if (!token) return "visitor";
    return user?.isNew ? "newcomer" : "member";
  });

/** The signed-in user. Only for screens behind sign-in. */
export const useMe = (): Me => {
  const user = useSession((session) => session.user);
  if (!user) throw new Error("useMe was called before sign-in.");
  return user;
};

/** Keeps a copy on the device, so that the app starts signed in when it is offline. */
const rememberUser = async (user: Me): Promise<void> => {
  useSession.setState({ user });
  await AsyncStorage.setItem(USER_KEY, JSON.stringify(user));
};

/** Call it with any reply that is the signed-in user, such as that of `PATCH /me`. */
export const setMe = (user: Me): void => {
  const session = useSession.getState();
  if (!session.token || session.user?.id !== user.id) return;
  queryClient.setQueryData(getMeQueryKey(), user);
  rememberUser(user);
  if (user.cacheStamp !== session.user.cacheStamp) forgetQueries();
};

export const beginSession = async (token: string, user: Me): Promise<void> => {
  await Promise.all([writeToken(token), rememberUser(user)]);
  queryClient.clear();
  closeCache = await openSavedCache(user.id);
  useSession.setState({ token });
};

export const restoreSession = async (): Promise<void> => {
  const [token, stored] = await Promise.all([readToken(), readJson(USER_KEY)]);
  const user = stored as Me | undefined;
  // iOS keeps the keychain after the app is removed, so a token alone is not a session.
  if (!token || !user?.id) return;
  closeCache = await openSavedCache(user.id);
  useSession.setState({ token, user });
};

/** Clears the token and everything cached. Drafts and purchases wait for the same account. */
export const endSession = async (): Promise<void> => {
  useSession.setState({ token: undefined });
  const closing = closeCache?.();
  closeCache = undefined;
  await Promise.all([closing, eraseToken(), AsyncStorage.removeItem(USER_KEY), forgetPictures()]);
};

/** Signs out on this device at once, whether or not the server can be told. */
export const signOut = async (): Promise<void> => {
  const headers = { Authorization: `Bearer ${useSession.getState().token}` };
  await endSession();
  await revokeToken({ headers, throwOnError: false });
};
