import { addCommentMutation } from "@dfc/client/queries";
import type { Comment } from "@dfc/client/types";
import { commentInput, photoPin } from "@dfc/rules/inputs/comment";
import { zodResolver } from "@hookform/resolvers/zod";
import { useMutation } from "@tanstack/react-query";
import { type UseFormReturn, useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import * as z from "zod";
import { invalidate } from "@/lib/api/cache";
import { describeFailure, isFailure } from "@/lib/api/failure";
import { newId } from "@/lib/new-id";
import { haptic } from "@/shared/hooks/haptics";
import { useKeptForm } from "@/shared/hooks/useKeptForm";
import { dilemmaKey } from "../data/dilemma-cache";

const draftSchema = z.object({
  id: z.string(),
  body: z.string(),
  pin: photoPin.nullable(),
  replyTo: z.object({ id: z.string(), handle: z.string() }).nullable(),
});
export type CommentDraft = z.output<typeof draftSchema>;

const resolver = zodResolver(draftSchema.extend({ body: commentInput.shape.body }));
const blankDraft = (): CommentDraft => ({ id: newId(), body: "", pin: null, replyTo: null });
const isBlank = ({ body, pin }: CommentDraft): boolean => body === "" && pin === null;

type CommentForm = { form: UseFormReturn<CommentDraft>; isSending: boolean; send: () => void };

export const useCommentForm = (
  dilemmaId: string,
  onSent: (comment: Comment) => void,
): CommentForm => {
  const { t } = useTranslation();
  const form = useForm<CommentDraft>({ resolver, defaultValues: blankDraft() });
  useKeptForm(form, { name: `comment:${dilemmaId}`, schema: draftSchema, isBlank });

  const sending = useMutation({
    ...addCommentMutation(),
    meta: { isQuiet: true },
    onSuccess: (comment) => {
      haptic("success");
      form.reset(blankDraft());
      invalidate(dilemmaKey(dilemmaId));
      onSent(comment);
    },
    onError: (error) => {
      // The first try got through unheard, and the text has been changed since.
      const isPosted = isFailure(error, "id_taken");
      if (isPosted) form.setValue("id", newId());
      if (isFailure(error, "pin_not_on_photo")) form.setValue("pin", null);
      const message = isPosted ? t("comments.composer.alreadyPosted") : describeFailure(error);
      haptic("error");
      form.setError("body", { message });
    },
  });

  const send = form.handleSubmit(({ replyTo, ...comment }) =>
    sending.mutate({ path: { id: dilemmaId }, body: { ...comment, parentId: replyTo?.id } }),
  );
  return { form, isSending: sending.isPending, send: () => send() };
};
