import { type DilemmaInput, dilemmaInput } from "@dfc/rules/inputs/dilemma";
import { zodResolver } from "@hookform/resolvers/zod";
import { useEffect } from "react";
import { type UseFormReturn, useForm, useWatch } from "react-hook-form";
import * as z from "zod";
import { fieldsAt } from "./steps";
import { type ComposeValues, inputOf } from "./values";

export type ComposeForm = UseFormReturn<ComposeValues, unknown, DilemmaInput>;

const resolver = zodResolver(z.transform(inputOf).pipe(dilemmaInput as z.ZodType<DilemmaInput>));

export const useComposeForm = (defaultValues: ComposeValues): [ComposeForm, ComposeValues] => {
  const form = useForm({ defaultValues, resolver });
  const values = useWatch({ control: form.control }) as ComposeValues;

  // A field is first checked by Next. From then on, its message goes as soon as it is put right.
  useEffect(
    () =>
      form.subscribe({
        formState: { values: true },
        callback: ({ name = "" }) => {
          const [field] = fieldsAt([name]);
          if (field && form.getFieldState(field).invalid) form.trigger(field);
        },
      }),
    [form],
  );

  return [form, values];
};
