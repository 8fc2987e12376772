import AsyncStorage from "@react-native-async-storage/async-storage";

import { eraseFolder } from "@/lib/uploads/kept-files";

export const accountKey = (userId: string, name: string): string => `account:${userId}:${name}`;

export type AccountSlot<Value> = {
  /** Undefined if nothing is stored, or if what is stored no longer fits the schema. */
  read: (userId: string) => Promise<Value | undefined>;
  write: (userId: string, value: Value) => Promise<void>;
  remove: (userId: string) => Promise<void>;
};

type Schema<Value> = { safeParse: (stored: unknown) => { data?: Value } };

export const readJson = async (key: string): Promise<unknown> => {
  const stored = await AsyncStorage.getItem(key);
  try {
    return stored === null ? undefined : JSON.parse(stored);
  } catch {
    return undefined;
  }
};

/** One value on the device for each account. It outlives sign-out, but not the account. */
export const accountSlot = <Value>(name: string, schema: Schema<Value>): AccountSlot<Value> => ({
  read: async (userId) => schema.safeParse(await readJson(accountKey(userId, name))).data,
  write: (userId, value) => AsyncStorage.setItem(accountKey(userId, name), JSON.stringify(value)),
  remove: (userId) => AsyncStorage.removeItem(accountKey(userId, name)),
});

/** What follows `prefix` in the name of each of the account's slots that starts with it. */
export const slotNames = async (userId: string, prefix: string): Promise<string[]> => {
  const start = accountKey(userId, prefix);
  const keys = await AsyncStorage.getAllKeys();
  return keys.filter((key) => key.startsWith(start)).map((key) => key.slice(start.length));
};

export const wipeAccountStorage = async (userId: string): Promise<void> => {
  const keys = await AsyncStorage.getAllKeys();
  await AsyncStorage.multiRemove(keys.filter((key) => key.startsWith(accountKey(userId, ""))));
  await eraseFolder(userId);
};
