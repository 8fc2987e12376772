import { colour } from "@dfc/rules/inputs/fields";
import Ban from "lucide-react-native/icons/ban";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { Column } from "@/shared/ui/column/Column";
import { Field } from "@/shared/ui/field/Field";
import { Icon } from "@/shared/ui/icon/Icon";
import { Row } from "@/shared/ui/row/Row";
import { Swatch } from "@/shared/ui/swatch/Swatch";
import { Tap } from "@/shared/ui/tap/Tap";
import { TextField } from "@/shared/ui/text-field/TextField";
import { BORDER, RADIUS, SPACE } from "@/theme/scales";
import { themed } from "@/theme/themed";

const PAINTS = [
  ["chalk", "#f4f1ea"],
  ["linen", "#e3d9c6"],
  ["sand", "#c9b18c"],
  ["ochre", "#c8922e"],
  ["terracotta", "#b9603e"],
  ["blush", "#dfb3a8"],
  ["burgundy", "#6d2633"],
  ["sage", "#9aa88b"],
  ["forest", "#2f4a3c"],
  ["sky", "#a9c3d3"],
  ["navy", "#23344f"],
  ["walnut", "#5d4333"],
  ["charcoal", "#35363a"],
] as const;
const CHIP_SIZE = 34;

type SwatchPickerProps = {
  label: string;
  value: string | null | undefined;
  onChange: (color: string | undefined) => void;
};

/** Common paint colours, and a field for the exact code from a maker's chart. */
export const SwatchPicker = ({ label, value, onChange }: SwatchPickerProps): ReactElement => {
  const { t } = useTranslation();
  const styles = useStyles();
  // Holds a code while it is incomplete; a whole one goes straight to `onChange`.
  const [partialCode, setPartialCode] = useState<string>();
  const [hasLeftField, setHasLeftField] = useState(false);

  const choose = (color: string | undefined): void => {
    setPartialCode(undefined);
    setHasLeftField(false);
    onChange(color);
  };
  const type = (code: string): void => {
    const parsed = colour.safeParse(code.trim().replace(/^#?/, "#"));
    if (parsed.success || code === "") choose(parsed.data);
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
      <Field label={label}>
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
        error={partialCode && hasLeftField ? t("common.swatch.codeFault") : undefined}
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
