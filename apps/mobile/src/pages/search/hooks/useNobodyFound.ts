import { router } from "expo-router";
import UsersIcon from "lucide-react-native/icons/users";
import { useTranslation } from "react-i18next";
import { paths } from "@/shared/navigation/paths";
import type { StateViewProps } from "@/shared/ui/state-view/StateView";

export const useNobodyFound = (message: string): StateViewProps => ({
  icon: UsersIcon,
  message,
  action: {
    label: useTranslation().t("search.browseDesigners"),
    onPress: () => router.navigate(paths.designers),
  },
});
