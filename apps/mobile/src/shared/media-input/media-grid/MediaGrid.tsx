import Camera from "lucide-react-native/icons/camera";
import Images from "lucide-react-native/icons/images";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { AddTile } from "@/shared/media-input/add-tile/AddTile";
import { MediaTile } from "@/shared/media-input/media-tile/MediaTile";
import { UploadFault } from "@/shared/media-input/upload-fault/UploadFault";
import { useItemName } from "@/shared/media-input/useItemName";
import type { MediaList } from "@/shared/media-input/useMediaList";
import { Column } from "@/shared/ui/column/Column";
import { Field } from "@/shared/ui/field/Field";
import { Row } from "@/shared/ui/row/Row";
import { SPACE } from "@/theme/scales";
import { useIsCramped } from "@/theme/text-room";

type MediaGridProps = {
  list: MediaList;
  label?: string;
  hint?: string;
  /** Makes a tap choose a tile, for a screen with its own tools. Tiles then have no cross. */
  selection?: { id: string; onSelect: (id: string) => void };
};

/** Not for use in a sheet, which would stay on top of the camera. */
export const MediaGrid = ({ list, label, hint, selection }: MediaGridProps): ReactElement => {
  const { t } = useTranslation();
  const nameOf = useItemName();
  const cell = [styles.cell, useIsCramped() && styles.half];
  const { items, limit } = list;
  const heading = label ?? t(list.isPhotosOnly ? "uploads.photos" : "uploads.media");

  return (
    <Column gap="sm">
      {items.map((item, index) => (
        <UploadFault
          key={item.id}
          item={item}
          name={nameOf(item, index)}
          onRemove={() => list.remove(item)}
        />
      ))}
      <Field
        label={heading}
        hint={hint}
        counter={limit > 1 ? { used: items.length, max: limit } : undefined}
      >
        <Row canWrap role="group" aria-label={heading} style={styles.grid}>
          {items.map((item, index) => (
            <View key={item.id} style={cell}>
              <MediaTile
                item={item}
                name={nameOf(item, index)}
                isSelected={selection?.id === item.id}
                onSelect={selection && (() => selection.onSelect(item.id))}
                onRemove={selection ? undefined : () => list.remove(item)}
              />
            </View>
          ))}
          {items.length < limit && (
            <>
              <View style={cell}>
                <AddTile icon={Camera} label={t("uploads.camera")} onPress={list.openCamera} />
              </View>
              <View style={cell}>
                <AddTile icon={Images} label={t("uploads.library")} onPress={list.openLibrary} />
              </View>
            </>
          )}
        </Row>
      </Field>
    </Column>
  );
};

const styles = StyleSheet.create({
  grid: { marginHorizontal: -SPACE.xs },
  cell: { width: "25%", padding: SPACE.xs },
  half: { width: "50%" },
});
