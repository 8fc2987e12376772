import { router } from "expo-router";
import PenTool from "lucide-react-native/icons/pen-tool";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { paths } from "@/shared/navigation/paths";
import { OptionRow } from "@/shared/ui/option-row/OptionRow";
import { useOpenRequests } from "../../hooks/useOpenRequests";

export const OpenRequests = ({ dilemmaId }: { dilemmaId: string }): ReactElement[] => {
  const { t } = useTranslation();
  return useOpenRequests(dilemmaId).map(({ id, other, status }) => (
    <OptionRow
      key={id}
      role="link"
      icon={PenTool}
      label={t("dilemma.request.title", {
        name: other ? `@${other.handle}` : t("common.formerMember"),
      })}
      hint={t(status === "paid" ? "dilemma.request.paid" : "dilemma.request.accepted")}
      onPress={() => router.push(paths.request(id))}
    />
  ));
};
