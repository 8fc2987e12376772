import { useEffect, useState } from "react";
import { useMe } from "@/lib/auth/session";
import { knownLastView } from "@/pages/home/data/last-view";
import { type HomeView, readLastView, writeLastView } from "../data/last-view";

/** The view last used, or Following at first. Undefined for the moment that it takes to read. */
export const useHomeView = (): [HomeView | undefined, (view: HomeView) => void] => {
  const { id } = useMe();
  const [view, setView] = useState(() => knownLastView(id));
  useEffect(() => {
    readLastView(id).then((stored) => setView((chosen) => chosen ?? stored));
  }, [id]);
  return [
    view,
    (chosen) => {
      setView(chosen);
      writeLastView(id, chosen);
    },
  ];
};
