import type { Notification } from "@dfc/client/types";
import type { NotificationType } from "@dfc/rules/notifications";
import Award from "lucide-react-native/icons/award";
import ChartBar from "lucide-react-native/icons/chart-bar";
import EyeOff from "lucide-react-native/icons/eye-off";
import Flag from "lucide-react-native/icons/flag";
import MessageSquare from "lucide-react-native/icons/message-square";
import PencilRuler from "lucide-react-native/icons/pencil-ruler";
import Star from "lucide-react-native/icons/star";
import ThumbsUp from "lucide-react-native/icons/thumbs-up";
import UserPlus from "lucide-react-native/icons/user-plus";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useFormat } from "@/lib/i18n/useFormat";
import { Column } from "@/shared/ui/column/Column";
import { type Glyph, Icon } from "@/shared/ui/icon/Icon";
import { Row } from "@/shared/ui/row/Row";
import { Tap } from "@/shared/ui/tap/Tap";
import { Text } from "@/shared/ui/text/Text";
import { RADIUS, SPACE } from "@/theme/scales";
import { themed } from "@/theme/themed";
import { sentenceOf } from "../../wording";

/** The types not listed are a paid request's. */
const ICONS: Partial<Record<NotificationType, Glyph>> = {
  vote: ChartBar,
  comment: MessageSquare,
  reply: MessageSquare,
  status: Flag,
  helpful: ThumbsUp,
  credit: Award,
  level: Award,
  follow: UserPlus,
  request_rated: Star,
  dilemma_hidden: EyeOff,
  comment_hidden: EyeOff,
};

type NotificationRowProps = { notification: Notification; now: number; onPress: () => void };

export const NotificationRow = ({
  notification,
  now,
  onPress,
}: NotificationRowProps): ReactElement => {
  const { t } = useTranslation();
  const styles = useStyles();
  const { type, title, excerpt, read: isRead, createdAt } = notification;
  const sentence = sentenceOf(notification, t);
  const time = useFormat().ago(createdAt, now);
  const label = [!isRead && t("notifications.unread"), sentence, excerpt, title, time]
    .filter(Boolean)
    .join(", ");

  return (
    <Tap role="link" label={label} onPress={onPress}>
      <Row gap="md" align="flex-start" style={styles.row}>
        <View style={[styles.tile, !isRead && styles.unreadTile]}>
          <Icon icon={ICONS[type] ?? PencilRuler} size="sm" tone={isRead ? "muted" : "accent"} />
        </View>
        <Column isFill>
          <Text variant={isRead ? "body" : "strong"}>{sentence}</Text>
          {Boolean(excerpt) && (
            <Text numberOfLines={2}>{t("notifications.quoted", { excerpt })}</Text>
          )}
          {title !== null && (
            <Text variant="small" tone="soft" numberOfLines={2}>
              {title}
            </Text>
          )}
          <Text variant="mono" tone="muted">
            {time}
          </Text>
        </Column>
        {!isRead && <View style={styles.dot} />}
      </Row>
    </Tap>
  );
};

const TILE_SIZE = 40;

const useStyles = themed((colors) => ({
  row: { paddingHorizontal: SPACE.lg, paddingVertical: SPACE.md },
  tile: {
    width: TILE_SIZE,
    height: TILE_SIZE,
    alignItems: "center",
    justifyContent: "center",
    backgroundColor: colors.inset,
    borderRadius: RADIUS.sm,
  },
  unreadTile: { backgroundColor: colors.accentTint },
  dot: {
    width: SPACE.sm,
    height: SPACE.sm,
    marginTop: SPACE.sm,
    backgroundColor: colors.accentFill,
    borderRadius: RADIUS.round,
  },
}));
