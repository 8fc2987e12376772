import { MEDIA_LIMITS } from "@dfc/rules/limits";
import { CameraView } from "expo-camera";
import { type ReactElement, useImperativeHandle, useRef } from "react";
import { StyleSheet } from "react-native";
import { JPEG_QUALITY, VIDEO_BITS_PER_SECOND } from "@/lib/uploads/sizes";
import type { ViewfinderProps } from "./lens";

export const Viewfinder = ({
  ref,
  kind,
  facing,
  flash,
  isMuted,
  onReady,
  onFail,
}: ViewfinderProps): ReactElement => {
  const camera = useRef<CameraView>(null);
  const isVideo = kind === "video";

  useImperativeHandle(ref, () => ({
    takePhoto: async () => (await camera.current?.takePictureAsync({ quality: JPEG_QUALITY }))?.uri,
    // iOS applies the bit rate only to a named codec, and H.264 plays everywhere.
    record: async () =>
      (await camera.current?.recordAsync({ maxDuration: MEDIA_LIMITS.videoSeconds, codec: "avc1" }))
        ?.uri,
    stopRecording: () => camera.current?.stopRecording(),
  }));

  return (
    <CameraView
      ref={camera}
      mode={isVideo ? "video" : "picture"}
      ratio={isVideo ? "16:9" : "4:3"}
      facing={facing}
      flash={isVideo ? "off" : flash}
      enableTorch={isVideo && flash === "on"}
      mute={isMuted}
      videoQuality="1080p"
      videoBitrate={VIDEO_BITS_PER_SECOND}
      style={StyleSheet.absoluteFill}
      onCameraReady={onReady}
      onMountError={onFail}
    />
  );
};
