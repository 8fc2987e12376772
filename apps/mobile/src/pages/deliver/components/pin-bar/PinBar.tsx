import type { Pin } from "@dfc/rules/drawing/pins";
import { TEXT_LIMITS } from "@dfc/rules/limits";
import PaintRoller from "lucide-react-native/icons/paint-roller";
import { type ReactElement, type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard, StyleSheet } from "react-native";
import { Button } from "@/shared/ui/button/Button";
import { Column } from "@/shared/ui/column/Column";
import { Icon } from "@/shared/ui/icon/Icon";
import { Row } from "@/shared/ui/row/Row";
import { Sheet } from "@/shared/ui/sheet/Sheet";
import { StoreChoices } from "@/shared/ui/store-choices/StoreChoices";
import { Swatch } from "@/shared/ui/swatch/Swatch";
import { SwatchPicker } from "@/shared/ui/swatch-picker/SwatchPicker";
import { Tap } from "@/shared/ui/tap/Tap";
import { GROWING } from "@/shared/ui/text-field/growing";
import { TextField } from "@/shared/ui/text-field/TextField";
import { TYPE } from "@/theme/fonts";
import { BORDER, CONTROL_HEIGHT, SPACE } from "@/theme/scales";
import { noteFault } from "../../form/delivery-draft";

const STORES_SHOWN = 6;
const NOTE_LINES = 3;

type PinBarProps = {
  pin: Pin;
  number: number;
  /** A pin that has just been dropped takes the keyboard. */
  isNew: boolean;
  isBlank?: boolean;
  onChange: (pin: Pin, isTyping?: boolean) => void;
  children: ReactNode;
};

/** The note is typed under the photo, so the room stays in sight. The rest is in a sheet. */
export const PinBar = ({
  pin,
  number,
  isNew,
  isBlank,
  onChange,
  children,
}: PinBarProps): ReactElement => {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const close = (): void => setIsOpen(false);
  const error = isBlank ? t("annotate.blankPin") : noteFault(pin.note);
  const type = (note: string): void => onChange({ ...pin, note }, true);
  return (
    <Row gap="xs" align="flex-start">
      <Column isFill>
        <TextField
          label={t("annotate.noteFor", { number })}
          isLabelHidden
          placeholder={t("annotate.noteFor", { number })}
          autoFocus={isNew}
          enterKeyHint="done"
          multiline
          blurOnSubmit
          onSubmitEditing={Keyboard.dismiss}
          style={[styles.note, GROWING]}
          value={pin.note}
          error={error}
          onChangeText={type}
        />
      </Column>
      <Tap label={t("annotate.details")} style={styles.details} onPress={() => setIsOpen(true)}>
        {pin.swatch ? (
          <Swatch color={pin.swatch} size={24} />
        ) : (
          <Icon icon={PaintRoller} tone={pin.store ? "accent" : "text"} />
        )}
      </Tap>
      {children}
      <Sheet title={t("annotate.pin", { number })} isOpen={isOpen} onClose={close}>
        <SwatchPicker
          label={t("annotate.swatch")}
          hint={t("annotate.swatchHint")}
          value={pin.swatch}
          onChange={(swatch) => onChange({ ...pin, swatch })}
        />
        <StoreChoices
          label={t("annotate.store")}
          max={1}
          foldAfter={STORES_SHOWN}
          value={pin.store ? [pin.store] : []}
          onChange={([store]) => onChange({ ...pin, store })}
        />
        <TextField
          label={t("annotate.note")}
          multiline
          limit={TEXT_LIMITS.pinNote}
          value={pin.note}
          error={error}
          onChangeText={type}
        />
        <Button label={t("common.done")} onPress={close} />
      </Sheet>
    </Row>
  );
};

const styles = StyleSheet.create({
  details: { alignItems: "center" },
  note: {
    minHeight: CONTROL_HEIGHT - 2 * BORDER,
    maxHeight: NOTE_LINES * TYPE.body.lineHeight + 2 * SPACE.md,
  },
});
