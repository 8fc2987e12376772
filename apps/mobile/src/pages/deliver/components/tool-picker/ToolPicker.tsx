import MapPin from "lucide-react-native/icons/map-pin";
import MousePointer2 from "lucide-react-native/icons/mouse-pointer-2";
import MoveUpRight from "lucide-react-native/icons/move-up-right";
import Pencil from "lucide-react-native/icons/pencil";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Icon } from "@/shared/ui/icon/Icon";
import { Row } from "@/shared/ui/row/Row";
import { Tap } from "@/shared/ui/tap/Tap";
import { Text } from "@/shared/ui/text/Text";
import { BAR_HEIGHT, RADIUS } from "@/theme/scales";
import { themed } from "@/theme/themed";
import { TOOLS, type Tool } from "../../drawing/drag";

const ICONS = { move: MousePointer2, pin: MapPin, arrow: MoveUpRight, stroke: Pencil };

type ToolPickerProps = { value: Tool; onChange: (tool: Tool) => void };

export const ToolPicker = ({ value, onChange }: ToolPickerProps): ReactElement => {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Row isFill role="radiogroup" aria-label={t("annotate.tool")} style={styles.track}>
      {TOOLS.map((tool) => {
        const tone = tool === value ? "page" : "soft";
        return (
          <Tap
            key={tool}
            role="radio"
            label={t(`annotate.tools.${tool}`)}
            aria-checked={tool === value}
            style={[styles.cell, tool === value && styles.active]}
            onPress={() => onChange(tool)}
          >
            <Icon icon={ICONS[tool]} size="sm" tone={tone} />
            <Text
              variant="label"
              tone={tone}
              numberOfLines={1}
              maxFontSizeMultiplier={1.2}
              style={styles.name}
            >
              {t(`annotate.tools.${tool}`)}
            </Text>
          </Tap>
        );
      })}
    </Row>
  );
};

const useStyles = themed((colors) => ({
  track: { backgroundColor: colors.inset, borderRadius: RADIUS.sm },
  cell: {
    flexGrow: 1,
    flexShrink: 1,
    minHeight: BAR_HEIGHT,
    alignItems: "center",
    gap: 2,
    borderRadius: RADIUS.sm,
  },
  name: { letterSpacing: 0 },
  active: { backgroundColor: colors.text },
}));
