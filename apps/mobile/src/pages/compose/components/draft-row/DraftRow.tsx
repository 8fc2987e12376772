import { router } from "expo-router";
import FileText from "lucide-react-native/icons/file-text";
import Trash from "lucide-react-native/icons/trash";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useFormat } from "@/lib/i18n/useFormat";
import { MediaPreview } from "@/shared/media-input/media-tile/MediaPreview";
import { useUploadStatus } from "@/shared/media-input/useUploadStatus";
import { paths } from "@/shared/navigation/paths";
import { Column } from "@/shared/ui/column/Column";
import { Icon } from "@/shared/ui/icon/Icon";
import { IconButton } from "@/shared/ui/icon-button/IconButton";
import { Row } from "@/shared/ui/row/Row";
import { Tap } from "@/shared/ui/tap/Tap";
import { Text } from "@/shared/ui/text/Text";
import { RADIUS } from "@/theme/scales";
import { themed } from "@/theme/themed";
import type { Draft } from "../../data/drafts";
import { attachmentsOf, isPollBlank } from "../../form/values";

type DraftRowProps = { draft: Draft; onDiscard: () => void };

export const DraftRow = ({ draft, onDiscard }: DraftRowProps): ReactElement => {
  const { t } = useTranslation();
  const styles = useStyles();
  const { dateTime } = useFormat();
  const { id, isEdit, savedAt, values } = draft;
  const items = attachmentsOf(values);
  const [cover] = items;
  // Taking up the cover's upload is what finds its picture.
  useUploadStatus(items.slice(0, 1));

  const title = values.title.trim() || t("compose.untitled");
  const facts = [
    isEdit && t("compose.drafts.unsentChanges"),
    items.length > 0 && t("compose.drafts.files", { count: items.length }),
    !isPollBlank(values.poll) && t("compose.fields.poll"),
  ].filter(Boolean);

  return (
    <Row gap="xs">
      <Tap
        label={t("compose.drafts.resume", { title })}
        style={styles.fill}
        onPress={() => router.push(isEdit ? paths.editDilemma(id) : paths.draft(id))}
      >
        <Row gap="md">
          <View style={styles.cover}>
            {cover ? (
              <MediaPreview item={cover} />
            ) : (
              <Icon icon={FileText} size="lg" tone="muted" />
            )}
          </View>
          <Column isFill gap="xs">
            <Text variant="strong" numberOfLines={2}>
              {title}
            </Text>
            {facts.length > 0 && (
              <Text variant="mono" tone="soft">
                {facts.join(" · ")}
              </Text>
            )}
            <Text variant="mono" tone="muted">
              {dateTime(savedAt)}
            </Text>
          </Column>
        </Row>
      </Tap>
      <IconButton
        icon={Trash}
        tone="muted"
        label={t("compose.drafts.discard", { title })}
        onPress={() => onDiscard()}
      />
    </Row>
  );
};

const useStyles = themed((colors) => ({
  fill: { flex: 1 },
  cover: {
    width: 88,
    height: 88,
    alignItems: "center",
    justifyContent: "center",
    overflow: "hidden",
    borderRadius: RADIUS.sm,
    backgroundColor: colors.inset,
  },
}));
