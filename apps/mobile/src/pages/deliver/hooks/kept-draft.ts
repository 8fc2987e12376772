import { getRequest } from "@dfc/client/sdk";
import { isRequestOpen } from "@dfc/rules/request-life";
import { DAY_MS } from "@dfc/rules/time";
import { useEffect, useState } from "react";
import * as z from "zod";
import { serverNow } from "@/lib/api/server-clock";
import { useMe } from "@/lib/auth/session";
import { type AccountSlot, accountSlot, slotNames } from "@/lib/storage/account-storage";
import { eraseFolder } from "@/lib/uploads/kept-files";
import {
  BLANK_DRAFT,
  type DeliveryDraft,
  draftSchema,
  isBlank,
  toStored,
} from "../form/delivery-draft";

const PREFIX = "delivery:";
/** A designer who missed the deadline may be asked again, and want their words back. */
const KEPT_AFTER_DUE_MS = 7 * DAY_MS;

export const draftSlot = (requestId: string): AccountSlot<DeliveryDraft> => {
  const stored = accountSlot(PREFIX + requestId, z.unknown());
  return {
    ...stored,
    read: async (userId) => draftSchema.safeParse(await stored.read(userId)).data,
    write: (userId, draft) => stored.write(userId, toStored(draft)),
  };
};

/** Where a draft's own photos are kept, within the account's folder. */
export const draftFolder = (requestId: string): string => `delivery-${requestId}`;

const isOutdated = (id: string): Promise<boolean> =>
  getRequest({ path: { id } }).then(
    ({ data: { status, dueAt } }) =>
      !isRequestOpen(status) && serverNow() > Date.parse(dueAt) + KEPT_AFTER_DUE_MS,
    () => false,
  );

const sweepDrafts = async (userId: string): Promise<void> => {
  for (const id of await slotNames(userId, PREFIX)) {
    if (!(await isOutdated(id))) continue;
    // Files first: if that fails, the draft is still there to be found next time.
    await eraseFolder(`${userId}/${draftFolder(id)}`);
    await draftSlot(id).remove(userId);
  }
};

/** Erases the drafts, and their photos, of requests that the server says ended a while ago. */
export const useDraftSweep = (): void => {
  const userId = useMe().id;
  useEffect(() => {
    sweepDrafts(userId).catch(() => undefined);
  }, [userId]);
};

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
