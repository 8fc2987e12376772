import type { Media } from "@dfc/client/types";
import Play from "lucide-react-native/icons/play";
import type { ReactElement } from "react";
import { StyleSheet, View, type ViewProps } from "react-native";
import { Icon } from "@/shared/ui/icon/Icon";
import { Picture, type PictureSize } from "@/shared/ui/picture/Picture";
import { RADIUS, SPACE } from "@/theme/scales";
import { themed } from "@/theme/themed";

type ThumbnailProps = Pick<ViewProps, "style"> & { media: Media; size?: PictureSize };

/** A cropped photo, or a video's poster with a play mark. Without a `style` it fills its parent. */
export const Thumbnail = ({ media, size = "thumb", style }: ThumbnailProps): ReactElement => {
  const styles = useStyles();
  return (
    <View style={[styles.frame, style ?? StyleSheet.absoluteFill]}>
      <Picture media={media} size={size} style={StyleSheet.absoluteFill} />
      {media.kind === "video" && (
        <View style={styles.mark}>
          <Icon icon={Play} size="xs" tone="onScrim" isFilled />
        </View>
      )}
    </View>
  );
};

const useStyles = themed((colors) => ({
  frame: {
    alignItems: "center",
    justifyContent: "center",
    overflow: "hidden",
    backgroundColor: colors.inset,
  },
  mark: { padding: SPACE.sm, borderRadius: RADIUS.round, backgroundColor: colors.scrim },
}));
