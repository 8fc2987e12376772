import type { ProgressUpdate } from "@dfc/client/types";
import type { ReactElement } from "react";
import { View } from "react-native";
import { useFormat } from "@/lib/i18n/useFormat";
import { useNow } from "@/shared/hooks/useNow";
import { Column } from "@/shared/ui/column/Column";
import { Text } from "@/shared/ui/text/Text";
import { BORDER, RADIUS, SPACE } from "@/theme/scales";
import { themed } from "@/theme/themed";
import { UpdatePictures } from "../update-pictures/UpdatePictures";

type ProgressUpdatesProps = { title: string; updates: ProgressUpdate[] };

export const ProgressUpdates = ({ title, updates }: ProgressUpdatesProps): ReactElement => {
  const styles = useStyles();
  const { ago } = useFormat();
  const now = useNow();
  return (
    <Column gap="md">
      <Text variant="heading" role="heading" aria-level={2}>
        {title}
      </Text>
      <Column role="list" aria-label={title} gap="lg" style={styles.timeline}>
        {updates.map(({ id, body, media, createdAt }) => (
          <Column key={id} role="listitem" gap="xs" style={styles.update}>
            <View style={styles.dot} />
            <Text variant="mono" tone="muted">
              {ago(createdAt, now)}
            </Text>
            {body !== "" && <Text selectable>{body}</Text>}
            {media.length > 0 && <UpdatePictures items={media} />}
          </Column>
        ))}
      </Column>
    </Column>
  );
};

const DOT = 9;

const useStyles = themed((colors) => ({
  timeline: { marginLeft: SPACE.xs, borderLeftWidth: BORDER, borderColor: colors.rule },
  update: { paddingLeft: SPACE.lg },
  dot: {
    position: "absolute",
    top: SPACE.xs,
    left: -(DOT + BORDER) / 2,
    width: DOT,
    height: DOT,
    borderRadius: RADIUS.round,
    backgroundColor: colors.accentFill,
  },
}));
