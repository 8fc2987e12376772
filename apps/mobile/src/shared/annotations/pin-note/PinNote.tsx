import type { NumberedPin } from "@dfc/rules/drawing/pins";
import Store from "lucide-react-native/icons/store";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useCatalogNames } from "@/lib/i18n/useCatalogNames";
import { Column } from "@/shared/ui/column/Column";
import { Icon } from "@/shared/ui/icon/Icon";
import { Row } from "@/shared/ui/row/Row";
import { Swatch } from "@/shared/ui/swatch/Swatch";
import { paintOf } from "@/shared/ui/swatch-picker/paints";
import { Tap } from "@/shared/ui/tap/Tap";
import { Text } from "@/shared/ui/text/Text";
import { RADIUS, SPACE } from "@/theme/scales";
import { themed } from "@/theme/themed";
import { PinDisc } from "../pin-disc/PinDisc";

type PinNoteProps = { pin: NumberedPin; isSelected?: boolean; onPress: () => void };

/** A pin as a line of text, with the paint and the store that it names. */
export const PinNote = ({ pin, isSelected = false, onPress }: PinNoteProps): ReactElement => {
  const { t } = useTranslation();
  const styles = useStyles();
  const { storeName } = useCatalogNames();
  const { number, note, swatch } = pin;
  const store = pin.store && storeName(pin.store);
  const preset = paintOf(swatch);
  const paint = preset ? `${t(`common.swatch.names.${preset}`)} ${swatch}` : swatch;
  const facts = [note, paint && t("annotate.paintCode", { code: paint }), store].filter(Boolean);
  const summary = facts.join(", ") || t("annotate.noNote");
  return (
    <Tap
      label={t("annotate.pinWithNote", { number, summary })}
      aria-current={isSelected}
      style={[styles.line, isSelected && styles.selected]}
      onPress={() => onPress()}
    >
      <PinDisc pin={pin} />
      <Column isFill gap="xs" style={styles.words}>
        {note !== "" && <Text>{note}</Text>}
        {facts.length === 0 && <Text tone="muted">{summary}</Text>}
        {(swatch || store) && (
          <Row canWrap style={styles.facts}>
            {swatch && (
              <Row gap="sm">
                <Swatch color={swatch} />
                <Text variant="label" tone="soft">
                  {paint}
                </Text>
              </Row>
            )}
            {store && (
              <Row gap="xs">
                <Icon icon={Store} size="xs" tone="soft" />
                <Text variant="mono" tone="soft">
                  {store}
                </Text>
              </Row>
            )}
          </Row>
        )}
      </Column>
    </Tap>
  );
};

const useStyles = themed((colors) => ({
  line: { flexDirection: "row", gap: SPACE.md, padding: SPACE.sm, borderRadius: RADIUS.sm },
  selected: { backgroundColor: colors.accentTint },
  words: { paddingTop: 3 },
  facts: { columnGap: SPACE.lg, rowGap: SPACE.xs },
}));
