import type { DesignerSettings } from "@dfc/client/types";
import { COUNT_LIMITS } from "@dfc/rules/limits";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Column } from "@/shared/ui/column/Column";
import { Divider } from "@/shared/ui/divider/Divider";
import { OptionRow } from "@/shared/ui/option-row/OptionRow";
import { Stepper } from "@/shared/ui/stepper/Stepper";
import { ToggleRow } from "@/shared/ui/toggle-row/ToggleRow";
import { useSettingsChange } from "../../hooks/useSettingsChange";
import { PayoutContact } from "../payout-contact/PayoutContact";
import { TierPicker } from "../tier-picker/TierPicker";

type DesignerTermsProps = { settings: DesignerSettings; hasEarnings: boolean };

export const DesignerTerms = ({ settings, hasEarnings }: DesignerTermsProps): ReactElement => {
  const { t } = useTranslation();
  const change = useSettingsChange();
  const { isDesigner, accepting, turnaroundDays } = settings;
  const turnaround = t("billing.settings.turnaround");
  return (
    <>
      <Column>
        <ToggleRow
          label={t("billing.settings.mode")}
          hint={t(isDesigner ? "billing.settings.modeOn" : "billing.settings.modeOff")}
          value={isDesigner}
          onChange={(value) => change({ isDesigner: value })}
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
            <Divider />
            <OptionRow label={turnaround} hint={t("billing.settings.turnaroundHint")}>
              <Stepper
                label={turnaround}
                value={turnaroundDays}
                valueText={t("common.time.days", { count: turnaroundDays })}
                range={COUNT_LIMITS.turnaroundDays}
                onChange={(value) => change({ turnaroundDays: value })}
              />
            </OptionRow>
          </>
        )}
      </Column>
      {isDesigner && (
        <TierPicker
          value={settings.priceTierId}
          feePercent={settings.storeFeePercent}
          onChange={(priceTierId) => change({ priceTierId })}
        />
      )}
      {(isDesigner || hasEarnings) && (
        <PayoutContact saved={settings.payoutContact} change={change} />
      )}
    </>
  );
};
