import type { Annotation } from "@dfc/client/types";
import { numberPins } from "@dfc/rules/drawing/pins";
import Trash2 from "lucide-react-native/icons/trash-2";
import type { Dispatch, ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { IconButton } from "@/shared/ui/icon-button/IconButton";
import { Row } from "@/shared/ui/row/Row";
import { Text } from "@/shared/ui/text/Text";
import { CONTROL_HEIGHT } from "@/theme/scales";
import type { Tool } from "../../drawing/drag";
import type { Edit } from "../../form/editing";
import { PinBar } from "../pin-bar/PinBar";

type SelectionBarProps = {
  annotations: Annotation[];
  selected: number | undefined;
  isBlank?: boolean;
  tool: Tool;
  edit: Dispatch<Edit>;
};

/** What can be done with the chosen annotation, or else how the tool works. */
export const SelectionBar = ({
  annotations,
  selected: index,
  isBlank,
  tool,
  edit,
}: SelectionBarProps): ReactElement => {
  const { t } = useTranslation();
  const chosen = index === undefined ? undefined : annotations[index];
  const hint = (text: string): ReactElement => (
    <Text variant="small" tone="soft" aria-live="polite" style={styles.hint}>
      {text}
    </Text>
  );
  if (index === undefined || !chosen) {
    return <Row style={styles.bar}>{hint(t(`annotate.hints.${tool}`))}</Row>;
  }

  const removal = (
    <IconButton
      icon={Trash2}
      label={t(`annotate.delete.${chosen.type}`)}
      onPress={() => edit({ kind: "delete", index })}
    />
  );
  if (chosen.type !== "pin") {
    return (
      <Row gap="sm" style={styles.bar}>
        {hint(t(`annotate.chosen.${chosen.type}`))}
        {removal}
      </Row>
    );
  }
  return (
    <PinBar
      key={index}
      pin={chosen}
      number={numberPins(annotations.slice(0, index + 1)).length}
      isBlank={isBlank}
      isNew={tool === "pin" && chosen.note === ""}
      onChange={(annotation, isTyping) => edit({ kind: "change", index, annotation, isTyping })}
    >
      {removal}
    </PinBar>
  );
};

const styles = StyleSheet.create({
  // As tall as the note's field, so that the photo doesn't jump when a pin is chosen.
  bar: { minHeight: CONTROL_HEIGHT },
  hint: { flex: 1 },
});
