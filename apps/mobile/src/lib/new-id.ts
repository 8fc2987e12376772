import { getRandomValues } from "expo-crypto";

const UUID_SHAPE = "xxxxxxxx-xxxx-4xxx-yxxx-xxxxxxxxxxxx";

/** A random UUID. Not `randomUUID`, which browsers withhold from a plain-HTTP page on a LAN. */
export const newId = (): string => {
  const bytes = getRandomValues(new Uint8Array(UUID_SHAPE.length));
  return UUID_SHAPE.replace(/[xy]/g, (slot: string, index: number) => {
    const digit = (bytes[index] ?? 0) % 16;
    return (slot === "x" ? digit : 8 + (digit % 4)).toString(16);
  });
};
