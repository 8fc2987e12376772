import { dilemmaInput } from "@dfc/rules/inputs/dilemma";
import { type ComposeValues, inputOf } from "./values";

export const STEPS = ["media", "details", "poll", "review"] as const;
export type Step = (typeof STEPS)[number];

export type FieldName = keyof ComposeValues;

/** In the order in which they appear. */
const STEP_OF_FIELD: Record<FieldName, Step> = {
  media: "media",
  title: "details",
  description: "details",
  space: "details",
  roomType: "details",
  styles: "details",
  stores: "details",
  brief: "details",
  visibility: "details",
  poll: "poll",
};

const FIELDS = Object.keys(STEP_OF_FIELD) as FieldName[];

export const stepOf = (field: FieldName): Step => STEP_OF_FIELD[field];

export const fieldsOf = (step: Step): FieldName[] =>
  FIELDS.filter((field) => stepOf(field) === step);

/** The fields that hold these dotted paths, such as `poll` for `poll.options.0.label`. */
export const fieldsAt = (dottedPaths: readonly string[]): FieldName[] =>
  FIELDS.filter((field) => dottedPaths.some((path) => path.split(".")[0] === field));

export const faultyFields = (values: ComposeValues): FieldName[] => {
  const issues = dilemmaInput.safeParse(inputOf(values)).error?.issues ?? [];
  return fieldsAt(issues.map(({ path }) => path.join(".")));
};
