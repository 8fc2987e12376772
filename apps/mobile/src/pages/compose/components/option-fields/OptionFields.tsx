import { TEXT_LIMITS } from "@dfc/rules/limits";
import ImagePlus from "lucide-react-native/icons/image-plus";
import X from "lucide-react-native/icons/x";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import type { Attachment } from "@/lib/uploads/attachment";
import { AddTile } from "@/shared/media-input/add-tile/AddTile";
import { MediaTile } from "@/shared/media-input/media-tile/MediaTile";
import { UploadFault } from "@/shared/media-input/upload-fault/UploadFault";
import { useMediaList } from "@/shared/media-input/useMediaList";
import { Column } from "@/shared/ui/column/Column";
import { IconButton } from "@/shared/ui/icon-button/IconButton";
import { Row } from "@/shared/ui/row/Row";
import { TextField } from "@/shared/ui/text-field/TextField";
import { useIsSnug } from "@/theme/text-room";
import { DRAFT_FOLDER } from "../../data/drafts";
import type { OptionValues } from "../../form/values";
import { OptionColour } from "./OptionColour";
import { OptionPictureSheet } from "./OptionPictureSheet";

type OptionFieldsProps = {
  option: OptionValues;
  index: number;
  /** The post's own photos and videos, which an option may reuse. */
  postMedia: Attachment[];
  fault: string | undefined;
  onChange: (changes: Partial<OptionValues>) => void;
  onRemove?: () => void;
};

export const OptionFields = ({
  option,
  index,
  postMedia,
  fault,
  onChange,
  onRemove,
}: OptionFieldsProps): ReactElement => {
  const { t } = useTranslation();
  const isSnug = useIsSnug();
  const [isPicking, setIsPicking] = useState(false);
  const { media } = option;
  const items = media ? [media] : [];
  const list = useMediaList({
    items,
    update: (change) => onChange({ media: change(items)[0] ?? null }),
    folder: DRAFT_FOLDER,
    limit: 1,
  });
  const number = index + 1;
  const name = t("compose.poll.option", { number });
  const pictureName = t("compose.poll.pictureOf", { number });

  const picture = (
    <View style={styles.picture}>
      {media ? (
        <MediaTile item={media} name={pictureName} onRemove={() => list.remove(media)} />
      ) : (
        <AddTile
          icon={ImagePlus}
          label={t("compose.poll.addPicture", { number })}
          isLabelHidden
          onPress={() => setIsPicking(true)}
        />
      )}
    </View>
  );
  const tools = (
    <>
      <OptionColour
        label={t("compose.poll.colourOf", { number })}
        value={option.swatch}
        onChange={(swatch) => onChange({ swatch })}
      />
      {onRemove && (
        <IconButton
          icon={X}
          tone="muted"
          label={t("uploads.remove", { name })}
          onPress={() => onRemove()}
        />
      )}
    </>
  );

  return (
    <Column gap="sm">
      <Row gap="md" align="flex-start">
        {!isSnug && picture}
        <Column isFill>
          <TextField
            label={name}
            placeholder={t("compose.poll.optionExample")}
            limit={TEXT_LIMITS.pollOption}
            value={option.label}
            error={fault}
            returnKeyType="done"
            onChangeText={(label) => onChange({ label })}
            trailing={!isSnug && tools}
          />
        </Column>
      </Row>
      {/* Where room is short, the name has its line to itself. */}
      {isSnug && (
        <Row gap="xs" justify="space-between">
          {picture}
          <Row>{tools}</Row>
        </Row>
      )}
      {media && <UploadFault item={media} name={pictureName} onRemove={() => list.remove(media)} />}
      <OptionPictureSheet
        title={pictureName}
        isOpen={isPicking}
        list={list}
        postMedia={postMedia}
        onClose={() => setIsPicking(false)}
      />
    </Column>
  );
};

const styles = StyleSheet.create({ picture: { width: 72 } });
