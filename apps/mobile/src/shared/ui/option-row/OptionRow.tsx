import ChevronRight from "lucide-react-native/icons/chevron-right";
import type { ReactElement, ReactNode } from "react";
import { StyleSheet } from "react-native";
import { Column } from "@/shared/ui/column/Column";
import { type Glyph, Icon } from "@/shared/ui/icon/Icon";
import { Row } from "@/shared/ui/row/Row";
import { Tap, type TapProps } from "@/shared/ui/tap/Tap";
import { Text } from "@/shared/ui/text/Text";
import type { Tone } from "@/theme/colors";
import { BAR_HEIGHT, SPACE } from "@/theme/scales";
import { textCell } from "@/theme/text-room";

const WORDS_WIDTH = 96;

export type OptionRowProps = Omit<TapProps, "style"> & {
  label: string;
  hint?: string;
  icon?: Glyph;
  tone?: Tone;
  /** The control at the right. A row that can be pressed has a chevron unless this is given. */
  children?: ReactNode;
};

export const OptionRow = ({
  label,
  hint,
  icon,
  tone = "text",
  children,
  ...tap
}: OptionRowProps): ReactElement => {
  const hasChevron = tap.onPress && children === undefined;
  const row = (
    <Row gap="md" canWrap={Boolean(children)} style={styles.row}>
      {icon && <Icon icon={icon} tone={tone} />}
      <Column style={textCell(WORDS_WIDTH)}>
        <Text variant="strong" tone={tone}>
          {label}
        </Text>
        {Boolean(hint) && (
          <Text variant="small" tone="muted">
            {hint}
          </Text>
        )}
      </Column>
      {hasChevron ? <Icon icon={ChevronRight} size="sm" tone="muted" /> : children}
    </Row>
  );
  if (!tap.onPress) return row;
  return (
    <Tap label={label} accessibilityHint={hint} {...tap}>
      {row}
    </Tap>
  );
};

const styles = StyleSheet.create({ row: { minHeight: BAR_HEIGHT, paddingVertical: SPACE.sm } });
