import type { Media } from "@dfc/client/types";
import { useEventListener } from "expo";
import { useIsFocused } from "expo-router";
import { useVideoPlayer, VideoView } from "expo-video";
import { type ReactElement, useEffect, useRef, useState } from "react";
import { Dimensions, StyleSheet, View } from "react-native";
import { absoluteUrl } from "@/lib/api/server-address";

const LOOK_EVERY_MS = 250;

type PlayingVideoProps = { media: Media; onFail: () => void };

/** Plays from the moment it mounts, and pauses when it is scrolled, swiped or navigated away. */
export const PlayingVideo = ({ media, onFail }: PlayingVideoProps): ReactElement => {
  // A refetch may sign the URL anew, which must not restart the video.
  const [uri] = useState(absoluteUrl(media.url));
  const player = useVideoPlayer(uri);
  const frame = useRef<View>(null);
  const isFocused = useIsFocused();
  useEventListener(player, "statusChange", ({ status }) => status === "error" && onFail());

  useEffect(() => player.play(), [player]);
  useEffect(() => {
    if (!isFocused) player.pause();
  }, [player, isFocused]);

  // It sits inside two scrolling views, so it looks where it is in place of asking both.
  useEffect(() => {
    const pauseIfOutOfView = (x: number, y: number, width: number, height: number): void => {
      const window = Dimensions.get("window");
      const isInView =
        isBetween(x + width / 2, window.width) && isBetween(y + height / 2, window.height);
      if (!isInView) player.pause();
    };
    const timer = setInterval(() => {
      if (player.playing) frame.current?.measureInWindow(pauseIfOutOfView);
    }, LOOK_EVERY_MS);
    return () => clearInterval(timer);
  }, [player]);

  return (
    <View ref={frame} collapsable={false} style={styles.fill}>
      <VideoView player={player} playsInline surfaceType="textureView" style={styles.fill} />
    </View>
  );
};

const isBetween = (position: number, end: number): boolean => position > 0 && position < end;

const styles = StyleSheet.create({ fill: { width: "100%", height: "100%" } });
