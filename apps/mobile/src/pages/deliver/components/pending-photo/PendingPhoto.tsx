import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import type { Attachment } from "@/lib/uploads/attachment";
import { MediaTile } from "@/shared/media-input/media-tile/MediaTile";
import { UploadFault } from "@/shared/media-input/upload-fault/UploadFault";
import { Column } from "@/shared/ui/column/Column";
import { Text } from "@/shared/ui/text/Text";

const TILE_SIZE = 200;

type PendingPhotoProps = { upload: Attachment; number: number; onRemove: () => void };

/** Stands in for the canvas until the photo is on the server. */
export const PendingPhoto = ({ upload, number, onRemove }: PendingPhotoProps): ReactElement => {
  const { t } = useTranslation();
  const name = t("uploads.names.photo", { number });
  return (
    <Column isFill gap="lg" padding="lg" justify="center">
      <View style={styles.tile}>
        <MediaTile item={upload} name={name} />
      </View>
      <Text tone="soft" align="center">
        {t("annotate.uploading")}
      </Text>
      <UploadFault item={upload} name={name} onRemove={onRemove} />
    </Column>
  );
};

const styles = StyleSheet.create({ tile: { width: TILE_SIZE, alignSelf: "center" } });
