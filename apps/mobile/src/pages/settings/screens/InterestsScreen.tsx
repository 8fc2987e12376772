import { updateMeMutation } from "@dfc/client/queries";
import { useMutation } from "@tanstack/react-query";
import type { ReactElement } from "react";
import { FormProvider, useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { showFormFailure } from "@/lib/api/form-failure";
import { queryClient } from "@/lib/api/query-client";
import { setMe, useMe } from "@/lib/auth/session";
import { useOnlineAction } from "@/shared/hooks/useOnlineAction";
import { InterestFields, type Interests } from "@/shared/interests/interest-fields/InterestFields";
import { goBack } from "@/shared/navigation/go-back";
import { Button } from "@/shared/ui/button/Button";
import { Screen } from "@/shared/ui/screen/Screen";
import { Text } from "@/shared/ui/text/Text";

export const InterestsScreen = (): ReactElement => {
  const { t } = useTranslation();
  const { styles, stores } = useMe();
  const { whenOnline } = useOnlineAction();
  const form = useForm<Interests>({
    values: { styles, stores },
    resetOptions: { keepDirtyValues: true },
  });
  const save = useMutation({
    ...updateMeMutation(),
    meta: { isQuiet: true },
    onSuccess: (me) => {
      setMe(me);
      // Feeds, the directory and the profile all follow from interests.
      queryClient.invalidateQueries();
      goBack();
    },
    onError: (error) => showFormFailure(error, form),
  });
  const submit = whenOnline(() => save.mutate({ body: form.getValues() }));

  return (
    <Screen
      title={t("settings.interests")}
      isScroll
      footer={<Button label={t("common.save")} isBusy={save.isPending} onPress={submit} />}
    >
      <Text tone="soft">{t("settings.interestsIntro")}</Text>
      <FormProvider {...form}>
        <InterestFields />
      </FormProvider>
    </Screen>
  );
};
