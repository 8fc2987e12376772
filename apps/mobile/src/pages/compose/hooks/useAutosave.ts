import { useNavigation } from "expo-router";
import { useEffect, useEffectEvent, useRef, useState } from "react";
import { useMe } from "@/lib/auth/session";
import { type Draft, discardDraft, forgetDraft, writeDraft } from "../data/drafts";

type Autosave = {
  /** The device refused the last write. */
  hasFailed: boolean;
  /** Resolves to whether the draft is now safe. */
  save: () => Promise<boolean>;
  /** Erases the draft and its files, and saves no more. */
  discard: () => Promise<void>;
};

type DraftAddress = { setParams: (params: { draft: string }) => void };

/** Writes at every change, a few kilobytes, so that no way of leaving has anything to flush. */
export const useAutosave = (draft: Omit<Draft, "savedAt">, isChanged: boolean): Autosave => {
  const { id: userId } = useMe();
  const [hasFailed, setHasFailed] = useState(false);
  const isDiscarded = useRef(false);

  const save = async (): Promise<boolean> => {
    if (isDiscarded.current) return true;
    const writing = isChanged ? writeDraft(userId, draft) : forgetDraft(userId, draft.id);
    const isSaved = await writing.then(
      () => true,
      () => false,
    );
    setHasFailed(!isSaved);
    return isSaved;
  };

  const content = JSON.stringify(draft);
  const saved = useRef(content);
  const saveNow = useEffectEvent(save);
  useEffect(() => {
    if (saved.current !== content) saveNow();
    saved.current = content;
  }, [content]);

  // With the draft in the address, reloading the page comes back to it.
  const navigation = useNavigation<DraftAddress>();
  const { id, isEdit } = draft;
  useEffect(() => {
    if (isChanged && !isEdit) navigation.setParams({ draft: id });
  }, [navigation, id, isEdit, isChanged]);

  const discard = (): Promise<void> => {
    isDiscarded.current = true;
    return discardDraft(userId, draft);
  };
  return { hasFailed, save, discard };
};
