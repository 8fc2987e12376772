import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator } from "react-native";
import { useColors } from "@/theme/appearance";
import type { Tone } from "@/theme/colors";

export const Spinner = ({ tone = "accent" }: { tone?: Tone }): ReactElement => {
  const { t } = useTranslation();
  return <ActivityIndicator aria-label={t("common.loading")} color={useColors()[tone]} />;
};
