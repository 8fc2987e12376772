import { type FieldError, type FieldPath, get, useFormState } from "react-hook-form";
import type { ComposeForm } from "./useComposeForm";
import type { ComposeValues } from "./values";

/** Reads the message at a path, for fields that are set whole, such as a list. */
export const useFaultAt = (
  form: ComposeForm,
): ((path: FieldPath<ComposeValues>) => string | undefined) => {
  "use no memo"; // The form changes its `errors` in place.
  const { errors } = useFormState({ control: form.control });
  return (path) => (get(errors, path) as FieldError | undefined)?.message;
};
