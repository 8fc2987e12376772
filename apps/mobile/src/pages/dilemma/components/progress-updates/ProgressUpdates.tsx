import type { ProgressUpdate } from "@dfc/client/types";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useFormat } from "@/lib/i18n/useFormat";
import { useNow } from "@/shared/hooks/useNow";
import { Column } from "@/shared/ui/column/Column";
import { Text } from "@/shared/ui/text/Text";
import { BORDER, RADIUS, SPACE } from "@/theme/scales";
import { themed } from "@/theme/themed";
import { UpdatePictures } from "../update-pictures/UpdatePictures";

export const ProgressUpdates = ({ updates }: { updates: ProgressUpdate[] }): ReactElement => {
  const { t } = useTranslation();
  const styles = useStyles();
  const { ago } = useFormat();
  const now = useNow();
  return (
    <Column gap="md">
      <Text variant="heading" role="heading" aria-level={2}>
        {t("dilemma.updates.title")}
      </Text>
      <Column role="list" aria-label={t("dilemma.updates.title")} gap="lg" style={styles.timeline}>
        {updates.map(({ id, body, media, createdAt }) => (
          <Column key={id} role="listitem" gap="xs" style={styles.update}>
            <View style={styles.dot} />
            <Text variant="mono" tone="muted">
              {ago(createdAt, now)}
            </Text>
            <Text selectable>{body}</Text>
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
