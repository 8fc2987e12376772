import { rateRequestMutation } from "@dfc/client/queries";
import { ratingInput } from "@dfc/rules/inputs/delivery";
import { TEXT_LIMITS } from "@dfc/rules/limits";
import { useMutation } from "@tanstack/react-query";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { useOnlineAction } from "@/shared/hooks/useOnlineAction";
import { Stars } from "@/shared/reputation/stars/Stars";
import { SHOW_NEW_STANDING } from "@/shared/requests/request-changes";
import { Button } from "@/shared/ui/button/Button";
import { Panel } from "@/shared/ui/panel/Panel";
import { Text } from "@/shared/ui/text/Text";
import { TextField } from "@/shared/ui/text-field/TextField";
import { useUnsentText } from "../../hooks/useUnsentText";

export const RatingForm = ({ requestId: id }: { requestId: string }): ReactElement => {
  const { t } = useTranslation();
  const { whenOnline } = useOnlineAction();
  const [rating, setRating] = useState(0);
  const [review, setReview] = useUnsentText(id, "review");
  const sending = useMutation({ ...rateRequestMutation(), ...SHOW_NEW_STANDING });
  const { data: body, error } = ratingInput.safeParse({ rating, review });
  return (
    <Panel>
      <Text variant="heading" role="heading" aria-level={2}>
        {t("requests.rating.title")}
      </Text>
      <Stars value={rating} onChange={setRating} />
      {rating > 0 && (
        <>
          <TextField
            label={t("requests.rating.review")}
            hint={t("requests.rating.reviewHint")}
            value={review}
            onChangeText={setReview}
            limit={TEXT_LIMITS.review}
            error={error?.issues[0]?.message}
            multiline
          />
          <Button
            label={t("requests.rating.send")}
            isBusy={sending.isPending}
            isDisabled={!body}
            onPress={whenOnline(() => body && sending.mutate({ path: { id }, body }))}
          />
        </>
      )}
    </Panel>
  );
};
