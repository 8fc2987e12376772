import type { AnnotatedImage } from "@dfc/client/types";
import { numberPins } from "@dfc/rules/drawing/pins";
import { type ReactElement, useDeferredValue } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Picture } from "@/shared/ui/picture/Picture";
import { themed } from "@/theme/themed";
import { LineLayer } from "../line-layer/LineLayer";
import { PIN_SIZE, PinDisc } from "../pin-disc/PinDisc";

const MAX_HEIGHT = 520;
const EDGE = 0.08;

/** Centres a disc on its spot. Near an edge it slides inwards to stay whole, still over the spot. */
const offsetAt = (position: number): number => {
  const inwards = Math.max(0, 1 - position / EDGE) - Math.max(0, 1 - (1 - position) / EDGE);
  return (PIN_SIZE / 2) * (inwards - 1);
};

/** The whole photo at its parent's width. It is never cropped, since any corner may be marked. */
export const AnnotatedPicture = ({ image }: { image: AnnotatedImage }): ReactElement => {
  const { t } = useTranslation();
  const styles = useStyles();
  const { media, annotations } = image;
  // A crowded photo's marks are drawn in a later task than the screen around them.
  const drawn = useDeferredValue<AnnotatedImage | null>(image, null);
  const marks = drawn?.mediaId === image.mediaId ? drawn.annotations : [];
  const aspectRatio = media.width / media.height;
  return (
    <View style={styles.mount}>
      {/* Two views, since a phone would take the height from the width before it is limited. */}
      <View style={{ width: "100%", maxWidth: MAX_HEIGHT * aspectRatio }}>
        <View
          accessible
          role="img"
          aria-label={t("annotate.picture", { count: annotations.length })}
          style={{ width: "100%", aspectRatio }}
        >
          <Picture media={media} style={StyleSheet.absoluteFill} />
          <LineLayer picture={media} annotations={marks} />
          {numberPins(marks).map((pin) => (
            <PinDisc
              key={pin.number}
              pin={pin}
              style={{
                position: "absolute",
                left: `${pin.x * 100}%`,
                top: `${pin.y * 100}%`,
                marginLeft: offsetAt(pin.x),
                marginTop: offsetAt(pin.y),
              }}
            />
          ))}
        </View>
      </View>
    </View>
  );
};

const useStyles = themed((colors) => ({
  mount: { alignItems: "center", overflow: "hidden", backgroundColor: colors.inset },
}));
