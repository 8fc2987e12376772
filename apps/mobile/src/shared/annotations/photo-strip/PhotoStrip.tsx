import type { AnnotatedImage, Media } from "@dfc/client/types";
import { numberPins } from "@dfc/rules/drawing/pins";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Picture } from "@/shared/ui/picture/Picture";
import { Row } from "@/shared/ui/row/Row";
import { Tap } from "@/shared/ui/tap/Tap";
import { Text } from "@/shared/ui/text/Text";
import { RADIUS, SPACE } from "@/theme/scales";
import { themed } from "@/theme/themed";

const THUMB_SIZE = 64;

type PhotoStripProps = {
  /** One without `media` shows as an empty tile. */
  images: readonly (Omit<AnnotatedImage, "media"> & { media?: Media })[];
  current: number;
  onShow: (index: number) => void;
};

/** Switches between a delivery's photos. Each shows how many pins it has. */
export const PhotoStrip = ({ images, current, onShow }: PhotoStripProps): ReactElement => {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Row role="tablist" aria-label={t("annotate.photos")} style={styles.strip}>
      {images.map(({ mediaId, media, annotations }, index) => (
        <Tap
          key={mediaId}
          role="tab"
          label={t("annotate.photoOf", { number: index + 1, total: images.length })}
          aria-selected={index === current}
          style={[styles.thumb, index === current && styles.current]}
          onPress={() => onShow(index)}
        >
          <View style={styles.fill}>
            {media && <Picture media={media} size="thumb" style={StyleSheet.absoluteFill} />}
            {annotations.some(({ type }) => type === "pin") && (
              <Text variant="label" tone="onScrim" allowFontScaling={false} style={styles.count}>
                {numberPins(annotations).length}
              </Text>
            )}
          </View>
        </Tap>
      ))}
    </Row>
  );
};

const useStyles = themed((colors) => ({
  strip: { flexShrink: 1 },
  thumb: {
    width: THUMB_SIZE,
    height: THUMB_SIZE - SPACE.sm,
    flexShrink: 1,
    padding: 2,
    borderWidth: 2,
    borderColor: "transparent",
    borderRadius: RADIUS.sm,
  },
  current: { borderColor: colors.accentFill },
  fill: {
    flex: 1,
    alignItems: "flex-end",
    justifyContent: "flex-end",
    backgroundColor: colors.rule,
  },
  count: { paddingHorizontal: SPACE.xs, backgroundColor: colors.scrim },
}));
