import { colour } from "@dfc/rules/inputs/fields";
import Ban from "lucide-react-native/icons/ban";
import { type ReactElement, useEffect, useEffectEvent, useState } from "react";
import { useTranslation } from "react-i18next";
import { showToast } from "@/lib/toast";
import { Column } from "@/shared/ui/column/Column";
import { Field } from "@/shared/ui/field/Field";
import { Icon } from "@/shared/ui/icon/Icon";
import { Row } from "@/shared/ui/row/Row";
import { Swatch } from "@/shared/ui/swatch/Swatch";
import { Tap } from "@/shared/ui/tap/Tap";
import { TextField } from "@/shared/ui/text-field/TextField";
import { BORDER, RADIUS, SPACE } from "@/theme/scales";
import { themed } from "@/theme/themed";
import { PAINTS, paintOf } from "./paints";

const CHIP_SIZE = 34;
const START_OF_CODE = /^\s*#?[\da-f]{0,6}\s*$/i;

type SwatchPickerProps = {
  label: string;
  /** Under the code, and after its error: where a maker's own name for the colour belongs. */
  hint?: string;
  value: string | null | undefined;
  onChange: (color: string | undefined) => void;
};

/** Common paint colours, and a field for an exact hex code. */
export const SwatchPicker = ({ label, hint, value, onChange }: SwatchPickerProps): ReactElement => {
  const { t } = useTranslation();
  const styles = useStyles();
  // Holds a code while it is incomplete; a whole one goes straight to `onChange`.
  const [partialCode, setPartialCode] = useState<string>();
  const [hasLeftField, setHasLeftField] = useState(false);
  const isFaulty = partialCode !== undefined && (hasLeftField || !START_OF_CODE.test(partialCode));
  const paint = paintOf(value);

  // A sheet can be closed in several ways, and each takes the field with it.
  const tellOfLoss = useEffectEvent((): void => {
    if (partialCode) showToast(t("common.swatch.codeLost", { code: partialCode }), "error");
  });
  useEffect(() => () => tellOfLoss(), []);

  const choose = (color: string | undefined): void => {
    setPartialCode(undefined);
    setHasLeftField(false);
    onChange(color);
  };
  const type = (code: string): void => {
    const parsed = colour.safeParse(code.trim().replace(/^#?/, "#"));
    if (parsed.success || code.trim() === "") choose(parsed.data);
    else setPartialCode(code);
  };
  const chip = (name: string, color?: string): ReactElement => {
    const isChosen = color === (value ?? undefined);
    return (
      <Tap
        key={name}
        role="radio"
        label={name}
        aria-checked={isChosen}
        style={[styles.chip, isChosen && styles.chosen]}
        onPress={() => choose(color)}
      >
        {color ? <Swatch color={color} size={CHIP_SIZE} /> : <Icon icon={Ban} tone="muted" />}
      </Tap>
    );
  };

  return (
    <Column gap="md">
      <Field label={paint ? `${label} · ${t(`common.swatch.names.${paint}`)}` : label}>
        <Row canWrap gap="xs" role="radiogroup" aria-label={label}>
          {chip(t("common.swatch.none"))}
          {PAINTS.map(([name, color]) => chip(t(`common.swatch.names.${name}`), color))}
        </Row>
      </Field>
      <TextField
        label={t("common.swatch.code")}
        placeholder="#8a9a7b"
        autoCapitalize="none"
        autoCorrect={false}
        value={partialCode ?? value ?? ""}
        onChangeText={type}
        onBlur={() => setHasLeftField(true)}
        hint={hint}
        error={isFaulty ? [t("common.swatch.codeFault"), hint].join(" ").trim() : undefined}
        trailing={
          value && (
            <Row style={styles.preview}>
              <Swatch color={value} />
            </Row>
          )
        }
      />
    </Column>
  );
};

const useStyles = themed((colors) => ({
  chip: {
    alignItems: "center",
    borderWidth: BORDER,
    borderColor: "transparent",
    borderRadius: RADIUS.sm,
  },
  chosen: { borderColor: colors.accent },
  preview: { paddingRight: SPACE.md },
}));
