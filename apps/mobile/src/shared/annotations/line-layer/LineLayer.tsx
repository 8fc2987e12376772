import type { Annotation } from "@dfc/client/types";
import { inkAgainst, inkOf } from "@dfc/rules/drawing/inks";
import { INK_WIDTH, linePath, sheetFor } from "@dfc/rules/drawing/line-path";
import type { Size } from "@dfc/rules/drawing/size";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { G, Path } from "react-native-svg";

/** A faint edge keeps any ink readable on any wall. A selected line has a broad one. */
const EDGES = {
  rest: { strokeWidth: 72, strokeOpacity: 0.35 },
  selected: { strokeWidth: 115, strokeOpacity: 0.7 },
} as const;

type LineLayerProps = { picture: Size; annotations: readonly Annotation[]; isSelected?: boolean };

/** The arrows and freehand lines over a photo. It fills its parent. */
export const LineLayer = ({ picture, annotations, isSelected }: LineLayerProps): ReactElement => {
  const sheet = sheetFor(picture);
  // One path for each colour keeps a crowded photo to a handful of native views.
  const paths = new Map<string, string>();
  for (const annotation of annotations) {
    if (annotation.type === "pin") continue;
    const ink = inkOf(annotation);
    paths.set(ink, (paths.get(ink) ?? "") + linePath(annotation, sheet));
  }
  return (
    <View aria-hidden testID="lines" style={styles.layer}>
      <Svg width="100%" height="100%" viewBox={`0 0 ${sheet.width} ${sheet.height}`}>
        {[...paths].map(([ink, path]) => (
          <G key={ink} fill="none" strokeLinecap="round" strokeLinejoin="round">
            <Path d={path} stroke={inkAgainst(ink)} {...EDGES[isSelected ? "selected" : "rest"]} />
            <Path d={path} stroke={ink} strokeWidth={INK_WIDTH} />
          </G>
        ))}
      </Svg>
    </View>
  );
};

const styles = StyleSheet.create({ layer: { ...StyleSheet.absoluteFill, pointerEvents: "none" } });
