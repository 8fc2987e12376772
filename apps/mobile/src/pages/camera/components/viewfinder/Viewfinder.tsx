import { fitInside, type Size } from "@dfc/rules/drawing/size";
import { MEDIA_LIMITS } from "@dfc/rules/limits";
import { CameraView } from "expo-camera";
import { type ReactElement, useImperativeHandle, useRef, useState } from "react";
import { StyleSheet, View } from "react-native";
import { JPEG_QUALITY, VIDEO_BITS_PER_SECOND } from "@/lib/uploads/sizes";
import type { ViewfinderProps } from "./lens";

const SIDEWAYS_SHAPES = { photo: { width: 4, height: 3 }, video: { width: 16, height: 9 } };

export const Viewfinder = ({
  ref,
  kind,
  facing,
  flash,
  isMuted,
  isSideways,
  onReady,
  onFail,
}: ViewfinderProps): ReactElement => {
  const camera = useRef<CameraView>(null);
  const isVideo = kind === "video";
  // iOS crops a photo to the preview, so the preview has the sensor's own shape.
  const [room, setRoom] = useState<Size>();
  const { width, height } = SIDEWAYS_SHAPES[kind];
  const shape = isSideways ? { width, height } : { width: height, height: width };

  useImperativeHandle(ref, () => ({
    takePhoto: async () => (await camera.current?.takePictureAsync({ quality: JPEG_QUALITY }))?.uri,
    // iOS applies the bit rate only to a named codec, and H.264 plays everywhere.
    record: async () =>
      (await camera.current?.recordAsync({ maxDuration: MEDIA_LIMITS.videoSeconds, codec: "avc1" }))
        ?.uri,
    stopRecording: () => camera.current?.stopRecording(),
  }));

  return (
    <View
      testID="viewfinder"
      style={styles.room}
      onLayout={({ nativeEvent }) => setRoom(nativeEvent.layout)}
    >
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
        responsiveOrientationWhenOrientationLocked
        style={room ? fitInside(shape, room) : StyleSheet.absoluteFill}
        onCameraReady={onReady}
        onMountError={onFail}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  room: { ...StyleSheet.absoluteFill, alignItems: "center", justifyContent: "center" },
});
