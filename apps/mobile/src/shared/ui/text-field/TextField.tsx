import { measureText } from "@dfc/rules/text";
import { type ReactElement, type ReactNode, type Ref, use, useState } from "react";
import { TextInput, type TextInputProps, View } from "react-native";
import { Field, type FieldProps } from "@/shared/ui/field/Field";
import { type Glyph, Icon } from "@/shared/ui/icon/Icon";
import { SheetInput } from "@/shared/ui/sheet/SheetInput";
import { IsInSheetContext } from "@/shared/ui/sheet/sheet-context";
import { useColors, useScheme } from "@/theme/appearance";
import { FONT } from "@/theme/fonts";
import { BORDER, CONTROL_HEIGHT, RADIUS, SPACE } from "@/theme/scales";
import { themed } from "@/theme/themed";

export type TextFieldProps = FieldProps &
  Omit<TextInputProps, "maxLength"> & {
    value: string;
    /** Shows a counter. Typing past it is allowed, so that a paste is never cut short. */
    limit?: { max: number };
    icon?: Glyph;
    trailing?: ReactNode;
    ref?: Ref<TextInput>;
  };

export const TextField = ({
  label,
  hint,
  error,
  isLabelHidden,
  limit,
  icon,
  trailing,
  style,
  onFocus,
  onBlur,
  ...input
}: TextFieldProps): ReactElement => {
  const styles = useStyles();
  const colors = useColors();
  const scheme = useScheme();
  const [isFocused, setIsFocused] = useState(false);
  const Input = use(IsInSheetContext) ? SheetInput : TextInput;
  const counter = limit && { used: measureText(input.value), max: limit.max };

  return (
    <Field label={label} hint={hint} error={error} isLabelHidden={isLabelHidden} counter={counter}>
      <View style={[styles.box, isFocused && styles.focused, Boolean(error) && styles.faulty]}>
        {icon && (
          <View style={styles.icon}>
            <Icon icon={icon} size="sm" tone="muted" />
          </View>
        )}
        <Input
          aria-label={label}
          aria-invalid={Boolean(error)}
          accessibilityHint={error ?? hint}
          placeholderTextColor={colors.muted}
          selectionColor={colors.accentFill}
          keyboardAppearance={scheme}
          {...input}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[styles.input, input.multiline && styles.multiline, style]}
        />
        {trailing}
      </View>
    </Field>
  );
};

const useStyles = themed((colors) => ({
  box: {
    flexDirection: "row",
    alignItems: "center",
    backgroundColor: colors.card,
    borderWidth: BORDER,
    borderColor: colors.muted,
    borderRadius: RADIUS.sm,
  },
  focused: { borderColor: colors.text },
  faulty: { borderColor: colors.danger },
  icon: { paddingLeft: SPACE.md },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: CONTROL_HEIGHT - 2 * BORDER,
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.md,
    color: colors.text,
    fontFamily: FONT.body,
    // Safari zooms the page into any smaller input.
    fontSize: 16,
    outlineWidth: 0,
    outlineStyle: "solid",
  },
  multiline: { minHeight: 2 * CONTROL_HEIGHT + SPACE.lg, textAlignVertical: "top" },
}));
