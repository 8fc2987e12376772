import type { LedgerTotal } from "@dfc/client/types";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useFormat } from "@/lib/i18n/useFormat";
import { Column } from "@/shared/ui/column/Column";
import { Panel } from "@/shared/ui/panel/Panel";
import { Row } from "@/shared/ui/row/Row";
import { Text } from "@/shared/ui/text/Text";

/** The three sums in one currency. */
export const EarningTotals = ({ total }: { total: LedgerTotal }): ReactElement => {
  const { t } = useTranslation();
  const { money } = useFormat();
  const sums = [
    ["pending", total.pending],
    ["payable", total.payable],
    ["paid_out", total.paidOut],
  ] as const;
  return (
    <Panel>
      <Row gap="md" justify="space-between" canWrap>
        {sums.map(([state, minor]) => {
          const label = t(`billing.ledger.states.${state}`);
          const amount = money(minor, total.currency);
          return (
            <Column key={state} gap="xs" accessible role="group" aria-label={`${label}: ${amount}`}>
              <Text variant="label" tone="muted">
                {label}
              </Text>
              <Text variant="heading" tone={state === "payable" && minor > 0 ? "success" : "text"}>
                {amount}
              </Text>
            </Column>
          );
        })}
      </Row>
    </Panel>
  );
};
