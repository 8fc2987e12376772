import type { Message } from "@dfc/client/types";
import type { ReactElement } from "react";
import { useFormat } from "@/lib/i18n/useFormat";
import { Column } from "@/shared/ui/column/Column";
import { Text } from "@/shared/ui/text/Text";
import { RADIUS } from "@/theme/scales";
import { themed } from "@/theme/themed";

type MessageBubbleProps = { message: Message; author: string; isMine: boolean };

export const MessageBubble = ({ message, author, isMine }: MessageBubbleProps): ReactElement => {
  const styles = useStyles();
  const { dateTime } = useFormat();
  return (
    <Column gap="xs" padding="md" style={[styles.bubble, isMine ? styles.mine : styles.theirs]}>
      <Text selectable>{message.body}</Text>
      <Text variant="mono" tone="soft">
        {author} · {dateTime(message.createdAt)}
      </Text>
    </Column>
  );
};

const useStyles = themed((colors) => ({
  bubble: { maxWidth: "88%", borderRadius: RADIUS.lg },
  mine: {
    alignSelf: "flex-end",
    borderBottomRightRadius: RADIUS.sm,
    backgroundColor: colors.accentTint,
  },
  theirs: {
    alignSelf: "flex-start",
    borderBottomLeftRadius: RADIUS.sm,
    backgroundColor: colors.inset,
  },
}));
