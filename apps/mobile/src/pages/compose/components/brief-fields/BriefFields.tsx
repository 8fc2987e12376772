import { TEXT_LIMITS } from "@dfc/rules/limits";
import Plus from "lucide-react-native/icons/plus";
import Ruler from "lucide-react-native/icons/ruler";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { BRIEF_FIELDS } from "@/shared/dilemma-brief/DilemmaBrief";
import { FormTextField } from "@/shared/ui/form-text-field/FormTextField";
import { Icon } from "@/shared/ui/icon/Icon";
import { OptionRow } from "@/shared/ui/option-row/OptionRow";
import type { ComposeForm } from "../../form/useComposeForm";

/** Folded away until it is wanted, since a quick question needs none of it. */
export const BriefFields = ({ form }: { form: ComposeForm }): ReactElement => {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(() => Object.values(form.getValues("brief")).some(Boolean));

  if (!isOpen) {
    return (
      <OptionRow
        icon={Ruler}
        label={t("compose.brief.add")}
        hint={t("compose.brief.hint")}
        onPress={() => setIsOpen(true)}
      >
        <Icon icon={Plus} tone="accent" />
      </OptionRow>
    );
  }
  return (
    <>
      {BRIEF_FIELDS.map((field) => (
        <FormTextField
          key={field}
          control={form.control}
          name={`brief.${field}`}
          label={t("compose.optional", { label: t(`dilemma.brief.${field}`) })}
          placeholder={t(`compose.brief.examples.${field}`)}
          limit={TEXT_LIMITS.brief}
          returnKeyType="done"
        />
      ))}
    </>
  );
};
