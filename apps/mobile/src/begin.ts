import { useSession } from "@/lib/auth/session";
import { prefetchHome } from "@/pages/home/data/feeds";
import { startUp } from "@/pages/shell/start-up";

startUp(() => {
  const { token, user } = useSession.getState();
  if (token && user && !user.isNew) prefetchHome(user.id);
});
