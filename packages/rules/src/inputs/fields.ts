import * as z from "zod";
import { ROOM_IDS, STORE_IDS, STYLE_IDS, TIER_IDS } from "../catalog";
import { asFault } from "../field-faults";
import type { Range } from "../limits";
import { cleanText, countCodePoints, hasUnstorableCharacter } from "../text";

export const text = (
  { min, max }: Range,
  clean: (raw: string) => string = cleanText,
): z.ZodString =>
  z
    .string()
    .overwrite(clean)
    .refine((value) => !hasUnstorableCharacter(value), asFault("unstorable"))
    .check(({ value: input, issues }) => {
      const length = countCodePoints(input);
      if (length < min) issues.push({ code: "too_small", origin: "string", minimum: min, input });
      if (length > max) issues.push({ code: "too_big", origin: "string", maximum: max, input });
    })
    .meta({ minLength: min, maxLength: max });

export const wholeNumber = ({ min, max }: Range): z.ZodInt => z.int().min(min).max(max);

export const listOf = <Item extends z.ZodType>(item: Item, { min, max }: Range): z.ZodArray<Item> =>
  z.array(item).min(min).max(max);

export const hasNoRepeats = (values: readonly unknown[]): boolean =>
  new Set(values).size === values.length;

export const setOf = <Item extends z.ZodType>(item: Item, range: Range): z.ZodArray<Item> =>
  listOf(item, range).refine(hasNoRepeats, asFault("repeated"));

export const uuid = z.guid().toLowerCase();

export const colour = z
  .string()
  .regex(/^#[0-9a-fA-F]{6}$/)
  .toLowerCase();

/** A position across or down a photo, from 0 to 1. */
export const fraction = z.number().min(0).max(1);

export const styleId = z.enum(STYLE_IDS).meta({ id: "StyleId" });
export const storeId = z.enum(STORE_IDS).meta({ id: "StoreId" });
export const roomId = z.enum(ROOM_IDS).meta({ id: "RoomId" });
export const tierId = z.enum(TIER_IDS).meta({ id: "TierId" });
