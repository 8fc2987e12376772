import { useFocusEffect } from "expo-router";
import { useCallback, useState } from "react";
import { useMe } from "@/lib/auth/session";
import { type Draft, listDrafts } from "../data/drafts";

/** The account's drafts, read each time that the screen shows. Undefined until then. */
export const useDrafts = (): { drafts: Draft[] | undefined; reload: () => void } => {
  const { id: userId } = useMe();
  const [drafts, setDrafts] = useState<Draft[]>();
  const reload = useCallback(() => void listDrafts(userId).then(setDrafts), [userId]);
  useFocusEffect(reload);
  return { drafts, reload };
};
