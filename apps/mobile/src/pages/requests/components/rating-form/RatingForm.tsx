import { rateRequestMutation } from "@dfc/client/queries";
import { ratingInput } from "@dfc/rules/inputs/delivery";
import { TEXT_LIMITS } from "@dfc/rules/limits";
import { zodResolver } from "@hookform/resolvers/zod";
import { useMutation } from "@tanstack/react-query";
import type { ReactElement } from "react";
import { useForm, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import * as z from "zod";
import { useKeptForm } from "@/shared/hooks/useKeptForm";
import { useOnlineAction } from "@/shared/hooks/useOnlineAction";
import { Stars } from "@/shared/reputation/stars/Stars";
import { SHOW_NEW_STANDING } from "@/shared/requests/request-changes";
import { Button } from "@/shared/ui/button/Button";
import { FormTextField } from "@/shared/ui/form-text-field/FormTextField";
import { Panel } from "@/shared/ui/panel/Panel";
import { Text } from "@/shared/ui/text/Text";

const UNRATED = { rating: 0, review: "" };
const schema = z.object({ rating: z.number(), review: z.string() });
const resolver = zodResolver(ratingInput.required());
const isBlank = ({ rating }: z.output<typeof schema>): boolean => rating === UNRATED.rating;

export const RatingForm = ({ requestId: id }: { requestId: string }): ReactElement => {
  const { t } = useTranslation();
  const { whenOnline } = useOnlineAction();
  const form = useForm({ resolver, mode: "onChange", defaultValues: UNRATED });
  useKeptForm(form, { name: `rating:${id}`, schema, isBlank });
  const rating = useWatch({ control: form.control, name: "rating" });
  const sending = useMutation({ ...rateRequestMutation(), ...SHOW_NEW_STANDING });
  const send = form.handleSubmit((body) =>
    sending.mutate({ path: { id }, body }, { onSuccess: () => form.reset(UNRATED) }),
  );
  return (
    <Panel>
      <Text variant="heading" role="heading" aria-level={2}>
        {t("requests.rating.title")}
      </Text>
      <Stars value={rating} onChange={(stars) => form.setValue("rating", stars)} />
      {rating > 0 && (
        <>
          <FormTextField
            control={form.control}
            name="review"
            label={t("requests.rating.review")}
            hint={t("requests.rating.reviewHint")}
            limit={TEXT_LIMITS.review}
            multiline
          />
          <Button
            label={t("requests.rating.send")}
            isBusy={sending.isPending}
            onPress={whenOnline(() => send())}
          />
        </>
      )}
    </Panel>
  );
};
