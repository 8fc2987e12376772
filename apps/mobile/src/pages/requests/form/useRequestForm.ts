import { orderInput } from "@dfc/rules/inputs/request";
import { zodResolver } from "@hookform/resolvers/zod";
import { type UseFormReturn, useForm } from "react-hook-form";
import type * as z from "zod";
import { useKeptForm } from "@/shared/hooks/useKeptForm";
import { draftNameOf, requestDraft } from "./request-draft";

const fields = orderInput.pick({ dilemmaId: true, note: true, keepPrivate: true }).required();
type Values = z.input<typeof fields>;

const isBlank = ({ note, keepPrivate }: Values): boolean => note === "" && !keepPrivate;

/** What is typed is kept on the device until it becomes a request. */
export const useRequestForm = (
  dilemmaId = "",
): UseFormReturn<Values, unknown, z.output<typeof fields>> => {
  const form = useForm({
    resolver: zodResolver(fields),
    defaultValues: { dilemmaId, note: "", keepPrivate: false },
  });
  useKeptForm(form, { name: draftNameOf(dilemmaId), schema: requestDraft, isBlank });
  return form;
};
