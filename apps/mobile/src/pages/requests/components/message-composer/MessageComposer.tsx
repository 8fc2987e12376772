import { sendMessageMutation } from "@dfc/client/queries";
import { messageInput } from "@dfc/rules/inputs/request";
import { useMutation } from "@tanstack/react-query";
import SendHorizontal from "lucide-react-native/icons/send-horizontal";
import type { ReactElement } from "react";
import { useForm, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import * as z from "zod";
import { invalidate } from "@/lib/api/cache";
import { describeFailure } from "@/lib/api/failure";
import { newId } from "@/lib/new-id";
import { useKeptForm } from "@/shared/hooks/useKeptForm";
import { useOnlineAction } from "@/shared/hooks/useOnlineAction";
import { IconButton } from "@/shared/ui/icon-button/IconButton";
import { TextField } from "@/shared/ui/text-field/TextField";
import { CONTROL_HEIGHT } from "@/theme/scales";

const schema = z.object({ id: z.string(), body: z.string() });
type Draft = z.output<typeof schema>;

/** Each wording has its own id, so sending it again after a lost reply makes one message. */
const draftOf = (body: string): Draft => ({ id: newId(), body });
const isBlank = ({ body }: Draft): boolean => body === "";

export const MessageComposer = ({ requestId }: { requestId: string }): ReactElement => {
  const { t } = useTranslation();
  const { isOffline, offlineMessage } = useOnlineAction();
  const form = useForm({ defaultValues: draftOf("") });
  useKeptForm(form, { name: `message:${requestId}`, schema, isBlank });
  const [id, text] = useWatch({ control: form.control, name: ["id", "body"] });
  const setText = (body: string): void => form.reset(draftOf(body));
  const sending = useMutation({
    ...sendMessageMutation(),
    meta: { isQuiet: true },
    onSuccess: async (sent) => {
      await invalidate("listMessages");
      // Whatever was typed while it was on its way stays.
      if (form.getValues("id") === sent.id) setText("");
    },
  });
  const { data: message, error: fault } = messageInput.safeParse({ id, body: text });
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
          onPress={() => message && sending.mutate({ path: { id: requestId }, body: message })}
        />
      }
    />
  );
};

const styles = StyleSheet.create({ input: { minHeight: CONTROL_HEIGHT } });
