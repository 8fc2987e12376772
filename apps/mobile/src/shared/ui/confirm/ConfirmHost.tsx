import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView } from "react-native";
import { Button } from "@/shared/ui/button/Button";
import { Column } from "@/shared/ui/column/Column";
import { Overlay } from "@/shared/ui/overlay/Overlay";
import { Panel } from "@/shared/ui/panel/Panel";
import { Text } from "@/shared/ui/text/Text";
import { SPACE } from "@/theme/scales";
import { themed } from "@/theme/themed";
import { useOpenQuestion } from "./confirm";

export const ConfirmHost = (): ReactElement | null => {
  const { t } = useTranslation();
  const styles = useStyles();
  const { question } = useOpenQuestion();
  if (!question) return null;
  const { title, message, confirmLabel, cancelLabel, isDanger, answer } = question;

  return (
    <Overlay transparent aria-label={title} onRequestClose={() => answer(false)}>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        style={styles.scrim}
        contentContainerStyle={styles.centre}
      >
        <Panel padding="xl" gap="lg" style={styles.dialog}>
          <Text variant="heading" role="heading">
            {title}
          </Text>
          {Boolean(message) && <Text tone="soft">{message}</Text>}
          <Column gap="sm">
            <Button
              variant={isDanger ? "danger" : "primary"}
              label={confirmLabel}
              onPress={() => answer(true)}
            />
            <Button
              variant="inset"
              label={cancelLabel ?? t("common.cancel")}
              onPress={() => answer(false)}
            />
          </Column>
        </Panel>
      </ScrollView>
    </Overlay>
  );
};

const useStyles = themed((colors) => ({
  scrim: { backgroundColor: colors.scrim },
  centre: { flexGrow: 1, alignItems: "center", justifyContent: "center", padding: SPACE.xl },
  dialog: { width: "100%", maxWidth: 400 },
}));
