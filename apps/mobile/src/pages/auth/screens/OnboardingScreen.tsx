import { updateMeMutation } from "@dfc/client/queries";
import { profileInput } from "@dfc/rules/inputs/profile";
import { TEXT_LIMITS } from "@dfc/rules/limits";
import { zodResolver } from "@hookform/resolvers/zod";
import { useMutation } from "@tanstack/react-query";
import AtSign from "lucide-react-native/icons/at-sign";
import type { ReactElement } from "react";
import { FormProvider, useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { showFormFailure } from "@/lib/api/form-failure";
import { setMe, signOut } from "@/lib/auth/session";
import { InterestFields } from "@/shared/interests/interest-fields/InterestFields";
import { Button } from "@/shared/ui/button/Button";
import { Column } from "@/shared/ui/column/Column";
import { FormTextField } from "@/shared/ui/form-text-field/FormTextField";
import { Row } from "@/shared/ui/row/Row";
import { Screen } from "@/shared/ui/screen/Screen";
import { Text } from "@/shared/ui/text/Text";
import { Wordmark } from "@/shared/ui/wordmark/Wordmark";

const onboardingInput = profileInput.pick({ handle: true, styles: true, stores: true });

export const OnboardingScreen = (): ReactElement => {
  const { t } = useTranslation();
  const form = useForm({
    resolver: zodResolver(onboardingInput),
    defaultValues: { handle: "", styles: [], stores: [] },
  });
  const save = useMutation({
    ...updateMeMutation(),
    meta: { isQuiet: true },
    onSuccess: setMe,
    onError: (error) => showFormFailure(error, form, { handle_taken: "handle" }),
  });
  const submit = form.handleSubmit((body) => save.mutate({ body }));

  return (
    <Screen
      isScroll
      footer={
        <Button label={t("auth.continue")} isBusy={save.isPending} onPress={() => submit()} />
      }
    >
      <Column gap="md">
        <Row justify="space-between">
          <Wordmark />
          <Button variant="bare" isCompact label={t("common.cancel")} onPress={signOut} />
        </Row>
        <Text variant="title" role="heading">
          {t("auth.onboarding.title")}
        </Text>
        <Text tone="soft">{t("auth.onboarding.intro")}</Text>
      </Column>
      <FormTextField
        control={form.control}
        name="handle"
        label={t("auth.onboarding.handle")}
        hint={t("auth.onboarding.handleHint", TEXT_LIMITS.handle)}
        icon={AtSign}
        autoCapitalize="none"
        autoCorrect={false}
        autoComplete="off"
        returnKeyType="done"
      />
      <FormProvider {...form}>
        <InterestFields />
      </FormProvider>
    </Screen>
  );
};
