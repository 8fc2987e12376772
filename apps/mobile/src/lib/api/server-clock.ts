import { getConfig } from "@dfc/client/sdk";
import { SECOND_MS } from "@dfc/rules/time";
import { queryOptions } from "@tanstack/react-query";
import { create } from "zustand";

/** A smaller difference is as likely to be the network's delay. */
const TOLERANCE_MS = 2 * SECOND_MS;

/** How far the server's clock is ahead of the device's. Deadlines are the server's. */
export const useClockOffset = create<number>(() => 0);

export const serverNow = (): number => Date.now() + useClockOffset.getState();

export const serverClockQuery = queryOptions({
  queryKey: ["server-clock"],
  queryFn: async (): Promise<number> => {
    const { data } = await getConfig();
    const offset = Date.parse(data.now) - Date.now();
    useClockOffset.setState(Math.abs(offset) < TOLERANCE_MS ? 0 : offset);
    return offset;
  },
});
