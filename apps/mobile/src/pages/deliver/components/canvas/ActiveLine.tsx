import { INKS } from "@dfc/rules/drawing/inks";
import type { Line } from "@dfc/rules/drawing/line-path";
import type { Size } from "@dfc/rules/drawing/size";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { LineLayer } from "@/shared/annotations/line-layer/LineLayer";
import { ZoomAnchor } from "@/shared/zoom/zoom-anchor/ZoomAnchor";
import { RADIUS, SPACE } from "@/theme/scales";

type ActiveLineProps = { picture: Size; line: Line; isSelected: boolean };

/** The line being drawn or chosen. A chosen arrow has a handle at each end. */
export const ActiveLine = ({ picture, line, isSelected }: ActiveLineProps): ReactElement => (
  <>
    <LineLayer picture={picture} annotations={[line]} isSelected={isSelected} />
    {isSelected &&
      line.type === "arrow" &&
      (["from", "to"] as const).map((end) => (
        <ZoomAnchor key={end} at={line[end]}>
          <View style={styles.handle} />
        </ZoomAnchor>
      ))}
  </>
);

const styles = StyleSheet.create({
  handle: {
    width: SPACE.md,
    height: SPACE.md,
    borderWidth: 2,
    borderColor: INKS.black,
    borderRadius: RADIUS.round,
    backgroundColor: INKS.white,
  },
});
