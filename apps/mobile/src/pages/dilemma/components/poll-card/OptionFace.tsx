import type { PollOption } from "@dfc/client/types";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { BlankFace } from "@/shared/blank-face/BlankFace";
import { SPACE } from "@/theme/scales";
import { themed } from "@/theme/themed";
import { Thumbnail } from "../thumbnail/Thumbnail";

/** An option's picture, its colour, or the picture over a band of the colour. */
export const OptionFace = ({ option: { media, swatch } }: { option: PollOption }): ReactElement => {
  const styles = useStyles();
  return (
    <View style={[styles.face, swatch !== null && { backgroundColor: swatch }]}>
      {!media && swatch === null && <BlankFace />}
      {media && (
        <Thumbnail
          media={media}
          size="card"
          style={[StyleSheet.absoluteFill, swatch !== null && styles.aboveBand]}
        />
      )}
    </View>
  );
};

const useStyles = themed((colors) => ({
  face: { aspectRatio: 5 / 4, backgroundColor: colors.inset },
  aboveBand: { bottom: SPACE.xl },
}));
