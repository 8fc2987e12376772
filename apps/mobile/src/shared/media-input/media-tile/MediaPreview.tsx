import { Image, type ImageProps } from "expo-image";
import Film from "lucide-react-native/icons/film";
import ImageIcon from "lucide-react-native/icons/image";
import { type ReactElement, useState } from "react";
import { type StyleProp, StyleSheet, View, type ViewStyle } from "react-native";
import { type Attachment, needsTransparency } from "@/lib/uploads/attachment";
import { useUpload } from "@/shared/media-input/useUploadStatus";
import { Icon } from "@/shared/ui/icon/Icon";
import { Picture } from "@/shared/ui/picture/Picture";
import { themed } from "@/theme/themed";

type MediaPreviewProps = Pick<ImageProps, "contentFit"> & {
  item: Attachment;
  style?: StyleProp<ViewStyle>;
};

/** The device's copy, which needs no network. The server's stands in if that can't be drawn. */
export const MediaPreview = ({
  item,
  contentFit = "cover",
  style = StyleSheet.absoluteFill,
}: MediaPreviewProps): ReactElement => {
  const styles = useStyles();
  const { previewUri, media } = useUpload(item.id);
  const [brokenUri, setBrokenUri] = useState<string>();
  const shared = { contentFit, style: StyleSheet.absoluteFill };

  // The server puts a floor plan on white, and turns a WebP upright.
  const isServersTruer = media?.pictures && item.path && needsTransparency(item.path);

  const picture = (): ReactElement => {
    if (previewUri && previewUri !== brokenUri && !isServersTruer) {
      const noteBroken = (): void => setBrokenUri(previewUri);
      return <Image {...shared} source={{ uri: previewUri }} alt="" onError={noteBroken} />;
    }
    if (media?.pictures) return <Picture {...shared} media={media} />;
    return <Icon icon={item.kind === "video" ? Film : ImageIcon} size="lg" tone="muted" />;
  };
  return <View style={[styles.ground, style]}>{picture()}</View>;
};

const useStyles = themed((colors) => ({
  ground: {
    alignItems: "center",
    justifyContent: "center",
    overflow: "hidden",
    backgroundColor: colors.inset,
  },
}));
