import { deliverRequestMutation } from "@dfc/client/queries";
import { useMutation } from "@tanstack/react-query";
import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import { invalidate } from "@/lib/api/cache";
import { describeFailure } from "@/lib/api/failure";
import { useMe } from "@/lib/auth/session";
import { showToast } from "@/lib/toast";
import { releaseUploads } from "@/lib/uploads/uploads";
import { haptic } from "@/shared/hooks/haptics";
import { paths } from "@/shared/navigation/paths";
import { SHOW_NEW_STANDING } from "@/shared/requests/request-changes";
import { type DeliveryDraft, toInput } from "../form/delivery-draft";
import { draftSlot } from "./kept-draft";

type Sending = {
  send: () => void;
  isSending: boolean;
  isSent: boolean;
  /** Why the last try failed. */
  failure: string | undefined;
};

/** The unfinished work is erased only once the server has taken it. */
export const useSending = (id: string, draft: DeliveryDraft): Sending => {
  const { t } = useTranslation();
  const userId = useMe().id;
  const { mutate, isPending, isSuccess, error } = useMutation({
    ...deliverRequestMutation(),
    meta: { isQuiet: true },
    onSuccess: (request) => {
      SHOW_NEW_STANDING.onSuccess(request);
      invalidate("listComments", "getDilemma");
      draftSlot(id).remove(userId);
      releaseUploads(draft.images.flatMap(({ upload }) => upload ?? []));
      showToast(t("annotate.delivered"), "success");
    },
    onError: () => {
      haptic("error");
      SHOW_NEW_STANDING.onError();
    },
  });
  return {
    send: () =>
      mutate(
        { path: { id }, body: toInput(draft) },
        { onSuccess: () => router.dismissTo(paths.request(id)) },
      ),
    isSending: isPending,
    isSent: isSuccess,
    failure: error ? describeFailure(error) : undefined,
  };
};
