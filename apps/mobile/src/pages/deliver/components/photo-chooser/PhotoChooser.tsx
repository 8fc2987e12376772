import type { Media } from "@dfc/client/types";
import { COUNT_LIMITS } from "@dfc/rules/limits";
import Camera from "lucide-react-native/icons/camera";
import Images from "lucide-react-native/icons/images";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet, View } from "react-native";
import { Badge } from "@/shared/ui/badge/Badge";
import { Button } from "@/shared/ui/button/Button";
import { Column } from "@/shared/ui/column/Column";
import { Group } from "@/shared/ui/group/Group";
import { Picture } from "@/shared/ui/picture/Picture";
import { Row } from "@/shared/ui/row/Row";
import { Tap } from "@/shared/ui/tap/Tap";
import { Text } from "@/shared/ui/text/Text";
import { OPACITY, SPACE } from "@/theme/scales";
import { useIsWide } from "@/theme/useIsWide";
import type { Photos } from "../../hooks/usePhotos";

type PhotoChooserProps = { photos: Photos; onChoose: (media: Media) => void };

export const PhotoChooser = ({ photos, onChoose }: PhotoChooserProps): ReactElement => {
  const { t } = useTranslation();
  const isWide = useIsWide();
  const { all, offered, uploads } = photos;
  return (
    <ScrollView contentContainerStyle={styles.content}>
      <Column gap="xs">
        <Text variant="title" role="heading">
          {t("annotate.choose.title")}
        </Text>
        <Text tone="soft">
          {t("annotate.choose.message", { max: COUNT_LIMITS.feedbackImages.max })}
        </Text>
      </Column>
      {offered.length > 0 && (
        <Group title={t("annotate.choose.theirs")}>
          <Row canWrap style={styles.grid}>
            {offered.map((media, index) => {
              const isAdded = all.some(({ mediaId }) => mediaId === media.id);
              return (
                <Tap
                  key={media.id}
                  label={t("annotate.choose.photo", { number: index + 1 })}
                  style={[styles.cell, { width: isWide ? "33.3%" : "50%" }]}
                  onPress={() => onChoose(media)}
                >
                  <Picture media={media} style={[styles.picture, isAdded && styles.added]} />
                  {isAdded && (
                    <View style={styles.badge}>
                      <Badge variant="overlay" label={t("annotate.choose.added")} />
                    </View>
                  )}
                </Tap>
              );
            })}
          </Row>
        </Group>
      )}
      <Group title={t("annotate.choose.yours")}>
        <Row gap="sm">
          <Button
            variant="outlined"
            icon={Images}
            label={t("uploads.library")}
            style={styles.source}
            onPress={() => uploads.openLibrary()}
          />
          <Button
            variant="outlined"
            icon={Camera}
            label={t("uploads.camera")}
            style={styles.source}
            onPress={() => uploads.openCamera()}
          />
        </Row>
      </Group>
    </ScrollView>
  );
};

const styles = StyleSheet.create({
  content: { padding: SPACE.lg, gap: SPACE.xl },
  grid: { margin: -SPACE.xs },
  cell: { padding: SPACE.xs },
  picture: { aspectRatio: 1 },
  added: { opacity: OPACITY.disabled },
  badge: { position: "absolute", top: SPACE.md, left: SPACE.md },
  source: { flex: 1 },
});
