import Camera from "lucide-react-native/icons/camera";
import Images from "lucide-react-native/icons/images";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { showToast } from "@/lib/toast";
import type { Attachment } from "@/lib/uploads/attachment";
import { sourceOfKept } from "@/lib/uploads/prepare";
import { MediaPreview } from "@/shared/media-input/media-tile/MediaPreview";
import { useItemName } from "@/shared/media-input/useItemName";
import type { MediaList } from "@/shared/media-input/useMediaList";
import { Column } from "@/shared/ui/column/Column";
import { Group } from "@/shared/ui/group/Group";
import { OptionRow } from "@/shared/ui/option-row/OptionRow";
import { Row } from "@/shared/ui/row/Row";
import { Sheet, type SheetProps } from "@/shared/ui/sheet/Sheet";
import { Tap } from "@/shared/ui/tap/Tap";

type OptionPictureSheetProps = Omit<SheetProps, "children"> & {
  list: MediaList;
  postMedia: Attachment[];
};

export const OptionPictureSheet = ({
  list,
  postMedia,
  ...sheet
}: OptionPictureSheetProps): ReactElement => {
  const { t } = useTranslation();
  const nameOf = useItemName();
  const reusable = postMedia.filter(({ path }) => path);

  const closeThen = (action: () => void) => (): void => {
    sheet.onClose();
    action();
  };
  // A copy, because an upload belongs to one place.
  const reuse = async (item: Attachment): Promise<void> => {
    const source = await sourceOfKept(item);
    if (source) list.add([source]);
    else showToast(t("uploads.faults.missing"), "error");
  };

  return (
    <Sheet {...sheet}>
      {reusable.length > 0 && (
        <Group title={t("compose.poll.fromPost")}>
          <Row gap="sm" canWrap>
            {reusable.map((item) => (
              <Tap
                key={item.id}
                label={nameOf(item, postMedia.indexOf(item))}
                style={styles.tile}
                onPress={closeThen(() => reuse(item))}
              >
                <MediaPreview item={item} />
              </Tap>
            ))}
          </Row>
        </Group>
      )}
      <Column>
        <OptionRow icon={Camera} label={t("uploads.camera")} onPress={closeThen(list.openCamera)} />
        <OptionRow
          icon={Images}
          label={t("uploads.library")}
          onPress={closeThen(list.openLibrary)}
        />
      </Column>
    </Sheet>
  );
};

const styles = StyleSheet.create({ tile: { width: 82, height: 82 } });
