import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import type { Attachment } from "@/lib/uploads/attachment";
import { MediaPreview } from "@/shared/media-input/media-tile/MediaPreview";
import { UploadMark } from "@/shared/media-input/media-tile/UploadMark";
import { useItemName } from "@/shared/media-input/useItemName";
import { Column } from "@/shared/ui/column/Column";
import { Row } from "@/shared/ui/row/Row";
import { Text } from "@/shared/ui/text/Text";
import { RADIUS, SPACE } from "@/theme/scales";

/** The cover, then the rest in order, each with its caption and the state of its upload. */
export const PreviewGallery = ({ items }: { items: Attachment[] }): ReactElement => {
  const nameOf = useItemName();
  return (
    <Row canWrap align="flex-start" style={styles.grid}>
      {items.map((item, index) => (
        <Column
          key={item.id}
          gap="xs"
          padding="xs"
          style={index === 0 ? styles.cover : styles.cell}
        >
          <View>
            <View accessible role="img" aria-label={nameOf(item, index)}>
              <MediaPreview item={item} style={index === 0 ? styles.wide : styles.square} />
            </View>
            <UploadMark item={item} name={nameOf(item, index)} />
          </View>
          {item.caption.trim() !== "" && (
            <Text variant="small" tone="soft" numberOfLines={2}>
              {item.caption}
            </Text>
          )}
        </Column>
      ))}
    </Row>
  );
};

const styles = StyleSheet.create({
  grid: { margin: -SPACE.xs },
  cover: { width: "100%" },
  cell: { width: "25%" },
  wide: { aspectRatio: 3 / 2, borderRadius: RADIUS.sm },
  square: { aspectRatio: 1, borderRadius: RADIUS.sm },
});
