import { declineRequestMutation } from "@dfc/client/queries";
import { declineInput } from "@dfc/rules/inputs/request";
import { TEXT_LIMITS } from "@dfc/rules/limits";
import { zodResolver } from "@hookform/resolvers/zod";
import { useMutation } from "@tanstack/react-query";
import type { ReactElement } from "react";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import * as z from "zod";
import { useKeptForm } from "@/shared/hooks/useKeptForm";
import { useOnlineAction } from "@/shared/hooks/useOnlineAction";
import { SHOW_NEW_STANDING } from "@/shared/requests/request-changes";
import { Button } from "@/shared/ui/button/Button";
import { FormTextField } from "@/shared/ui/form-text-field/FormTextField";
import { Text } from "@/shared/ui/text/Text";

const schema = z.object({ reason: z.string() });
const resolver = zodResolver(declineInput.required());
const isBlank = ({ reason }: z.output<typeof schema>): boolean => reason === "";

export const DeclineForm = ({ requestId: id }: { requestId: string }): ReactElement => {
  const { t } = useTranslation();
  const { whenOnline } = useOnlineAction();
  const form = useForm({ resolver, mode: "onChange", defaultValues: { reason: "" } });
  useKeptForm(form, { name: `decline:${id}`, schema, isBlank });
  const declining = useMutation({ ...declineRequestMutation(), ...SHOW_NEW_STANDING });
  const decline = form.handleSubmit((body) =>
    declining.mutate({ path: { id }, body }, { onSuccess: () => form.reset({ reason: "" }) }),
  );
  return (
    <>
      <Text tone="soft">{t("requests.decline.message")}</Text>
      <FormTextField
        control={form.control}
        name="reason"
        label={t("requests.decline.reason")}
        limit={TEXT_LIMITS.declineReason}
        multiline
      />
      <Button
        variant="danger"
        label={t("requests.decline.confirm")}
        isBusy={declining.isPending}
        onPress={whenOnline(() => decline())}
      />
    </>
  );
};
