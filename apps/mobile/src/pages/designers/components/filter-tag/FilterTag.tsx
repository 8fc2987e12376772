import ChevronDown from "lucide-react-native/icons/chevron-down";
import type { ReactElement } from "react";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import type { Choice } from "@/shared/ui/choice-tags/ChoiceTags";
import { ChoiceTags } from "@/shared/ui/choice-tags/ChoiceTags";
import { Sheet } from "@/shared/ui/sheet/Sheet";
import { Tag } from "@/shared/ui/tag/Tag";

type FilterTagProps<Value> = {
  name: string;
  options: readonly Choice<Value>[];
  value: Value | undefined;
  onChange: (value: Value | undefined) => void;
};

const ANY = "any";

/** A tag that names a filter or its value, and opens the choices. */
export const FilterTag = <Value extends string>({
  name,
  options,
  value,
  onChange,
}: FilterTagProps<Value>): ReactElement => {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const chosen = options.find((option) => option.value === value);
  const choose = ([next]: string[]): void => {
    setIsOpen(false);
    onChange(options.find((option) => option.value === next)?.value);
  };
  return (
    <>
      <Tag
        label={chosen?.label ?? name}
        icon={ChevronDown}
        isSelected={chosen !== undefined}
        onPress={() => setIsOpen(true)}
      />
      <Sheet title={name} isOpen={isOpen} onClose={() => setIsOpen(false)}>
        <ChoiceTags<string>
          label={name}
          isLabelHidden
          max={1}
          options={[{ value: ANY, label: t("designers.filters.any") }, ...options]}
          value={[value ?? ANY]}
          onChange={choose}
        />
      </Sheet>
    </>
  );
};
