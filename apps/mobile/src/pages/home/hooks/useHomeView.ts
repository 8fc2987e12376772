import { useEffect, useState } from "react";
import { useMe } from "@/lib/auth/session";
import { accountSlot } from "@/lib/storage/account-storage";

export const HOME_VIEWS = ["forYou", "following", "trending", "requests"] as const;
export type HomeView = (typeof HOME_VIEWS)[number];

// Not a zod schema, which would bring that library into the first download.
const lastView = accountSlot("home-view", {
  safeParse: (stored) => ({ data: HOME_VIEWS.find((view) => view === stored) }),
});

/** The view last used, or Following at first. Undefined for the moment that it takes to read. */
export const useHomeView = (): [HomeView | undefined, (view: HomeView) => void] => {
  const { id } = useMe();
  const [view, setView] = useState<HomeView>();
  useEffect(() => {
    lastView.read(id).then((stored) => setView((chosen) => chosen ?? stored ?? "following"));
  }, [id]);
  return [
    view,
    (chosen) => {
      setView(chosen);
      lastView.write(id, chosen);
    },
  ];
};
