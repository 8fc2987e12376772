import * as z from "zod";
import { COUNT_LIMITS, TEXT_LIMITS } from "../limits";
import { colour, fraction, listOf, storeId, text } from "./fields";

const point = z.object({ x: fraction, y: fraction });
export type Point = z.output<typeof point>;

/** Pins are numbered by their order among a photo's annotations. */
export const annotation = z
  .discriminatedUnion("type", [
    point.extend({
      type: z.literal("pin"),
      note: text(TEXT_LIMITS.pinNote),
      color: colour.optional(),
      swatch: colour.nullish(),
      store: storeId.nullish(),
    }),
    z.object({ type: z.literal("arrow"), from: point, to: point, color: colour.optional() }),
    z.object({
      type: z.literal("stroke"),
      points: listOf(point, COUNT_LIMITS.strokePoints),
      color: colour.optional(),
    }),
  ])
  .meta({ id: "Annotation" });
export type Annotation = z.output<typeof annotation>;
