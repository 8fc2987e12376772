import type { Annotation, Media } from "@dfc/client/types";
import { INKS, inkOf } from "@dfc/rules/drawing/inks";
import { COUNT_LIMITS } from "@dfc/rules/limits";
import Redo2 from "lucide-react-native/icons/redo-2";
import Undo2 from "lucide-react-native/icons/undo-2";
import { type Dispatch, type ReactElement, type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, useWindowDimensions, View } from "react-native";
import { useKeyboardState } from "react-native-keyboard-controller";
import { showToast } from "@/lib/toast";
import { haptic } from "@/shared/hooks/haptics";
import { Column } from "@/shared/ui/column/Column";
import { IconButton } from "@/shared/ui/icon-button/IconButton";
import { Row } from "@/shared/ui/row/Row";
import { COLUMN_WIDTH, CONTENT_WIDTH, SPACE } from "@/theme/scales";
import { useIsCramped } from "@/theme/text-room";
import { themed } from "@/theme/themed";
import { useIsWide } from "@/theme/useIsWide";
import type { Tool } from "../../drawing/drag";
import { annotationsOf, type Edit, type Editing, historyOf } from "../../form/editing";
import { useShortcuts } from "../../hooks/useShortcuts";
import { Canvas } from "../canvas/Canvas";
import { InkPicker } from "../ink-picker/InkPicker";
import { SelectionBar } from "../selection-bar/SelectionBar";
import { ToolPicker } from "../tool-picker/ToolPicker";

type DrawingDeskProps = {
  media: Media;
  editing: Editing;
  edit: Dispatch<Edit>;
  /** The way on, beside the tools. With very large text it gives them its room: the tabs lead on too. */
  action: ReactNode;
};

/** The canvas, with everything that a thumb needs below it, or beside it on a sideways phone. */
export const DrawingDesk = ({ media, editing, edit, action }: DrawingDeskProps): ReactElement => {
  const { t } = useTranslation();
  const styles = useStyles();
  const isCramped = useIsCramped();
  const { width, height } = useWindowDimensions();
  const isSideways = !useIsWide() && width > Math.max(height, CONTENT_WIDTH.narrow);
  const isKeyboardOpen = useKeyboardState(({ isVisible }) => isVisible);
  const [tool, setTool] = useState<Tool>("pin");
  const [ink, setInk] = useState<string>(INKS.orange);
  const { selected } = editing;
  const annotations = annotationsOf(editing);
  const history = historyOf(editing);
  const chosen = selected === undefined ? undefined : annotations[selected];

  const undo = (): void => edit({ kind: "undo" });
  const redo = (): void => edit({ kind: "redo" });
  const select = (index: number | undefined): void => edit({ kind: "select", index });
  const change = (index: number, annotation: Annotation): void =>
    edit({ kind: "change", index, annotation });
  const add = (annotation: Annotation): void => {
    const { max } = COUNT_LIMITS.annotations;
    const isFull = annotations.length >= max;
    haptic(isFull ? "error" : "tap");
    if (isFull) showToast(t("annotate.full", { max }));
    else edit({ kind: "add", annotation });
  };
  const takeTool = (next: Tool): void => {
    haptic("select");
    setTool(next);
    select(undefined);
  };
  const takeInk = (color: string): void => {
    haptic("select");
    setInk(color);
    if (selected !== undefined && chosen) change(selected, { ...chosen, color });
  };
  useShortcuts({
    undo,
    redo,
    remove: () => selected !== undefined && edit({ kind: "delete", index: selected }),
  });

  return (
    <View style={[styles.desk, isSideways && styles.sideways]}>
      <View style={styles.easel}>
        <Canvas
          key={media.id}
          media={media}
          annotations={annotations}
          selected={selected}
          tool={tool}
          ink={ink}
          onSelect={select}
          onAdd={add}
          onChange={change}
        />
      </View>
      <Column gap="xs" style={[styles.controls, isSideways && styles.controlsBeside]}>
        <SelectionBar
          annotations={annotations}
          selected={selected}
          isBlank={editing.isBlank}
          tool={tool}
          edit={edit}
        />
        {!isKeyboardOpen && (
          <>
            <Row canWrap={!isCramped} justify="space-between" style={styles.bleed}>
              <ScrollView horizontal showsHorizontalScrollIndicator={false}>
                <InkPicker value={chosen ? inkOf(chosen) : ink} onChange={takeInk} />
              </ScrollView>
              <Row>
                <IconButton
                  icon={Undo2}
                  label={t("annotate.undo")}
                  isDisabled={history.undo.length === 0}
                  onPress={undo}
                />
                <IconButton
                  icon={Redo2}
                  label={t("annotate.redo")}
                  isDisabled={history.redo.length === 0}
                  onPress={redo}
                />
              </Row>
            </Row>
            <Row gap="sm" align="stretch" style={isCramped && styles.bleed}>
              <ToolPicker value={tool} onChange={takeTool} />
              {!isCramped && action}
            </Row>
          </>
        )}
      </Column>
    </View>
  );
};

const useStyles = themed((colors) => ({
  desk: { flex: 1 },
  sideways: { flexDirection: "row" },
  easel: { flex: 1, backgroundColor: colors.inset },
  controls: {
    width: "100%",
    maxWidth: CONTENT_WIDTH.narrow,
    alignSelf: "center",
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.sm,
  },
  controlsBeside: { width: COLUMN_WIDTH, alignSelf: "flex-end" },
  bleed: { marginHorizontal: -SPACE.sm },
}));
