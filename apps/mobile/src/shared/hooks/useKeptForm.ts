import { useEffect } from "react";
import type { FieldValues, UseFormReturn } from "react-hook-form";
import type * as z from "zod";
import { useMe } from "@/lib/auth/session";
import { accountSlot } from "@/lib/storage/account-storage";

type Keeping<Values> = {
  name: string;
  /** The shape as typed, which need not be valid yet. */
  schema: z.ZodType<Values>;
  isBlank: (values: Values) => boolean;
};

/** Keeps a form on the device, with its id, so that leaving loses nothing and resending is safe. */
export const useKeptForm = <Values extends FieldValues, Output>(
  { getValues, reset, subscribe }: UseFormReturn<Values, unknown, Output>,
  { name, schema, isBlank }: Keeping<Values>,
): void => {
  const userId = useMe().id;
  useEffect(() => {
    const slot = accountSlot(name, schema);
    slot.read(userId).then((kept) => {
      if (kept && isBlank(getValues())) reset(kept);
    });
    return subscribe({
      formState: { values: true },
      callback: ({ values }) =>
        isBlank(values) ? slot.remove(userId) : slot.write(userId, values),
    });
  }, [userId, name, schema, isBlank, getValues, reset, subscribe]);
};
