import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useFormat } from "@/lib/i18n/useFormat";
import { Column } from "@/shared/ui/column/Column";
import { OptionRow } from "@/shared/ui/option-row/OptionRow";
import { Text } from "@/shared/ui/text/Text";
import type { MoneyAtStake } from "../../hooks/useMoneyAtStake";

export const OwedSums = ({ sums }: Pick<MoneyAtStake, "sums">): ReactElement => {
  const { t } = useTranslation();
  const { money } = useFormat();
  if (sums.length === 0) return <Text tone="soft">{t("settings.deletion.nothingOwed")}</Text>;
  return (
    <Column>
      {sums.map(({ kind, amountMinor, currency }) => (
        <OptionRow
          key={`${kind}-${currency}`}
          label={t(`settings.deletion.${kind}.label`)}
          hint={t(`settings.deletion.${kind}.hint`)}
        >
          <Text variant="heading">{money(amountMinor, currency)}</Text>
        </OptionRow>
      ))}
    </Column>
  );
};
