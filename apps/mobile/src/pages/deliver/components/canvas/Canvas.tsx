import type { Media } from "@dfc/client/types";
import { numberPins } from "@dfc/rules/drawing/pins";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { GestureDetector } from "react-native-gesture-handler";
import { LineLayer } from "@/shared/annotations/line-layer/LineLayer";
import { PinButton } from "@/shared/annotations/pin-button/PinButton";
import { LayeredPicture } from "@/shared/zoom/layered-picture/LayeredPicture";
import { ZoomFrame } from "@/shared/zoom/zoom-frame/ZoomFrame";
import type { Scene } from "../../drawing/drag";
import { type DrawingHandlers, useDrawing } from "../../hooks/useDrawing";
import { ActiveLine } from "./ActiveLine";

type CanvasProps = Omit<Scene, "shown"> & DrawingHandlers & { media: Media };

/** The photo to draw on. It fills its parent. */
export const Canvas = (props: CanvasProps): ReactElement => {
  const { t } = useTranslation();
  const { media, annotations, selected, tool, ink, onSelect } = props;
  const { gesture, zoom, sketch } = useDrawing({ annotations, selected, tool, ink }, props);
  // Only the active line is redrawn as the finger moves, however many others there are.
  const activeIndex = sketch ? sketch.index : selected;
  const resting = annotations.filter((_, index) => index !== activeIndex);
  const active = sketch?.annotation ?? annotations.find((_, index) => index === selected);
  const movedPin = sketch?.annotation.type === "pin" ? sketch.annotation : undefined;
  const withMovedPin = annotations.map((old, index) => (index === activeIndex && movedPin) || old);

  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false} role="group" aria-label={t("annotate.canvas")} style={styles.frame}>
        <ZoomFrame picture={media} controls={zoom}>
          {/* The gesture finds what was touched. Pins stay buttons for keyboards and screen readers. */}
          <View style={styles.layers}>
            <LayeredPicture media={media} />
            <LineLayer picture={media} annotations={resting} />
            {active && active.type !== "pin" && (
              <ActiveLine picture={media} line={active} isSelected={activeIndex !== undefined} />
            )}
            {numberPins(withMovedPin).map((pin) => (
              <PinButton
                key={pin.number}
                pin={pin}
                isSelected={pin.index === activeIndex}
                onPress={() => onSelect(pin.index)}
              />
            ))}
          </View>
        </ZoomFrame>
      </View>
    </GestureDetector>
  );
};

const styles = StyleSheet.create({
  frame: { flex: 1 },
  layers: { flex: 1, pointerEvents: "none" },
});
