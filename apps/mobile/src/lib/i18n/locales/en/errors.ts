import { REFUSALS, type RefusalCode } from "@dfc/rules/errors";
import { FIELD_FAULTS, type FieldFaultKind } from "@dfc/rules/field-faults";

const refusals = Object.entries(REFUSALS).map(([code, [, message]]) => [code, message]);

export const errors = {
  timeout: "The server is taking too long to answer. Try again.",
  unreachable: "The server can’t be reached. Check your connection and try again.",
  unexpected: "Something went wrong. Try again.",
  fields: FIELD_FAULTS as Record<FieldFaultKind, string>,
  refusals: Object.fromEntries(refusals) as Record<RefusalCode, string>,
};
