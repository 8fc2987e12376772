import type { ReactElement, ReactNode } from "react";
import { View, type ViewProps } from "react-native";
import { SPACE } from "@/theme/scales";
import { themed } from "@/theme/themed";
import { BlankFace } from "../blank-face/BlankFace";

type OptionFaceProps = Pick<ViewProps, "style"> & {
  swatch: string | null;
  /** The picture, which fills its parent. */
  children: ReactNode;
};

/** An option's picture, its colour, or the picture over a band of the colour. */
export const OptionFace = ({ swatch, style, children }: OptionFaceProps): ReactElement => {
  const styles = useStyles();
  const hasSwatch = swatch !== null;
  return (
    <View style={[styles.face, style ?? styles.tile, hasSwatch && { backgroundColor: swatch }]}>
      {children ? (
        <View style={[styles.picture, hasSwatch && styles.aboveBand]}>{children}</View>
      ) : (
        !hasSwatch && <BlankFace />
      )}
    </View>
  );
};

const useStyles = themed((colors) => ({
  face: { backgroundColor: colors.inset },
  tile: { aspectRatio: 5 / 4 },
  picture: { flex: 1 },
  aboveBand: { marginBottom: SPACE.xl },
}));
