import type { Media } from "@dfc/client/types";
import { type ReactElement, useState } from "react";
import { StyleSheet } from "react-native";
import { Row } from "@/shared/ui/row/Row";
import { Tap } from "@/shared/ui/tap/Tap";
import { Thumbnail } from "@/shared/ui/thumbnail/Thumbnail";
import { SPACE } from "@/theme/scales";
import { useMediaLabel } from "../../hooks/useMediaLabel";
import { MediaViewer } from "../media-viewer/MediaViewer";

/** An update's pictures, two to a row. Each opens full screen. */
export const UpdatePictures = ({ items }: { items: Media[] }): ReactElement => {
  const labelOf = useMediaLabel(items);
  const [openId, setOpenId] = useState<string>();
  return (
    <Row gap="xs" canWrap style={styles.grid}>
      {items.map((media) => (
        <Tap
          key={media.id}
          label={labelOf(media)}
          style={styles.cell}
          onPress={() => setOpenId(media.id)}
        >
          <Thumbnail media={media} size="card" style={styles.picture} />
        </Tap>
      ))}
      {openId && (
        <MediaViewer
          items={items}
          mediaId={openId}
          onShow={setOpenId}
          onClose={() => setOpenId(undefined)}
        />
      )}
    </Row>
  );
};

const styles = StyleSheet.create({
  grid: { marginTop: SPACE.xs },
  cell: { flexGrow: 1, flexBasis: "40%" },
  picture: { aspectRatio: 3 / 2 },
});
