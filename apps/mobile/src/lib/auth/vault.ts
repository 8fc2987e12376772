import {
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  deleteItemAsync,
  getItemAsync,
  setItemAsync,
} from "expo-secure-store";

const KEY = "session-token";
const OPTIONS = { keychainAccessible: AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const readToken = (): Promise<string | null> => getItemAsync(KEY, OPTIONS);
export const writeToken = (token: string): Promise<void> => setItemAsync(KEY, token, OPTIONS);
export const eraseToken = (): Promise<void> => deleteItemAsync(KEY, OPTIONS);
