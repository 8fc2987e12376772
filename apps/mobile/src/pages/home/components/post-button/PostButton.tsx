import { router } from "expo-router";
import PlusIcon from "lucide-react-native/icons/plus";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { paths } from "@/shared/navigation/paths";
import { Button } from "@/shared/ui/button/Button";
import { CONTROL_HEIGHT, SPACE } from "@/theme/scales";

/** The room that a list leaves at its end for the button. */
export const POST_BUTTON_SPACE = CONTROL_HEIGHT + 2 * SPACE.lg;

export const PostButton = (): ReactElement => {
  const { t } = useTranslation();
  return (
    <Button
      icon={PlusIcon}
      doesLeave
      label={t("home.post")}
      style={styles.floating}
      onPress={() => router.push(paths.compose)}
    />
  );
};

const styles = StyleSheet.create({
  // Clear of the buttons that rows keep at their right.
  floating: { position: "absolute", alignSelf: "center", bottom: SPACE.lg },
});
