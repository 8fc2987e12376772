import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import type { Source } from "@/lib/uploads/attachment";
import { Tap } from "@/shared/ui/tap/Tap";
import { RADIUS } from "@/theme/scales";
import { themed } from "@/theme/themed";

type ShutterProps = {
  kind: Source["kind"];
  isRecording: boolean;
  isDisabled: boolean;
  onPress: () => void;
};

export const Shutter = ({ kind, isRecording, isDisabled, onPress }: ShutterProps): ReactElement => {
  const { t } = useTranslation();
  const styles = useStyles();
  const start = kind === "photo" ? "camera.takePhoto" : "camera.startRecording";
  return (
    <Tap
      label={t(isRecording ? "camera.stopRecording" : start)}
      isDisabled={isDisabled}
      style={styles.ring}
      onPress={() => onPress()}
    >
      <View style={[styles.disc, kind === "video" && styles.video, isRecording && styles.stop]} />
    </Tap>
  );
};

const RING = 78;
const DISC = 62;
const STOP = 30;

const useStyles = themed((colors) => ({
  ring: {
    width: RING,
    height: RING,
    alignItems: "center",
    borderWidth: 3,
    borderColor: colors.onScrim,
    borderRadius: RADIUS.round,
  },
  disc: { width: DISC, height: DISC, borderRadius: RADIUS.round, backgroundColor: colors.onScrim },
  video: { backgroundColor: colors.accentFill },
  stop: { width: STOP, height: STOP, borderRadius: RADIUS.sm },
}));
