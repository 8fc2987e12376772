import { sendMessageMutation } from "@dfc/client/queries";
import { messageInput } from "@dfc/rules/inputs/request";
import { useMutation } from "@tanstack/react-query";
import SendHorizontal from "lucide-react-native/icons/send-horizontal";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { invalidate } from "@/lib/api/cache";
import { describeFailure } from "@/lib/api/failure";
import { newId } from "@/lib/new-id";
import { useOnlineAction } from "@/shared/hooks/useOnlineAction";
import { IconButton } from "@/shared/ui/icon-button/IconButton";
import { TextField } from "@/shared/ui/text-field/TextField";
import { CONTROL_HEIGHT } from "@/theme/scales";
import { useUnsentText } from "../../hooks/useUnsentText";

export const MessageComposer = ({ requestId }: { requestId: string }): ReactElement => {
  const { t } = useTranslation();
  const { isOffline, offlineMessage } = useOnlineAction();
  const [text, setText, readText] = useUnsentText(requestId, "message");
  const sending = useMutation({
    ...sendMessageMutation(),
    meta: { isQuiet: true },
    onSuccess: async ({ body }) => {
      await invalidate("listMessages");
      // Whatever was typed while it was on its way stays.
      if (messageInput.safeParse({ body: readText() }).data?.body === body) setText("");
    },
  });
  const { data: message, error: fault } = messageInput.safeParse({ body: text });

  const send = (): void => {
    if (!message) return;
    // The same id again makes one message of a send whose reply was lost.
    const failed = sending.isError ? sending.variables.body : undefined;
    const id = failed?.body === message.body ? failed.id : newId();
    sending.mutate({ path: { id: requestId }, body: { ...message, id } });
  };
  const failure = sending.error ? describeFailure(sending.error) : undefined;

  return (
    <TextField
      label={t("requests.messages.label")}
      isLabelHidden
      placeholder={t("requests.messages.placeholder")}
      hint={offlineMessage}
      error={(text.trim() !== "" && fault?.issues[0]?.message) || failure}
      value={text}
      onChangeText={setText}
      multiline
      style={styles.input}
      trailing={
        <IconButton
          icon={SendHorizontal}
          tone="accent"
          label={t("requests.messages.send")}
          isDisabled={!message || isOffline || sending.isPending}
          onPress={send}
        />
      }
    />
  );
};

const styles = StyleSheet.create({ input: { minHeight: CONTROL_HEIGHT } });
