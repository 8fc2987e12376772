import { getMeOptions } from "@dfc/client/queries";
import { useQuery } from "@tanstack/react-query";
import { useEffect } from "react";
import { serverClockQuery } from "@/lib/api/server-clock";
import { setMe, useSession } from "@/lib/auth/session";
import { setCrashUser } from "@/lib/crash/crash-reports";
import { connectLive } from "@/lib/realtime/live";

/** What runs for as long as a member is signed in. */
export const useAccount = (): void => {
  const token = useSession((session) => session.token);
  const userId = useSession((session) => session.user?.id);
  const { data: me, isFetchedAfterMount } = useQuery(getMeOptions());
  useQuery(serverClockQuery);

  useEffect(() => {
    if (me && isFetchedAfterMount) setMe(me);
  }, [me, isFetchedAfterMount]);

  useEffect(() => (token ? connectLive(token) : undefined), [token]);

  useEffect(() => {
    setCrashUser(userId);
    return () => setCrashUser(undefined);
  }, [userId]);
};
