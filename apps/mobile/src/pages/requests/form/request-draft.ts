import * as z from "zod";
import { accountSlot } from "@/lib/storage/account-storage";

const draft = z.object({ dilemmaId: z.string(), note: z.string(), keepPrivate: z.boolean() });
export type RequestDraft = z.output<typeof draft>;

/** Not tied to a designer, so the note follows the person who goes back to pick another. */
export const requestDraftSlot = accountSlot("request-draft", draft);
