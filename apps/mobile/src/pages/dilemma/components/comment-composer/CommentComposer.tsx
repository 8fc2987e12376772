import type { Comment, Dilemma } from "@dfc/client/types";
import type { PhotoPin } from "@dfc/rules/inputs/comment";
import { TEXT_LIMITS } from "@dfc/rules/limits";
import { measureText } from "@dfc/rules/text";
import ArrowUp from "lucide-react-native/icons/arrow-up";
import MapPin from "lucide-react-native/icons/map-pin";
import MapPinPlus from "lucide-react-native/icons/map-pin-plus";
import Reply from "lucide-react-native/icons/reply";
import { type ReactElement, type Ref, useImperativeHandle, useState } from "react";
import { useController, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { Keyboard } from "react-native";
import { useMe } from "@/lib/auth/session";
import { useIsOnline } from "@/lib/network/connection";
import { Column } from "@/shared/ui/column/Column";
import { IconButton } from "@/shared/ui/icon-button/IconButton";
import { Row } from "@/shared/ui/row/Row";
import { Text } from "@/shared/ui/text/Text";
import { GROWING } from "@/shared/ui/text-field/growing";
import { TextField } from "@/shared/ui/text-field/TextField";
import { CONTROL_HEIGHT, SPACE, TOUCH_TARGET } from "@/theme/scales";
import { useIsCramped } from "@/theme/text-room";
import { themed } from "@/theme/themed";
import { useCommentForm } from "../../form/useCommentForm";
import { CENTRE, PinPicker } from "../pin-picker/PinPicker";
import { ComposerNote } from "./ComposerNote";

const { max } = TEXT_LIMITS.comment;
const COUNTER_FROM = max * 0.8;

export type ComposerHandle = { replyTo: (comment: Comment) => void };

type CommentComposerProps = {
  dilemma: Dilemma;
  onSent: (comment: Comment) => void;
  ref: Ref<ComposerHandle>;
};

export const CommentComposer = ({ dilemma, onSent, ref }: CommentComposerProps): ReactElement => {
  const { t } = useTranslation();
  const styles = useStyles();
  const isCramped = useIsCramped();
  const isOnline = useIsOnline();
  const { form, isSending, send } = useCommentForm(dilemma.id, onSent);
  const { control, setValue, setFocus } = form;
  const {
    field: { ref: inputRef, value, onChange },
    fieldState,
  } = useController({ control, name: "body" });
  const [pin, replyTo] = useWatch({ control, name: ["pin", "replyTo"] });
  const [pickingFrom, setPickingFrom] = useState<PhotoPin>();

  useImperativeHandle(ref, () => ({
    replyTo: ({ id, author }) => {
      setValue("replyTo", { id, handle: author.handle });
      setFocus("body");
    },
  }));

  const photos = dilemma.media.filter(({ kind }) => kind === "photo");
  const [firstPhoto] = photos;
  const pinnedNumber = dilemma.media.findIndex(({ id }) => id === pin?.mediaId) + 1;
  const length = measureText(value);
  const canSend = isOnline && !isSending && length > 0;
  const invitation = useMe().id === dilemma.ownerId ? "ownerPlaceholder" : "placeholder";
  const error = fieldState.error?.message;

  const pinButton = firstPhoto && (
    <IconButton
      icon={MapPinPlus}
      variant="inset"
      label={t("comments.pin.add")}
      isDisabled={isSending}
      style={styles.button}
      onPress={() => {
        Keyboard.dismiss();
        setPickingFrom(pin && pinnedNumber > 0 ? pin : { mediaId: firstPhoto.id, ...CENTRE });
      }}
    />
  );
  const sendButton = (
    <IconButton
      icon={ArrowUp}
      variant={canSend ? "primary" : "inset"}
      label={t("comments.composer.send")}
      aria-busy={isSending}
      isDisabled={!canSend}
      style={styles.button}
      onPress={send}
    />
  );

  return (
    <Column gap="xs" style={styles.bar}>
      {replyTo && (
        <ComposerNote
          icon={Reply}
          text={t("comments.composer.replyingTo", { handle: replyTo.handle })}
          removeLabel={t("comments.composer.cancelReply")}
          onRemove={() => setValue("replyTo", null)}
        />
      )}
      {pinnedNumber > 0 && (
        <ComposerNote
          icon={MapPin}
          text={t("comments.pin.placed", { number: pinnedNumber })}
          removeLabel={t("comments.pin.remove")}
          onRemove={() => setValue("pin", null)}
        />
      )}
      <Row gap="sm" align="flex-end">
        {!isCramped && pinButton}
        <Column isFill>
          <TextField
            ref={inputRef}
            label={t("comments.composer.label")}
            isLabelHidden
            multiline
            placeholder={t(`comments.composer.${replyTo ? "replyPlaceholder" : invitation}`)}
            value={value}
            // The field is emptied once this is sent, and would take later typing with it.
            onChangeText={(text) => !isSending && onChange(text)}
            aria-invalid={Boolean(error)}
            style={[styles.input, GROWING]}
          />
        </Column>
        {!isCramped && sendButton}
      </Row>
      {/* Large text needs the whole line, so the buttons come under it once there is some. */}
      {isCramped && value !== "" && (
        <Row gap="sm" justify="flex-end">
          {pinButton}
          {sendButton}
        </Row>
      )}
      {error && isOnline && (
        <Text variant="small" tone="danger" role="alert" aria-live="polite">
          {error}
        </Text>
      )}
      {!isOnline && (
        <Text variant="small" tone="muted" role="status">
          {t("comments.composer.offline")}
        </Text>
      )}
      {length >= COUNTER_FROM && (
        <Text variant="label" tone={length > max ? "danger" : "muted"} align="right">
          {length}/{max}
        </Text>
      )}
      {pickingFrom && (
        <PinPicker
          photos={photos}
          start={pickingFrom}
          onClose={() => setPickingFrom(undefined)}
          onPick={(picked) => {
            setValue("pin", picked);
            setPickingFrom(undefined);
          }}
        />
      )}
    </Column>
  );
};

const useStyles = themed((colors) => ({
  bar: {
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.sm,
    borderTopWidth: 1,
    borderColor: colors.softRule,
  },
  input: { minHeight: TOUCH_TARGET, maxHeight: 3 * TOUCH_TARGET },
  button: { width: CONTROL_HEIGHT, height: CONTROL_HEIGHT },
}));
