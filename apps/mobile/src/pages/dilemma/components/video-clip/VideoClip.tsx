import type { Media } from "@dfc/client/types";
import Play from "lucide-react-native/icons/play";
import { type ReactElement, useId, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { create } from "zustand";
import { asClock } from "@/lib/i18n/useFormat";
import { Icon } from "@/shared/ui/icon/Icon";
import { Picture } from "@/shared/ui/picture/Picture";
import { Tap } from "@/shared/ui/tap/Tap";
import { Text } from "@/shared/ui/text/Text";
import { RADIUS, SPACE } from "@/theme/scales";
import { themed } from "@/theme/themed";
import { PlayingVideo } from "./PlayingVideo";

/** Only the clip started last has a player, so two never sound at once. */
const useLastStarted = create<{ clipId?: string }>(() => ({}));

/** Fills its parent with the poster. Nothing of the video is fetched until it is tapped. */
export const VideoClip = ({ media }: { media: Media }): ReactElement => {
  const { t } = useTranslation();
  const styles = useStyles();
  const clipId = useId();
  const isStarted = useLastStarted((last) => last.clipId === clipId);
  const [hasFailed, setHasFailed] = useState(false);

  const start = (): void => {
    setHasFailed(false);
    useLastStarted.setState({ clipId });
  };

  return (
    <View style={StyleSheet.absoluteFill}>
      <Picture media={media} contentFit="contain" style={StyleSheet.absoluteFill} />
      {isStarted && !hasFailed ? (
        <PlayingVideo media={media} onFail={() => setHasFailed(true)} />
      ) : (
        <Tap label={t("dilemma.gallery.play")} style={styles.cover} onPress={start}>
          <View style={styles.button}>
            <Icon icon={Play} tone="onScrim" isFilled />
            <Text variant={hasFailed ? "small" : "mono"} tone="onScrim" aria-live="polite">
              {hasFailed ? t("dilemma.gallery.playFailed") : asClock(media.durationSec ?? 0)}
            </Text>
          </View>
        </Tap>
      )}
    </View>
  );
};

const useStyles = themed((colors) => ({
  cover: { flex: 1, alignItems: "center", padding: SPACE.lg },
  button: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACE.sm,
    maxWidth: "100%",
    paddingVertical: SPACE.md,
    paddingHorizontal: SPACE.lg,
    borderRadius: RADIUS.round,
    backgroundColor: colors.scrim,
  },
}));
