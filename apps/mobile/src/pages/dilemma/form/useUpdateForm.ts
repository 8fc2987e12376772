import { addUpdateMutation } from "@dfc/client/queries";
import { type ProgressUpdateInput, progressUpdateInput } from "@dfc/rules/inputs/dilemma";
import { COUNT_LIMITS } from "@dfc/rules/limits";
import { zodResolver } from "@hookform/resolvers/zod";
import { useMutation } from "@tanstack/react-query";
import { router } from "expo-router";
import { type UseFormReturn, useForm, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import * as z from "zod";
import { invalidate } from "@/lib/api/cache";
import { describeFailure, isFailure } from "@/lib/api/failure";
import { newId } from "@/lib/new-id";
import { showToast } from "@/lib/toast";
import { attachmentSchema } from "@/lib/uploads/attachment";
import { releaseUploads } from "@/lib/uploads/uploads";
import { haptic } from "@/shared/hooks/haptics";
import { useKeptForm } from "@/shared/hooks/useKeptForm";
import { type MediaList, useMediaList } from "@/shared/media-input/useMediaList";
import { paths } from "@/shared/navigation/paths";
import { dilemmaKey } from "../data/dilemma-cache";

const draftSchema = z.object({
  id: z.string(),
  body: z.string(),
  media: z.array(attachmentSchema),
});
type UpdateDraft = z.output<typeof draftSchema>;

const inputOf = (draft: UpdateDraft): unknown => ({
  ...draft,
  media: draft.media.map(({ id }) => ({ id })),
});
const resolver = zodResolver(
  z.transform(inputOf).pipe(progressUpdateInput as z.ZodType<ProgressUpdateInput>),
);
const blankDraft = (): UpdateDraft => ({ id: newId(), body: "", media: [] });
const isBlank = ({ body, media }: UpdateDraft): boolean => body === "" && media.length === 0;

type UpdateForm = {
  form: UseFormReturn<UpdateDraft, unknown, ProgressUpdateInput>;
  media: MediaList;
  isSending: boolean;
  /** Why the last try failed. */
  failure: string | undefined;
  send: () => void;
};

export const useUpdateForm = (dilemmaId: string): UpdateForm => {
  const { t } = useTranslation();
  const form = useForm({ resolver, defaultValues: blankDraft() });
  useKeptForm(form, { name: `update:${dilemmaId}`, schema: draftSchema, isBlank });
  const media = useMediaList({
    items: useWatch({ control: form.control, name: "media" }),
    update: (change) => {
      form.setValue("media", change(form.getValues("media")));
      // A picture makes the words optional.
      if (form.getFieldState("body").invalid) form.trigger("body");
    },
    folder: `update-${dilemmaId}`,
    limit: COUNT_LIMITS.updateMedia.max,
  });

  const sending = useMutation({
    ...addUpdateMutation(),
    meta: { isQuiet: true },
    onSuccess: async () => {
      await invalidate(dilemmaKey(dilemmaId));
      releaseUploads(form.getValues("media"));
      form.reset(blankDraft());
      haptic("success");
      showToast(t("dilemma.updates.posted"), "success");
    },
    onError: (error) => {
      haptic("error");
      // The first try got through unheard, and the update has been changed since.
      if (isFailure(error, "id_taken")) form.setValue("id", newId());
    },
  });

  const send = form.handleSubmit((body) =>
    sending.mutate(
      { path: { id: dilemmaId }, body },
      { onSuccess: () => router.dismissTo(paths.dilemma(dilemmaId)) },
    ),
  );
  const { error } = sending;
  const failure = isFailure(error, "id_taken")
    ? t("dilemma.updates.alreadyPosted")
    : describeFailure(error);
  return {
    form,
    media,
    isSending: sending.isPending,
    failure: error ? failure : undefined,
    send: () => send(),
  };
};
