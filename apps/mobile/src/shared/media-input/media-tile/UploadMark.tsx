import Ban from "lucide-react-native/icons/ban";
import CloudOff from "lucide-react-native/icons/cloud-off";
import Play from "lucide-react-native/icons/play";
import RotateCw from "lucide-react-native/icons/rotate-cw";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { asClock } from "@/lib/i18n/useFormat";
import type { Attachment } from "@/lib/uploads/attachment";
import { startUpload } from "@/lib/uploads/uploads";
import { useUpload } from "@/shared/media-input/useUploadStatus";
import { Badge } from "@/shared/ui/badge/Badge";
import { Icon } from "@/shared/ui/icon/Icon";
import { ProgressBar } from "@/shared/ui/progress-bar/ProgressBar";
import { Tap } from "@/shared/ui/tap/Tap";
import { SPACE } from "@/theme/scales";
import { themed } from "@/theme/themed";

/** Drawn over a picture: how far its upload is, or what it needs. */
export const UploadMark = ({
  item,
  name,
}: {
  item: Attachment;
  name: string;
}): ReactElement | null => {
  const { t } = useTranslation();
  const styles = useStyles();
  const { phase, progress, media } = useUpload(item.id);

  switch (phase) {
    case "ready":
      return media?.durationSec ? (
        <View style={styles.foot}>
          <View style={styles.start}>
            <Badge variant="overlay" icon={Play} label={asClock(media.durationSec)} />
          </View>
        </View>
      ) : null;
    case "failed":
      return (
        <View style={styles.veil}>
          <Tap label={t("uploads.retryItem", { name })} onPress={() => startUpload(item)}>
            <Badge variant="solid" icon={RotateCw} label={t("uploads.retry")} />
          </Tap>
        </View>
      );
    case "unusable":
      return (
        <View style={[styles.veil, styles.inert]}>
          <Icon icon={Ban} tone="onScrim" />
        </View>
      );
    case "offline":
      return (
        <View accessible role="img" aria-label={t("uploads.waiting", { name })} style={styles.foot}>
          <View style={[styles.start, styles.chip]}>
            <Icon icon={CloudOff} size="xs" tone="onScrim" />
          </View>
        </View>
      );
    default:
      return (
        <View style={[styles.foot, styles.shaded]}>
          <ProgressBar label={t("uploads.sending", { name })} value={progress} />
        </View>
      );
  }
};

const useStyles = themed((colors) => ({
  foot: {
    position: "absolute",
    left: 0,
    right: 0,
    bottom: 0,
    padding: SPACE.xs,
    pointerEvents: "none",
  },
  shaded: { backgroundColor: colors.scrim },
  start: { alignSelf: "flex-start" },
  chip: { padding: SPACE.xs, backgroundColor: colors.scrim },
  veil: {
    ...StyleSheet.absoluteFill,
    alignItems: "center",
    justifyContent: "center",
    backgroundColor: colors.scrim,
    pointerEvents: "box-none",
  },
  inert: { pointerEvents: "none" },
}));
