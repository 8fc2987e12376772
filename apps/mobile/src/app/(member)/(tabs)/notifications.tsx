import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Screen } from "@/shared/ui/screen/Screen";

const Tab = (): ReactElement => {
  const { t } = useTranslation();
  return (
    <Screen isTab title={t("common.tabs.notifications")}>
      {null}
    </Screen>
  );
};

export default Tab;
