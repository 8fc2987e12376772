import { createDilemma, editDilemma, publishDilemma } from "@dfc/client/sdk";
import type { Dilemma } from "@dfc/client/types";
import type { DilemmaChanges, DilemmaInput } from "@dfc/rules/inputs/dilemma";
import { isFailure } from "@/lib/api/failure";

export const saveChanges = async (id: string, changes: DilemmaChanges): Promise<Dilemma> =>
  (await editDilemma({ path: { id }, body: changes })).data;

/** Safe to repeat after any failure, also if the draft has changed since. */
export const publish = async (id: string, input: DilemmaInput): Promise<Dilemma> => {
  try {
    await createDilemma({ body: { ...input, id } });
  } catch (error) {
    // An earlier try was published, and only its reply was lost.
    if (isFailure(error, "id_taken")) return saveChanges(id, input);
    throw error;
  }
  return (await publishDilemma({ path: { id } })).data;
};
