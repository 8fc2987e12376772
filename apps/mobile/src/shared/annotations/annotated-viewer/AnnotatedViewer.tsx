import type { AnnotatedImage } from "@dfc/client/types";
import { numberPins } from "@dfc/rules/drawing/pins";
import Eye from "lucide-react-native/icons/eye";
import EyeOff from "lucide-react-native/icons/eye-off";
import { type ReactElement, useDeferredValue, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Column } from "@/shared/ui/column/Column";
import { IconButton } from "@/shared/ui/icon-button/IconButton";
import { FullScreen } from "@/shared/zoom/full-screen/FullScreen";
import { LayeredPicture } from "@/shared/zoom/layered-picture/LayeredPicture";
import { ZoomFrame } from "@/shared/zoom/zoom-frame/ZoomFrame";
import { COLUMN_WIDTH, SPACE } from "@/theme/scales";
import { themed } from "@/theme/themed";
import { useIsWide } from "@/theme/useIsWide";
import { LineLayer } from "../line-layer/LineLayer";
import { PhotoStrip } from "../photo-strip/PhotoStrip";
import { PinButton } from "../pin-button/PinButton";
import { PinList } from "../pin-list/PinList";

/** A photo, and one of its annotations. */
export type Place = { photo: number; annotation?: number };

type AnnotatedViewerProps = {
  images: readonly AnnotatedImage[];
  startAt: Place;
  onClose: () => void;
};

export const AnnotatedViewer = ({
  images,
  startAt,
  onClose,
}: AnnotatedViewerProps): ReactElement | null => {
  const { t } = useTranslation();
  const styles = useStyles();
  const isWide = useIsWide();
  const [place, setPlace] = useState(startAt);
  const [isBare, setIsBare] = useState(false);
  const { photo, annotation: selected } = place;
  const image = images[photo];
  // The photo answers the tap at once; up to a hundred marks follow without holding up the screen.
  const isSettled = useDeferredValue<number | null>(photo, null) === photo;
  if (!image) return null;

  const { media, annotations } = image;
  const pins = isSettled ? numberPins(annotations) : [];
  const hasNotes = annotations.some(({ type }) => type === "pin");
  const show = (index: number): void => {
    if (images[index]) setPlace({ photo: index });
  };
  const select = (annotation: number): void => {
    setPlace({ photo, annotation });
    setIsBare(false);
  };
  const swipes = {
    left: () => show(photo + 1),
    right: () => show(photo - 1),
    up: onClose,
    down: onClose,
  };

  return (
    <FullScreen
      title={t("annotate.photoOf", { number: photo + 1, total: images.length })}
      onClose={onClose}
      actions={
        annotations.length > 0 && (
          <IconButton
            icon={isBare ? EyeOff : Eye}
            tone={isBare ? "accent" : "text"}
            label={t(isBare ? "annotate.show" : "annotate.hide")}
            onPress={() => setIsBare(!isBare)}
          />
        )
      }
    >
      <View style={[styles.fill, isWide && styles.sideBySide]}>
        <View style={styles.fill}>
          <ZoomFrame key={media.id} picture={media} onSwipe={(direction) => swipes[direction]()}>
            <LayeredPicture media={media} />
            {!isBare && isSettled && <LineLayer picture={media} annotations={annotations} />}
            {!isBare &&
              pins.map((pin) => (
                <PinButton
                  key={pin.number}
                  pin={pin}
                  isSelected={pin.index === selected}
                  onPress={() => select(pin.index)}
                />
              ))}
          </ZoomFrame>
          {images.length > 1 && (
            <Column align="center" padding="sm">
              <PhotoStrip images={images} current={photo} onShow={show} />
            </Column>
          )}
        </View>
        {hasNotes && (
          <View style={isWide ? styles.notesBeside : styles.notesBelow}>
            {isSettled && <PinList pins={pins} selected={selected} onSelect={select} />}
          </View>
        )}
      </View>
    </FullScreen>
  );
};

const useStyles = themed((colors) => ({
  fill: { flex: 1 },
  sideBySide: { flexDirection: "row" },
  notesBelow: { height: "32%", borderTopWidth: 1, borderColor: colors.softRule },
  notesBeside: { width: COLUMN_WIDTH, paddingHorizontal: SPACE.sm },
}));
