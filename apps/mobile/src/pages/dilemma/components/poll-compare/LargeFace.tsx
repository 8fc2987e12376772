import type { PollOption } from "@dfc/client/types";
import type { ReactElement } from "react";
import { View } from "react-native";
import { BlankFace } from "@/shared/poll/blank-face/BlankFace";
import { LayeredPicture } from "@/shared/zoom/layered-picture/LayeredPicture";
import { ZoomFrame } from "@/shared/zoom/zoom-frame/ZoomFrame";
import { SPACE } from "@/theme/scales";
import { themed } from "@/theme/themed";
import { VideoClip } from "../video-clip/VideoClip";

/** Fills its parent with an option's whole picture, its colour, or both. */
export const LargeFace = ({ option: { media, swatch } }: { option: PollOption }): ReactElement => {
  const styles = useStyles();
  return (
    <View style={styles.face}>
      {!media && swatch === null && <BlankFace />}
      {media && (
        <View style={styles.fill}>
          {media.kind === "video" ? (
            <VideoClip media={media} />
          ) : (
            <ZoomFrame picture={media}>
              <LayeredPicture media={media} />
            </ZoomFrame>
          )}
        </View>
      )}
      {swatch !== null && (
        <View style={[media ? styles.band : styles.fill, { backgroundColor: swatch }]} />
      )}
    </View>
  );
};

const useStyles = themed((colors) => ({
  face: { flex: 1, backgroundColor: colors.inset },
  fill: { flex: 1 },
  band: { height: SPACE.xxl },
}));
