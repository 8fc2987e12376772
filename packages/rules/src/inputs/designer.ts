import * as z from "zod";
import { COUNT_LIMITS, TEXT_LIMITS } from "../limits";
import { text, tierId, wholeNumber } from "./fields";

export const designerSettingsInput = z.object({
  isDesigner: z.boolean(),
  priceTierId: tierId,
  turnaroundDays: wholeNumber(COUNT_LIMITS.turnaroundDays),
  accepting: z.boolean(),
  /** Where the operator sends this person's money. Only they and staff see it. */
  payoutContact: text(TEXT_LIMITS.payoutContact),
});

/** A field left out stays as it is. */
export const designerSettingsChanges = designerSettingsInput.partial();
export type DesignerSettingsChanges = z.output<typeof designerSettingsChanges>;
