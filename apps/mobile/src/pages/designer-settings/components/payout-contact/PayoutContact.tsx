import { designerSettingsInput } from "@dfc/rules/inputs/designer";
import { TEXT_LIMITS } from "@dfc/rules/limits";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { showToast } from "@/lib/toast";
import { Button } from "@/shared/ui/button/Button";
import { TextField } from "@/shared/ui/text-field/TextField";
import type { ChangeSettings } from "../../hooks/useSettingsChange";

type PayoutContactProps = { saved: string; change: ChangeSettings };

/** Saves when the field is left too, like the other settings, which need no button. */
export const PayoutContact = ({ saved, change }: PayoutContactProps): ReactElement => {
  const { t } = useTranslation();
  const [typed, setTyped] = useState<string>();
  const { data: payoutContact, error } = designerSettingsInput.shape.payoutContact.safeParse(
    typed ?? saved,
  );
  const isChanged = payoutContact !== undefined && payoutContact !== saved;
  const save = (): void => {
    if (!isChanged) return;
    change({ payoutContact }, () => showToast(t("billing.settings.contactSaved"), "success"));
  };
  return (
    <TextField
      label={t("billing.settings.contact")}
      hint={t("billing.settings.contactHint")}
      value={typed ?? saved}
      onChangeText={setTyped}
      onBlur={save}
      limit={TEXT_LIMITS.payoutContact}
      error={error?.issues[0]?.message}
      autoCapitalize="none"
      autoCorrect={false}
      returnKeyType="done"
      trailing={
        isChanged && <Button variant="bare" isCompact label={t("common.save")} onPress={save} />
      }
    />
  );
};
