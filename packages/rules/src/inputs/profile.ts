import * as z from "zod";
import { asFault } from "../field-faults";
import { COUNT_LIMITS, TEXT_LIMITS } from "../limits";
import { cleanHandle } from "../text";
import { setOf, storeId, styleId, text, uuid } from "./fields";

export const profileInput = z.object({
  handle: text(TEXT_LIMITS.handle, cleanHandle).refine(
    (handle) => /^[a-z0-9_]*$/.test(handle),
    asFault("handleCharacters"),
  ),
  bio: text(TEXT_LIMITS.bio),
  styles: setOf(styleId, COUNT_LIMITS.interestStyles),
  stores: setOf(storeId, COUNT_LIMITS.interestStores),
  avatarMediaId: uuid.nullable(),
});

export const profileChanges = profileInput.partial();
export type ProfileChanges = z.output<typeof profileChanges>;
