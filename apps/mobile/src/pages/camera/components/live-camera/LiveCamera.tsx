import { StatusBar } from "expo-status-bar";
import MicOff from "lucide-react-native/icons/mic-off";
import SwitchCamera from "lucide-react-native/icons/switch-camera";
import X from "lucide-react-native/icons/x";
import { type ReactElement, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { SafeAreaView } from "react-native-safe-area-context";
import type { Source } from "@/lib/uploads/attachment";
import { Column } from "@/shared/ui/column/Column";
import { IconButton } from "@/shared/ui/icon-button/IconButton";
import { Notice } from "@/shared/ui/notice/Notice";
import { Row } from "@/shared/ui/row/Row";
import { Switcher } from "@/shared/ui/switcher/Switcher";
import { BAR_HEIGHT, CONTENT_WIDTH, SPACE } from "@/theme/scales";
import { themed } from "@/theme/themed";
import { openSettings } from "../../device/access";
import { useAccess } from "../../hooks/useAccess";
import type { Order } from "../../hooks/useOrder";
import { useShooting } from "../../hooks/useShooting";
import { Countdown } from "../countdown/Countdown";
import { FlashButton } from "../flash-button/FlashButton";
import { KeptShots } from "../kept-shots/KeptShots";
import { ShotChoices } from "../shot-choices/ShotChoices";
import { ShotPreview } from "../shot-preview/ShotPreview";
import { Shutter } from "../shutter/Shutter";
import type { Facing, Flash, Lens } from "../viewfinder/lens";
import { Viewfinder } from "../viewfinder/Viewfinder";

const KINDS = ["photo", "video"] as const;

type LiveCameraProps = { order: Order; isAllowed: boolean; onFail: () => void };

export const LiveCamera = ({ order, isAllowed, onFail }: LiveCameraProps): ReactElement => {
  const { t } = useTranslation();
  const styles = useStyles();
  const lens = useRef<Lens>(null);
  const { taking, shot, take, stop, clear } = useShooting(lens);
  const [kind, setKind] = useState<Source["kind"]>("photo");
  const [facing, setFacing] = useState<Facing>("back");
  const [flashes, setFlashes] = useState<Record<Source["kind"], Flash>>({
    photo: "off",
    video: "off",
  });
  const isVideo = kind === "video";
  const microphone = useAccess("microphone", isVideo);
  const isMuted = !isVideo || microphone !== "granted";
  const isRecording = taking === "video";
  const isIdle = !taking && !shot;

  // iOS says that it is ready only when it starts, so each set-up gets a viewfinder of its own.
  const setUp = [kind, facing, isMuted].join();
  const [readySetUp, setReadySetUp] = useState<string>();
  if (readySetUp && readySetUp !== setUp) setReadySetUp(undefined);
  const canStart = isAllowed && !(isVideo && microphone === "unknown");

  return (
    <SafeAreaView style={styles.page}>
      <StatusBar style="light" />
      <Row justify={isIdle ? "space-between" : "center"} style={styles.bar}>
        {isIdle && (
          <>
            <IconButton
              icon={X}
              tone="onScrim"
              label={t("common.close")}
              onPress={() => order.finish()}
            />
            <FlashButton
              kind={kind}
              value={flashes[kind]}
              onChange={(flash) => setFlashes({ ...flashes, [kind]: flash })}
            />
          </>
        )}
        {isRecording && <Countdown />}
      </Row>
      <View style={styles.fill}>
        {canStart && (
          <Viewfinder
            key={setUp}
            ref={lens}
            kind={kind}
            facing={facing}
            flash={shot ? "off" : flashes[kind]}
            isMuted={isMuted}
            onReady={() => setReadySetUp(setUp)}
            onFail={onFail}
          />
        )}
        {shot && <ShotPreview shot={shot} />}
        {isVideo && microphone === "denied" && !shot && (
          <View style={styles.notice}>
            <Notice
              tone="warning"
              icon={MicOff}
              message={t("camera.silent")}
              action={
                isIdle
                  ? { label: t("camera.openSettings"), onPress: () => openSettings() }
                  : undefined
              }
            />
          </View>
        )}
      </View>
      <Column gap="lg" padding="lg" justify="center" style={styles.controls}>
        {shot ? (
          <ShotChoices shot={shot} order={order} onClear={clear} />
        ) : (
          <>
            <Row>
              <Row isFill>{!taking && <KeptShots order={order} />}</Row>
              <Shutter
                kind={kind}
                isRecording={isRecording}
                isDisabled={!isRecording && (!readySetUp || !isIdle)}
                onPress={isRecording ? stop : () => take(kind)}
              />
              <Row isFill justify="flex-end">
                <IconButton
                  icon={SwitchCamera}
                  variant="inset"
                  label={t("camera.flip")}
                  isDisabled={!isIdle}
                  onPress={() => setFacing(facing === "back" ? "front" : "back")}
                />
              </Row>
            </Row>
            {!order.isPhotosOnly && (
              <View aria-hidden={!isIdle} style={[styles.modes, !isIdle && styles.away]}>
                <Switcher
                  role="radio"
                  label={t("camera.mode")}
                  options={KINDS.map((value) => ({ value, label: t(`camera.modes.${value}`) }))}
                  value={kind}
                  onChange={(chosen) => isIdle && setKind(chosen)}
                />
              </View>
            )}
          </>
        )}
      </Column>
    </SafeAreaView>
  );
};

const useStyles = themed((colors) => ({
  page: { flex: 1, backgroundColor: colors.page },
  fill: { flex: 1 },
  bar: { minHeight: BAR_HEIGHT, paddingHorizontal: SPACE.xs },
  notice: { position: "absolute", left: SPACE.lg, right: SPACE.lg, bottom: SPACE.sm },
  // One height for shooting and choosing, so that the picture doesn't jump.
  controls: { width: "100%", maxWidth: CONTENT_WIDTH.narrow, minHeight: 172, alignSelf: "center" },
  modes: { width: 200, alignSelf: "center" },
  away: { opacity: 0 },
}));
