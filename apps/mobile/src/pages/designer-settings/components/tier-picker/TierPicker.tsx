import { TIER_CURRENCY, TIER_IDS, TIER_PRICES, type TierId } from "@dfc/rules/catalog";
import { DESIGNER_SHARE_PERCENT, takeHomeOf } from "@dfc/rules/money";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useFormat } from "@/lib/i18n/useFormat";
import { Column } from "@/shared/ui/column/Column";
import { Field } from "@/shared/ui/field/Field";
import { RadioCard } from "@/shared/ui/radio-card/RadioCard";
import { Row } from "@/shared/ui/row/Row";
import { Text } from "@/shared/ui/text/Text";
import { textCell } from "@/theme/text-room";

/** Room for the longest price, "99,99 $US". */
const CELL_WIDTH = 160;

type TierPickerProps = { value: TierId; feePercent: number; onChange: (id: TierId) => void };

export const TierPicker = ({ value, feePercent, onChange }: TierPickerProps): ReactElement => {
  const { t } = useTranslation();
  const { money } = useFormat();
  const label = t("billing.settings.price");
  const hint = t(feePercent > 0 ? "billing.settings.shareAfterFee" : "billing.settings.share", {
    share: DESIGNER_SHARE_PERCENT,
    fee: feePercent,
  });
  return (
    <Field label={label} hint={hint}>
      <Row gap="sm" canWrap align="stretch" role="radiogroup" aria-label={label}>
        {TIER_IDS.map((id) => {
          const price = money(TIER_PRICES[id], TIER_CURRENCY);
          const amount = money(takeHomeOf(TIER_PRICES[id], feePercent), TIER_CURRENCY);
          const takeHome = t("billing.settings.takeHome", { amount });
          return (
            <View key={id} style={textCell(CELL_WIDTH)}>
              <RadioCard
                label={`${price}, ${takeHome}`}
                isChecked={id === value}
                onPress={() => onChange(id)}
              >
                <Column isFill>
                  <Text variant="heading" style={styles.price}>
                    {price}
                  </Text>
                  <Text variant="small" tone="soft">
                    {takeHome}
                  </Text>
                </Column>
              </RadioCard>
            </View>
          );
        })}
      </Row>
    </Field>
  );
};

const styles = StyleSheet.create({ price: { fontSize: 16 } });
