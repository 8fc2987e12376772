import type { Annotation } from "../inputs/annotation";

export type Pin = Extract<Annotation, { type: "pin" }>;

/** `index` is the pin's place among all of the photo's annotations. */
export type NumberedPin = Pin & { number: number; index: number };

export const numberPins = (annotations: readonly Annotation[]): NumberedPin[] =>
  annotations
    .flatMap((annotation, index) => (annotation.type === "pin" ? [{ ...annotation, index }] : []))
    .map((pin, order) => ({ ...pin, number: order + 1 }));
