import { COUNT_LIMITS } from "@dfc/rules/limits";
import Camera from "lucide-react-native/icons/camera";
import Images from "lucide-react-native/icons/images";
import { type ReactElement, useEffect, useEffectEvent, useState } from "react";
import { useTranslation } from "react-i18next";
import type { Attachment } from "@/lib/uploads/attachment";
import { takeStrayShots } from "@/lib/uploads/camera-order";
import { AddTile } from "@/shared/media-input/add-tile/AddTile";
import { MediaGrid } from "@/shared/media-input/media-grid/MediaGrid";
import { useMediaList } from "@/shared/media-input/useMediaList";
import { Column } from "@/shared/ui/column/Column";
import { Row } from "@/shared/ui/row/Row";
import { Text } from "@/shared/ui/text/Text";
import { useIsCramped } from "@/theme/text-room";
import { DRAFT_FOLDER } from "../../data/drafts";
import type { ComposeForm } from "../../form/useComposeForm";
import { useFaultAt } from "../../form/useFaultAt";
import { moveItem } from "../../form/values";
import { MediaBench } from "../media-bench/MediaBench";
import { ShootingTips } from "../shooting-tips/ShootingTips";

type MediaFieldsProps = { form: ComposeForm; items: Attachment[] };

export const MediaFields = ({ form, items }: MediaFieldsProps): ReactElement => {
  const { t } = useTranslation();
  const isCramped = useIsCramped();
  const faultAt = useFaultAt(form);
  const [chosenId, setChosenId] = useState<string>();
  const update = (change: (present: Attachment[]) => Attachment[]): void =>
    form.setValue("media", change(form.getValues("media")));
  const list = useMediaList({
    items,
    update,
    folder: DRAFT_FOLDER,
    limit: COUNT_LIMITS.dilemmaMedia.max,
  });

  const addStrayShots = useEffectEvent(() => list.add(takeStrayShots()));
  useEffect(() => addStrayShots(), []);

  // A caption's fault would otherwise hide behind another item.
  const faulty = items.find((_, index) => faultAt(`media.${index}.caption`));
  const chosen = faulty ?? items.find(({ id }) => id === chosenId) ?? items[0];

  if (!chosen) {
    return (
      <>
        <Column gap="sm">
          <Row gap="md">
            <Column isFill>
              <AddTile
                isLarge={!isCramped}
                icon={Camera}
                label={t("uploads.camera")}
                onPress={list.openCamera}
              />
            </Column>
            <Column isFill>
              <AddTile
                isLarge={!isCramped}
                icon={Images}
                label={t("uploads.library")}
                onPress={list.openLibrary}
              />
            </Column>
          </Row>
          <Text variant="small" tone="muted">
            {t("compose.media.limits")}
          </Text>
        </Column>
        <ShootingTips />
      </>
    );
  }

  const index = items.indexOf(chosen);
  return (
    <Column gap="lg">
      <MediaBench
        item={chosen}
        index={index}
        count={items.length}
        captionFault={faultAt(`media.${index}.caption`)}
        onCaption={(caption) => {
          setChosenId(chosen.id);
          update((present) =>
            present.map((item) => (item.id === chosen.id ? { ...item, caption } : item)),
          );
        }}
        onMove={(to) => {
          setChosenId(chosen.id);
          update((present) => moveItem(present, index, to));
        }}
        onRemove={() => {
          setChosenId((items[index + 1] ?? items[index - 1])?.id);
          list.remove(chosen);
        }}
      />
      <MediaGrid list={list} selection={{ id: chosen.id, onSelect: setChosenId }} />
    </Column>
  );
};
