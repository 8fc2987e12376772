import X from "lucide-react-native/icons/x";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import type { Attachment } from "@/lib/uploads/attachment";
import { Icon } from "@/shared/ui/icon/Icon";
import { Tap } from "@/shared/ui/tap/Tap";
import { RADIUS, SPACE } from "@/theme/scales";
import { themed } from "@/theme/themed";
import { MediaPreview } from "./MediaPreview";
import { UploadMark } from "./UploadMark";

type MediaTileProps = {
  item: Attachment;
  name: string;
  isSelected?: boolean;
  onSelect?: () => void;
  onRemove?: () => void;
};

/** A square as wide as its parent. */
export const MediaTile = ({
  item,
  name,
  isSelected,
  onSelect,
  onRemove,
}: MediaTileProps): ReactElement => {
  const { t } = useTranslation();
  const styles = useStyles();
  const preview = <MediaPreview item={item} />;
  return (
    <View style={styles.tile}>
      {onSelect ? (
        <Tap
          role="radio"
          label={name}
          aria-checked={isSelected}
          style={styles.fill}
          onPress={onSelect}
        >
          {preview}
        </Tap>
      ) : (
        <View accessible role="img" aria-label={name} style={styles.fill}>
          {preview}
        </View>
      )}
      <UploadMark item={item} name={name} />
      {isSelected && <View style={styles.ring} />}
      {onRemove && (
        <Tap label={t("uploads.remove", { name })} style={styles.remove} onPress={onRemove}>
          <View style={styles.cross}>
            <Icon icon={X} size="xs" tone="onScrim" />
          </View>
        </Tap>
      )}
    </View>
  );
};

const useStyles = themed((colors) => ({
  tile: { aspectRatio: 1, borderRadius: RADIUS.sm, overflow: "hidden" },
  fill: { ...StyleSheet.absoluteFill },
  ring: {
    ...StyleSheet.absoluteFill,
    borderWidth: 3,
    borderColor: colors.accentFill,
    pointerEvents: "none",
  },
  remove: {
    position: "absolute",
    top: 0,
    right: 0,
    padding: SPACE.xs,
    alignItems: "flex-end",
    justifyContent: "flex-start",
  },
  cross: { padding: SPACE.xs, borderRadius: RADIUS.round, backgroundColor: colors.scrim },
}));
