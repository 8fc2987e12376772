import type { RefusalCode } from "@dfc/rules/errors";
import { type FieldPath, type FieldValues, get, type UseFormReturn } from "react-hook-form";
import { showToast } from "@/lib/toast";
import { CallFailure, describeFailure } from "./failure";

/**
 * Puts a refusal beside the fields that it names, or in a toast if the form has none of them.
 * `fieldOfCode` places refusals that name no field.
 */
export const showFormFailure = <Values extends FieldValues>(
  error: unknown,
  form: Pick<UseFormReturn<Values>, "setError" | "getValues">,
  fieldOfCode: Partial<Record<RefusalCode, FieldPath<Values>>> = {},
): void => {
  const summary = describeFailure(error);
  const failure = error instanceof CallFailure ? error : undefined;
  const placed = fieldOfCode[failure?.code as RefusalCode];
  const names = (placed ? [placed] : Object.keys(failure?.fields ?? {})).filter(
    (name) => get(form.getValues(), name) !== undefined,
  );
  if (names.length === 0) showToast(summary, "error");

  for (const [index, name] of names.entries()) {
    // Only `invalid_input` says more in `fields` than in its own, translated, message.
    const message = (failure?.code === "invalid_input" && failure.fields[name]) || summary;
    form.setError(name as FieldPath<Values>, { message }, { shouldFocus: index === 0 });
  }
};
