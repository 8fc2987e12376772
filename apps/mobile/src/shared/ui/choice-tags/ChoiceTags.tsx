import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { showToast } from "@/lib/toast";
import { haptic } from "@/shared/hooks/haptics";
import { Button } from "@/shared/ui/button/Button";
import { Field, type FieldProps } from "@/shared/ui/field/Field";
import { Row } from "@/shared/ui/row/Row";
import { Tag } from "@/shared/ui/tag/Tag";
import { SPACE } from "@/theme/scales";

export type Choice<Value> = { value: Value; label: string };

export type ChoiceTagsProps<Value extends string> = FieldProps & {
  options: readonly Choice<Value>[];
  value: readonly Value[];
  onChange: (value: Value[]) => void;
  /** With 1, a tap replaces the choice, like a radio button that can also be cleared. */
  max?: number;
  /** Shows only this many (and those chosen) until "Show all" is pressed. */
  foldAfter?: number;
};

export type CatalogChoicesProps<Value extends string> = Omit<
  ChoiceTagsProps<Value>,
  "options" | "label"
> & { label?: string };

export const ChoiceTags = <Value extends string>({
  options,
  value,
  onChange,
  max,
  foldAfter,
  ...field
}: ChoiceTagsProps<Value>): ReactElement => {
  const { t } = useTranslation();
  const [isUnfolded, setIsUnfolded] = useState(false);
  const isSingle = max === 1;
  const shown = options.filter(
    (option, index) =>
      isUnfolded || !foldAfter || index < foldAfter || value.includes(option.value),
  );

  const toggle = (choice: Value): void => {
    haptic("select");
    if (value.includes(choice)) onChange(value.filter((other) => other !== choice));
    else if (isSingle) onChange([choice]);
    else if (max === undefined || value.length < max) onChange([...value, choice]);
    else showToast(t("common.limitReached", { count: max }));
  };

  return (
    <Field {...field} counter={max && !isSingle ? { used: value.length, max } : undefined}>
      <Row
        canWrap
        role={isSingle ? "radiogroup" : "group"}
        aria-label={field.label}
        style={styles.tags}
      >
        {shown.map((option) => (
          <Tag
            key={option.value}
            label={option.label}
            role={isSingle ? "radio" : "checkbox"}
            isSelected={value.includes(option.value)}
            onPress={() => toggle(option.value)}
          />
        ))}
        {shown.length < options.length && (
          <Button
            variant="bare"
            isCompact
            label={t("common.showAll", { count: options.length })}
            onPress={() => setIsUnfolded(true)}
          />
        )}
      </Row>
    </Field>
  );
};

const styles = StyleSheet.create({ tags: { columnGap: SPACE.sm } });
