import AsyncStorage from "@react-native-async-storage/async-storage";
import { calls, callsTo, serve } from "@test/fake-server";
import { ME } from "@test/people";
import { Image } from "expo-image";
import * as z from "zod";
import { queryClient } from "@/lib/api/query-client";
import { accountSlot } from "@/lib/storage/account-storage";
import { beginSession, endSession, restoreSession, setMe, signOut, useSession } from "./session";
import { readToken, writeToken } from "./vault";

const SAVE_DELAY_MS = 2000;
const drafts = accountSlot("drafts", z.string());

const everythingStored = async () =>
  JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()));

const signInAndRead = async () => {
  await beginSession("secret-token", ME);
  queryClient.setQueryData(["feed"], "a cached page");
  await jest.advanceTimersByTimeAsync(SAVE_DELAY_MS);
};

beforeEach(() => jest.useFakeTimers());
afterEach(async () => {
  await endSession();
  jest.useRealTimers();
});

test("the token is kept in the secure store alone", async () => {
  await signInAndRead();
  expect(await readToken()).toBe("secret-token");
  expect(await everythingStored()).not.toContain("secret-token");
});

test("a restart is signed in with its cached pages, without asking the server", async () => {
  await signInAndRead();
  const disk = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
  await endSession();
  await Promise.all([AsyncStorage.multiSet(disk), writeToken("secret-token")]);

  await restoreSession();
  expect(useSession.getState()).toEqual({ token: "secret-token", user: ME });
  expect(queryClient.getQueryData(["feed"])).toBe("a cached page");
  expect(calls).toEqual([]);
});

test("a token left in the keychain by an earlier install is not a session", async () => {
  await writeToken("left-behind");
  await restoreSession();
  expect(useSession.getState().token).toBeUndefined();
});

test("sign-out revokes the token and erases pages and pictures, but not drafts", async () => {
  serve({ "POST /auth/signout": { ok: true } });
  await signInAndRead();
  await drafts.write(ME.id, "half a dilemma");
  queryClient.setQueryData(["late"], "a cached page that is about to be saved");

  await signOut();
  await jest.advanceTimersByTimeAsync(SAVE_DELAY_MS);
  expect(callsTo("POST /auth/signout")[0].headers.get("Authorization")).toBe("Bearer secret-token");
  expect(await readToken()).toBeNull();
  expect(await everythingStored()).not.toContain("cached page");
  expect(Image.clearDiskCache).toHaveBeenCalled();
  expect(await drafts.read(ME.id)).toBe("half a dilemma");
});

test("sign-out works with no server", async () => {
  serve({ "POST /auth/signout": () => Promise.reject(new TypeError("Network request failed")) });
  await signInAndRead();
  await signOut();
  expect(await readToken()).toBeNull();
});

test("a new cache stamp, as after a block, empties the saved cache too", async () => {
  await signInAndRead();
  setMe({ ...ME, bio: "Any other change" });
  await jest.advanceTimersByTimeAsync(SAVE_DELAY_MS);
  expect(await everythingStored()).toContain("cached page");

  setMe({ ...ME, cacheStamp: "after-a-block" });
  await jest.advanceTimersByTimeAsync(SAVE_DELAY_MS);
  expect(await everythingStored()).not.toContain("cached page");
});
