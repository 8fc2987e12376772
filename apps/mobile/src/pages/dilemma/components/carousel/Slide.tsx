import type { Media } from "@dfc/client/types";
import { fitInside, type Size } from "@dfc/rules/drawing/size";
import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Tap } from "@/shared/ui/tap/Tap";
import { LayeredPicture } from "@/shared/zoom/layered-picture/LayeredPicture";
import { VideoClip } from "../video-clip/VideoClip";

type SlideProps = {
  media: Media;
  frame: Size;
  label: string;
  /** How many slides away the one in view is. Far ones fetch nothing. */
  distance: number;
  onOpen: () => void;
  children: ReactNode;
};

/** The whole picture, never cropped, so that a pin can be anywhere on it. */
export const Slide = ({
  media,
  frame,
  label,
  distance,
  onOpen,
  children,
}: SlideProps): ReactElement => {
  const isNear = distance <= 1;
  return (
    <View style={[frame, styles.slide]}>
      {media.kind === "video" ? (
        // A video that leaves the frame loses its player, and so stops.
        isNear && <VideoClip key={distance} media={media} />
      ) : (
        <View style={fitInside(media, frame)}>
          <Tap
            label={label}
            accessibilityHint={media.caption}
            style={StyleSheet.absoluteFill}
            onPress={onOpen}
          >
            {isNear && <LayeredPicture media={media} isSharp={distance === 0} />}
          </Tap>
          {children}
        </View>
      )}
    </View>
  );
};

const styles = StyleSheet.create({ slide: { alignItems: "center", justifyContent: "center" } });
