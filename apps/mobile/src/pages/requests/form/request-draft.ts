import * as z from "zod";
import { accountSlot } from "@/lib/storage/account-storage";

export const requestDraft = z.object({
  dilemmaId: z.string(),
  note: z.string(),
  keepPrivate: z.boolean(),
});

/** By the dilemma that the form opened on, so the note follows a person who picks another designer. */
export const draftNameOf = (dilemmaId = ""): string => `request-draft:${dilemmaId}`;

export const forgetRequestDraft = async (userId: string, dilemmaId: string): Promise<void> => {
  for (const name of [draftNameOf(dilemmaId), draftNameOf()]) {
    const slot = accountSlot(name, requestDraft);
    if ((await slot.read(userId))?.dilemmaId === dilemmaId) await slot.remove(userId);
  }
};
