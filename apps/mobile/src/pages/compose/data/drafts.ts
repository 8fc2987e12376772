import * as z from "zod";
import { type AccountSlot, accountSlot, slotNames } from "@/lib/storage/account-storage";
import { releaseUploads } from "@/lib/uploads/uploads";
import { STEPS } from "../form/steps";
import { attachmentsOf, valuesSchema } from "../form/values";

const draftSchema = z.object({
  /** Also the dilemma's id, so that publishing twice makes one dilemma. */
  id: z.string(),
  /** Holds unsent changes to a published dilemma. */
  isEdit: z.boolean(),
  step: z.enum(STEPS).catch("media"),
  savedAt: z.iso.datetime(),
  values: valuesSchema,
});

export type Draft = z.output<typeof draftSchema>;

// A key for each draft: a damaged one spoils no other, and two browser tabs can't undo each other.
const PREFIX = "draft:";
const slotOf = (id: string): AccountSlot<Draft> => accountSlot(PREFIX + id, draftSchema);

export const readDraft = (userId: string, id: string): Promise<Draft | undefined> =>
  slotOf(id).read(userId);

export const writeDraft = (userId: string, draft: Omit<Draft, "savedAt">): Promise<void> =>
  slotOf(draft.id).write(userId, { ...draft, savedAt: new Date().toISOString() });

export const forgetDraft = (userId: string, id: string): Promise<void> => slotOf(id).remove(userId);

/** Erases its files too. */
export const discardDraft = async (
  userId: string,
  { id, values }: Pick<Draft, "id" | "values">,
): Promise<void> => {
  await forgetDraft(userId, id);
  await releaseUploads(attachmentsOf(values));
};

/** The latest first. */
export const listDrafts = async (userId: string): Promise<Draft[]> => {
  const ids = await slotNames(userId, PREFIX);
  const drafts = await Promise.all(ids.map((id) => readDraft(userId, id)));
  return drafts
    .filter((draft) => draft !== undefined)
    .sort((a, b) => b.savedAt.localeCompare(a.savedAt));
};

/** Where drafts' photos and videos are kept, within the account's folder. */
export const DRAFT_FOLDER = "drafts";
