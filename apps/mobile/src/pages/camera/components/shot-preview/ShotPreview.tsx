import { Image } from "expo-image";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import type { Source } from "@/lib/uploads/attachment";
import { ClipReplay } from "@/shared/media-input/clip-replay/ClipReplay";
import { themed } from "@/theme/themed";

/** Covers the viewfinder, which keeps running behind a photo so that the next needs no wait. */
export const ShotPreview = ({ shot: { uri, kind } }: { shot: Source }): ReactElement => {
  const { t } = useTranslation();
  const styles = useStyles();
  const label = t(`camera.shot.${kind}`);
  return (
    <View style={styles.cover}>
      {kind === "video" ? (
        <ClipReplay uri={uri} label={label} />
      ) : (
        <Image
          source={{ uri }}
          accessible
          accessibilityLabel={label}
          contentFit="contain"
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
};

const useStyles = themed((colors) => ({
  cover: { ...StyleSheet.absoluteFill, backgroundColor: colors.page },
}));
