import type { Dilemma } from "@dfc/client/types";
import { useEffect, useEffectEvent, useState } from "react";
import { useMe } from "@/lib/auth/session";
import { newId } from "@/lib/new-id";
import { noteUploaded } from "@/lib/uploads/uploads";
import { readDraft } from "../data/drafts";
import type { Step } from "../form/steps";
import { BLANK_VALUES, type ComposeValues, valuesOf } from "../form/values";

export type Opening = {
  id: string;
  step: Step;
  values: ComposeValues;
  /** A form that still equals this has nothing to keep. */
  base: ComposeValues;
  isRestored: boolean;
};

/** Where the wizard starts: a saved draft, a published dilemma or a blank post. Read once. */
export const useOpening = (draftId?: string, dilemma?: Dilemma): Opening | undefined => {
  const me = useMe();
  const [opening, setOpening] = useState<Opening>();

  const open = useEffectEvent(async (): Promise<void> => {
    const savedId = dilemma?.id ?? draftId;
    const saved = savedId ? await readDraft(me.id, savedId) : undefined;
    // Never an id from the address alone: it may be that of a dilemma published since.
    const id = dilemma?.id ?? saved?.id ?? newId();
    const base = dilemma ? valuesOf(dilemma) : BLANK_VALUES;

    if (dilemma) {
      const optionMedia = dilemma.poll?.options.flatMap(({ media }) => media ?? []) ?? [];
      for (const media of [...dilemma.media, ...optionMedia]) noteUploaded(media);
    }
    const step = dilemma ? "review" : (saved?.step ?? "media");
    const values = saved?.values ?? base;
    setOpening({ id, step, values, base, isRestored: saved !== undefined });
  });
  useEffect(() => void open(), []);

  return opening;
};
