import type { DesignerSettings } from "@dfc/client/types";
import { TIER_CURRENCY, TIER_PRICES } from "@dfc/rules/catalog";
import { COUNT_LIMITS } from "@dfc/rules/limits";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { useFormat } from "@/lib/i18n/useFormat";
import { Column } from "@/shared/ui/column/Column";
import { Divider } from "@/shared/ui/divider/Divider";
import { OptionRow } from "@/shared/ui/option-row/OptionRow";
import { Stepper } from "@/shared/ui/stepper/Stepper";
import { ToggleRow } from "@/shared/ui/toggle-row/ToggleRow";
import { useSettingsChange } from "../../hooks/useSettingsChange";
import { PayoutContact } from "../payout-contact/PayoutContact";
import { TierPicker } from "../tier-picker/TierPicker";

type Terms = Partial<Pick<DesignerSettings, "priceTierId" | "turnaroundDays">>;

type DesignerTermsProps = { settings: DesignerSettings; hasEarnings: boolean };

export const DesignerTerms = ({ settings, hasEarnings }: DesignerTermsProps): ReactElement => {
  const { t } = useTranslation();
  const { money } = useFormat();
  const change = useSettingsChange();
  // Saved with the switch, since a first save also starts the days that a designer counts as rising.
  const [proposed, setProposed] = useState<Terms>({});
  const { isDesigner, accepting } = settings;
  const { priceTierId, turnaroundDays } = isDesigner ? settings : { ...settings, ...proposed };
  const turnaround = t("billing.settings.turnaround");
  const days = t("common.time.days", { count: turnaroundDays });
  const price = money(TIER_PRICES[priceTierId], TIER_CURRENCY);

  const setTerms = (terms: Terms): void => {
    setProposed({ ...proposed, ...terms });
    if (isDesigner) change(terms);
  };
  return (
    <>
      <Column>
        <ToggleRow
          label={t("billing.settings.mode")}
          hint={t(isDesigner ? "billing.settings.modeOn" : "billing.settings.modeOff", {
            price,
            days,
          })}
          value={isDesigner}
          onChange={(value) => change({ isDesigner: value, priceTierId, turnaroundDays })}
        />
        {isDesigner && (
          <>
            <Divider />
            <ToggleRow
              label={t("billing.settings.accepting")}
              hint={t("billing.settings.acceptingHint")}
              value={accepting}
              onChange={(value) => change({ accepting: value })}
            />
          </>
        )}
        <Divider />
        <OptionRow label={turnaround} hint={t("billing.settings.turnaroundHint")}>
          <Stepper
            label={turnaround}
            value={turnaroundDays}
            valueText={days}
            range={COUNT_LIMITS.turnaroundDays}
            onChange={(value) => setTerms({ turnaroundDays: value })}
          />
        </OptionRow>
      </Column>
      <TierPicker
        value={priceTierId}
        feePercent={settings.storeFeePercent}
        onChange={(value) => setTerms({ priceTierId: value })}
      />
      {(isDesigner || hasEarnings) && (
        <PayoutContact saved={settings.payoutContact} change={change} />
      )}
    </>
  );
};
