import { router } from "expo-router";
import EyeOff from "lucide-react-native/icons/eye-off";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { paths } from "@/shared/navigation/paths";
import { Screen } from "@/shared/ui/screen/Screen";
import { StateView } from "@/shared/ui/state-view/StateView";

export const MissingScreen = (): ReactElement => {
  const { t } = useTranslation();
  const action = { label: t("common.goHome"), onPress: () => router.replace(paths.home) };
  return (
    <Screen>
      <StateView icon={EyeOff} message={t("errors.refusals.not_found")} action={action} />
    </Screen>
  );
};
