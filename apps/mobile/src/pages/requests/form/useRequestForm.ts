import { orderInput } from "@dfc/rules/inputs/request";
import { zodResolver } from "@hookform/resolvers/zod";
import { useEffect } from "react";
import { type UseFormReturn, useForm } from "react-hook-form";
import type * as z from "zod";
import { useMe } from "@/lib/auth/session";
import { requestDraftSlot } from "./request-draft";

const fields = orderInput.pick({ dilemmaId: true, note: true, keepPrivate: true }).required();

export type RequestForm = UseFormReturn<z.input<typeof fields>, unknown, z.output<typeof fields>>;

/** What is typed is kept on the device until it becomes a request. */
export const useRequestForm = (dilemmaId: string | undefined): RequestForm => {
  const userId = useMe().id;
  const form = useForm({
    resolver: zodResolver(fields),
    defaultValues: { dilemmaId: dilemmaId ?? "", note: "", keepPrivate: false },
  });
  const { subscribe, reset, getValues } = form;

  useEffect(() => {
    requestDraftSlot.read(userId).then((draft) => {
      const isForThis = draft && (!dilemmaId || draft.dilemmaId === dilemmaId);
      if (isForThis && draft.note !== "" && getValues("note") === "") reset(draft);
    });
    return subscribe({
      formState: { values: true },
      callback: ({ values, type }) => {
        if (type === "change") requestDraftSlot.write(userId, { note: "", keepPrivate: false, ...values });
      },
    });
  }, [userId, dilemmaId, subscribe, reset, getValues]);

  return form;
};
