import type { AnnotatedImage } from "@dfc/client/types";
import { numberPins } from "@dfc/rules/drawing/pins";
import Maximize2 from "lucide-react-native/icons/maximize-2";
import { type ReactElement, type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Button } from "@/shared/ui/button/Button";
import { Column } from "@/shared/ui/column/Column";
import { Icon } from "@/shared/ui/icon/Icon";
import { Tap } from "@/shared/ui/tap/Tap";
import { RADIUS, SPACE } from "@/theme/scales";
import { themed } from "@/theme/themed";
import { AnnotatedPicture } from "../annotated-picture/AnnotatedPicture";
import { AnnotatedViewer, type Place } from "../annotated-viewer/AnnotatedViewer";
import { PinNote } from "../pin-note/PinNote";

const NOTES_SHOWN = 6;

type NotedPhotoProps = {
  images: readonly AnnotatedImage[];
  photo: number;
  /** Shown between the photo and its notes. */
  children?: ReactNode;
};

/** One of a delivery's photos with its notes. A tap opens them all in the full-screen viewer. */
export const NotedPhoto = ({ images, photo, children }: NotedPhotoProps): ReactElement | null => {
  const { t } = useTranslation();
  const styles = useStyles();
  const [opened, setOpened] = useState<Place>();
  const image = images[photo];
  if (!image) return null;

  const pins = numberPins(image.annotations);
  return (
    <Column gap="sm">
      <Tap
        label={t("annotate.open", { number: photo + 1, total: images.length })}
        onPress={() => setOpened({ photo })}
      >
        <AnnotatedPicture image={image} />
        <View style={styles.corner}>
          <Icon icon={Maximize2} size="xs" tone="onScrim" />
        </View>
      </Tap>
      {children}
      {pins.length > 0 && (
        <Column style={styles.notes}>
          {pins.slice(0, NOTES_SHOWN).map((pin) => (
            <PinNote
              key={pin.number}
              pin={pin}
              onPress={() => setOpened({ photo, annotation: pin.index })}
            />
          ))}
        </Column>
      )}
      {pins.length > NOTES_SHOWN && (
        <Button
          variant="outlined"
          isCompact
          label={t("common.showAll", { count: pins.length })}
          onPress={() => setOpened({ photo })}
        />
      )}
      {opened && (
        <AnnotatedViewer images={images} startAt={opened} onClose={() => setOpened(undefined)} />
      )}
    </Column>
  );
};

const useStyles = themed((colors) => ({
  corner: {
    position: "absolute",
    right: SPACE.sm,
    bottom: SPACE.sm,
    padding: SPACE.sm,
    borderRadius: RADIUS.round,
    backgroundColor: colors.scrim,
  },
  notes: { marginHorizontal: -SPACE.sm },
}));
