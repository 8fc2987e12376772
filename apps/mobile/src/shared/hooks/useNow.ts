import { MINUTE_MS } from "@dfc/rules/time";
import { useEffect, useState } from "react";
import { useClockOffset } from "@/lib/api/server-clock";

/** The server's time in milliseconds, refreshed at an interval, for countdowns. */
export const useNow = (intervalMs: number = MINUTE_MS): number => {
  const [now, setNow] = useState(Date.now);
  useEffect(() => {
    const timer = setInterval(() => setNow(Date.now()), intervalMs);
    return () => clearInterval(timer);
  }, [intervalMs]);
  return now + useClockOffset();
};
