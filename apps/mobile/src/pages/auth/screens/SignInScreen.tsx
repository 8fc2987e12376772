import { signIn } from "@dfc/client/sdk";
import { useMutation } from "@tanstack/react-query";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { beginSession } from "@/lib/auth/session";
import { Button } from "@/shared/ui/button/Button";
import { Screen } from "@/shared/ui/screen/Screen";

export const SignInScreen = (): ReactElement => {
  const { t } = useTranslation();
  const { mutate } = useMutation({
    mutationFn: () => signIn({ body: { credential: "local" } }),
    onSuccess: ({ data }) => beginSession(data.token, data.user),
  });
  return (
    <Screen isScroll>
      <Button label={t("auth.signIn")} onPress={() => mutate()} />
    </Screen>
  );
};
