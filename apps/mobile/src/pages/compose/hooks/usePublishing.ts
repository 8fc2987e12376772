import { getDilemmaQueryKey } from "@dfc/client/queries";
import type { Dilemma } from "@dfc/client/types";
import { dilemmaInput } from "@dfc/rules/inputs/dilemma";
import { useMutation } from "@tanstack/react-query";
import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import { invalidate } from "@/lib/api/cache";
import { CallFailure, isFailure } from "@/lib/api/failure";
import { showFormFailure } from "@/lib/api/form-failure";
import { queryClient } from "@/lib/api/query-client";
import { showToast } from "@/lib/toast";
import { startUpload } from "@/lib/uploads/uploads";
import { haptic } from "@/shared/hooks/haptics";
import { paths } from "@/shared/navigation/paths";
import { publish, saveChanges } from "../data/publish";
import { fieldsAt, type Step, stepOf } from "../form/steps";
import type { ComposeForm } from "../form/useComposeForm";
import { attachmentsOf, type ComposeValues, inputOf } from "../form/values";

type PublishingOptions = {
  id: string;
  isEdit: boolean;
  form: ComposeForm;
  onSent: () => Promise<void>;
  onFaultyStep: (step: Step) => void;
};

type Publishing = { isBusy: boolean; send: (values: ComposeValues) => void };

/** Sends values that are known to be valid, and leaves for the dilemma. */
export const usePublishing = ({
  id,
  isEdit,
  form,
  onSent,
  onFaultyStep,
}: PublishingOptions): Publishing => {
  const { t } = useTranslation();
  const queryKey = getDilemmaQueryKey({ path: { id } });

  const showFailure = (error: unknown, values: ComposeValues): void => {
    haptic("error");
    if (isFailure(error, "media_not_found") || isFailure(error, "media_not_ready")) {
      // The server dropped an upload while the draft lay open. Each checks, and is sent if need be.
      for (const item of attachmentsOf(values)) startUpload(item);
      showToast(t("compose.sendingAgain"));
      return;
    }
    if (isFailure(error, "poll_locked")) invalidate(queryKey);
    showFormFailure(error, form);
    const [field] = fieldsAt(error instanceof CallFailure ? Object.keys(error.fields) : []);
    if (field) onFaultyStep(stepOf(field));
  };

  const leave = (): void => {
    haptic("success");
    showToast(t(isEdit ? "compose.changesSaved" : "compose.published"), "success");
    if (isEdit && router.canGoBack()) router.back();
    else router.replace(paths.dilemma(id));
  };

  const { mutate, isPending, isSuccess } = useMutation({
    mutationFn: (values: ComposeValues) =>
      (isEdit ? saveChanges : publish)(id, dilemmaInput.parse(inputOf(values))),
    meta: { isQuiet: true },
    onSuccess: (dilemma) => {
      queryClient.setQueryData<Dilemma>(queryKey, dilemma);
      invalidate("listForYou", "listFollowingFeed", "listUserDilemmas", "searchDilemmas");
      // The dilemma is out, so a file that can't be erased is no failure to report.
      return onSent().catch(() => undefined);
    },
    onError: showFailure,
  });

  return {
    isBusy: isPending || isSuccess,
    // Given to `mutate`, so that it doesn't pull back someone who has left in the meantime.
    send: (values) => mutate(values, { onSuccess: leave }),
  };
};
