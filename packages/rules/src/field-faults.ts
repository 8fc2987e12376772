import type * as z from "zod";

/** What can be wrong with one field, in English. `{{count}}` is the limit that it passed. */
export const FIELD_FAULTS = {
  required: "This is required.",
  tooShort: "Use at least {{count}} characters.",
  tooLong: "Use at most {{count}} characters.",
  tooFew: "Choose at least {{count}}.",
  tooMany: "Choose at most {{count}}.",
  tooLow: "Must be at least {{count}}.",
  tooHigh: "Must be at most {{count}}.",
  notAChoice: "Choose one from the list.",
  wrongType: "This is not the right kind of value.",
  repeated: "Each can be chosen only once.",
  unstorable: "This holds a character that can’t be stored, such as NUL.",
  handleCharacters: "Use only the letters a–z, digits and _.",
  roomSpace: "This room doesn’t belong to the chosen space.",
  textOrMedia: "Write a few words, or add a photo or video.",
} as const;

export type FieldFaultKind = keyof typeof FIELD_FAULTS;
type FieldFault = { kind: FieldFaultKind; count?: number };

/** Options for `refine` that name the fault. */
export const asFault = (kind: FieldFaultKind): { params: { kind: FieldFaultKind } } => ({
  params: { kind },
});

const BELOW: Record<string, FieldFaultKind> = { string: "tooShort", array: "tooFew" };
const ABOVE: Record<string, FieldFaultKind> = { string: "tooLong", array: "tooMany" };

/** Server and app both word a failed check from this, each through `z.config`. */
export const faultOf = (issue: z.core.$ZodRawIssue): FieldFault => {
  if (issue.input === undefined || issue.input === null || issue.input === "") {
    return { kind: "required" };
  }
  switch (issue.code) {
    case "too_small":
      return { kind: BELOW[issue.origin] ?? "tooLow", count: Number(issue.minimum) };
    case "too_big":
      return { kind: ABOVE[issue.origin] ?? "tooHigh", count: Number(issue.maximum) };
    case "invalid_value":
      return { kind: "notAChoice" };
    case "custom":
      return { kind: issue.params?.kind ?? "wrongType" };
    default:
      return { kind: "wrongType" };
  }
};
