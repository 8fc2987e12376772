import { acceptRequestMutation } from "@dfc/client/queries";
import { useMutation } from "@tanstack/react-query";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { useOnlineAction } from "@/shared/hooks/useOnlineAction";
import { SHOW_NEW_STANDING } from "@/shared/requests/request-changes";
import { Button } from "@/shared/ui/button/Button";
import { Row } from "@/shared/ui/row/Row";
import { Sheet } from "@/shared/ui/sheet/Sheet";
import { DeclineForm } from "../decline-form/DeclineForm";

export const AnswerButtons = ({ requestId: id }: { requestId: string }): ReactElement => {
  const { t } = useTranslation();
  const { whenOnline } = useOnlineAction();
  const [isDeclining, setIsDeclining] = useState(false);
  const accepting = useMutation({ ...acceptRequestMutation(), ...SHOW_NEW_STANDING });
  return (
    <Row gap="sm">
      <Button
        variant="outlined"
        label={t("requests.decline.action")}
        isDisabled={accepting.isPending}
        onPress={() => setIsDeclining(true)}
      />
      <Button
        label={t("requests.accept")}
        isBusy={accepting.isPending}
        onPress={whenOnline(() => accepting.mutate({ path: { id } }))}
        style={styles.main}
      />
      <Sheet
        title={t("requests.decline.title")}
        isOpen={isDeclining}
        onClose={() => setIsDeclining(false)}
      >
        <DeclineForm requestId={id} />
      </Sheet>
    </Row>
  );
};

const styles = StyleSheet.create({ main: { flex: 1 } });
