import { useEffect, useState } from "react";
import { useMe } from "@/lib/auth/session";
import { type AccountSlot, accountSlot } from "@/lib/storage/account-storage";
import { BLANK_DRAFT, type DeliveryDraft, draftSchema, isBlank } from "../form/delivery-draft";

export const draftSlot = (requestId: string): AccountSlot<DeliveryDraft> =>
  accountSlot(`delivery:${requestId}`, draftSchema);

/** The work left unfinished on this device, or a blank. Undefined until it has been read. */
export const useKeptDraft = (requestId: string): DeliveryDraft | undefined => {
  const userId = useMe().id;
  const [kept, setKept] = useState<DeliveryDraft>();
  useEffect(() => {
    const open = (draft = BLANK_DRAFT): void => setKept(draft);
    draftSlot(requestId)
      .read(userId)
      .then(open, () => open());
  }, [requestId, userId]);
  return kept;
};

/** Saves every change, and says whether the last save failed. */
export const useDraftSaving = (
  requestId: string,
  kept: DeliveryDraft,
  draft: DeliveryDraft,
): boolean => {
  const userId = useMe().id;
  const [hasFailed, setHasFailed] = useState(false);
  useEffect(() => {
    if (draft === kept) return;
    const slot = draftSlot(requestId);
    (isBlank(draft) ? slot.remove(userId) : slot.write(userId, draft)).then(
      () => setHasFailed(false),
      () => setHasFailed(true),
    );
  }, [requestId, userId, kept, draft]);
  return hasFailed;
};
