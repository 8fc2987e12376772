import MicOff from "lucide-react-native/icons/mic-off";
import SwitchCamera from "lucide-react-native/icons/switch-camera";
import X from "lucide-react-native/icons/x";
import { type ReactElement, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import type { Source } from "@/lib/uploads/attachment";
import { IconButton } from "@/shared/ui/icon-button/IconButton";
import { Notice } from "@/shared/ui/notice/Notice";
import { Row } from "@/shared/ui/row/Row";
import { Switcher } from "@/shared/ui/switcher/Switcher";
import { SPACE } from "@/theme/scales";
import { openSettings } from "../../device/access";
import { useAccess } from "../../hooks/useAccess";
import type { Order } from "../../hooks/useOrder";
import { useShooting } from "../../hooks/useShooting";
import { CameraFrame } from "../camera-frame/CameraFrame";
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
  const { width, height } = useWindowDimensions();
  const isSideways = width > height;
  // Android fixes a video's rotation when the camera starts, so turning the phone starts it again.
  const [startsSideways, setStartsSideways] = useState(isSideways);
  if (isIdle && startsSideways !== isSideways) setStartsSideways(isSideways);
  // On iOS, the player takes the microphone from a camera that is running.
  const isReplaying = shot?.kind === "video";

  // iOS says that it is ready only when it starts, so each set-up gets a viewfinder of its own.
  const setUp = [kind, facing, isMuted, isReplaying, isVideo && startsSideways].join();
  const [readySetUp, setReadySetUp] = useState<string>();
  if (readySetUp && readySetUp !== setUp) setReadySetUp(undefined);
  const canStart = isAllowed && !isReplaying && !(isVideo && microphone === "unknown");

  const bar = isIdle ? (
    <Row isFill justify="space-between">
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
    </Row>
  ) : (
    isRecording && <Countdown />
  );

  const shooting = (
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
  );

  return (
    <CameraFrame
      isSideways={isSideways}
      bar={bar}
      controls={shot ? <ShotChoices shot={shot} order={order} onClear={clear} /> : shooting}
    >
      {canStart && (
        <Viewfinder
          key={setUp}
          ref={lens}
          kind={kind}
          facing={facing}
          flash={shot ? "off" : flashes[kind]}
          isMuted={isMuted}
          isSideways={isSideways}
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
    </CameraFrame>
  );
};

const styles = StyleSheet.create({
  notice: { position: "absolute", left: SPACE.lg, right: SPACE.lg, bottom: SPACE.sm },
  modes: { width: 200, alignSelf: "center" },
  away: { opacity: 0 },
});
