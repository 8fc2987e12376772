import { useVideoPlayer, VideoView } from "expo-video";
import { type ReactElement, useEffect } from "react";
import { StyleSheet } from "react-native";

export const ClipReplay = ({ uri, label }: { uri: string; label: string }): ReactElement => {
  const player = useVideoPlayer(uri);
  useEffect(() => player.play(), [player]);
  // On Android, only a texture is drawn over the camera's own surface.
  return (
    <VideoView
      player={player}
      aria-label={label}
      playsInline
      surfaceType="textureView"
      style={styles.fill}
    />
  );
};

const styles = StyleSheet.create({ fill: { width: "100%", height: "100%" } });
