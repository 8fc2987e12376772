import type { Media } from "@dfc/client/types";
import { COUNT_LIMITS } from "@dfc/rules/limits";
import ImageMinus from "lucide-react-native/icons/image-minus";
import Plus from "lucide-react-native/icons/plus";
import type { Dispatch, ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { PhotoStrip } from "@/shared/annotations/photo-strip/PhotoStrip";
import { Button } from "@/shared/ui/button/Button";
import { Column } from "@/shared/ui/column/Column";
import { IconButton } from "@/shared/ui/icon-button/IconButton";
import { Row } from "@/shared/ui/row/Row";
import { SPACE } from "@/theme/scales";
import type { Edit, Editing } from "../../form/editing";
import type { Photos } from "../../hooks/usePhotos";
import { DrawingDesk } from "../drawing-desk/DrawingDesk";
import { PendingPhoto } from "../pending-photo/PendingPhoto";
import { PhotoChooser } from "../photo-chooser/PhotoChooser";

type DrawingStepProps = {
  photos: Photos;
  editing: Editing;
  edit: Dispatch<Edit>;
  onNext: () => void;
};

export const DrawingStep = ({ photos, editing, edit, onNext }: DrawingStepProps): ReactElement => {
  const { t } = useTranslation();
  const { all } = photos;
  const current = all.findIndex(({ mediaId }) => mediaId === editing.mediaId);
  const photo = all[current];
  const show = (mediaId: string | undefined): void => edit({ kind: "show", mediaId });
  const choose = (original: Media): void => {
    edit({ kind: "addImages", images: [{ mediaId: original.id, annotations: [], original }] });
    show(original.id);
  };

  return (
    <Column isFill>
      {all.length > 0 && (
        <Row gap="xs" style={styles.strip}>
          <PhotoStrip images={all} current={current} onShow={(at) => show(all[at]?.mediaId)} />
          {all.length < COUNT_LIMITS.feedbackImages.max && (
            <IconButton
              icon={Plus}
              variant={photo ? "inset" : "primary"}
              label={t("annotate.addPhoto")}
              onPress={() => show(undefined)}
            />
          )}
          {photo && (
            <IconButton
              icon={ImageMinus}
              tone="soft"
              label={t("annotate.removePhoto")}
              style={styles.remove}
              onPress={() => photos.remove(photo)}
            />
          )}
        </Row>
      )}
      {photo?.media && (
        <DrawingDesk
          media={photo.media}
          editing={editing}
          edit={edit}
          action={<Button label={t("common.next")} onPress={onNext} />}
        />
      )}
      {photo?.upload && !photo.media && (
        <PendingPhoto
          upload={photo.upload}
          number={current + 1}
          onRemove={() => photos.remove(photo)}
        />
      )}
      {!photo && <PhotoChooser photos={photos} onChoose={choose} />}
      {all.length === 0 && (
        <Column padding="md">
          <Button variant="bare" label={t("annotate.choose.skip")} onPress={onNext} />
        </Column>
      )}
    </Column>
  );
};

const styles = StyleSheet.create({
  strip: { paddingLeft: SPACE.sm, paddingRight: SPACE.xs, paddingBottom: SPACE.xs },
  remove: { marginLeft: "auto" },
});
