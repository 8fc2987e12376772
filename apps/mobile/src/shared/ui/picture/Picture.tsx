import type { Media } from "@dfc/client/types";
import { Image, type ImageProps } from "expo-image";
import type { ReactElement } from "react";
import { Platform } from "react-native";
import { absoluteUrl } from "@/lib/api/server-address";

export type PictureSize = "thumb" | "card" | "large";

type PictureProps = Omit<ImageProps, "source"> & {
  media: Pick<Media, "id" | "pictures">;
  size?: PictureSize;
  /** What a screen reader says. Without it the picture is decoration. */
  label?: string;
};

// On the web a fade takes two more renders, which hold the picture back on a slow phone.
const FADE_MS = Platform.OS === "web" ? 0 : 150;

/** A photo, or a video's poster. Cached by id, because a signed URL changes from day to day. */
export const Picture = ({
  media,
  size = "card",
  label,
  contentFit = "cover",
  ...rest
}: PictureProps): ReactElement => {
  const { id, pictures } = media;
  return (
    <Image
      source={pictures && { uri: absoluteUrl(pictures[size]), cacheKey: `${id}-${size}` }}
      placeholder={pictures && { thumbhash: pictures.placeholder }}
      contentFit={contentFit}
      placeholderContentFit={contentFit}
      cachePolicy="memory-disk"
      recyclingKey={id}
      transition={FADE_MS}
      accessible={Boolean(label)}
      accessibilityLabel={label ?? ""}
      {...rest}
    />
  );
};
