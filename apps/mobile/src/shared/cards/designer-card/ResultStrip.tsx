import type { Media } from "@dfc/client/types";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { Picture } from "@/shared/ui/picture/Picture";
import { Row } from "@/shared/ui/row/Row";

const HEIGHT = 132;

/** Finished rooms, side by side across the top of a card. */
export const ResultStrip = ({ photos }: { photos: Media[] }): ReactElement => (
  <Row style={styles.strip}>
    {photos.map((photo) => (
      <Picture key={photo.id} media={photo} style={styles.photo} />
    ))}
  </Row>
);

const styles = StyleSheet.create({ strip: { gap: 2 }, photo: { flex: 1, height: HEIGHT } });
