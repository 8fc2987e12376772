import type { LedgerEntry } from "@dfc/client/types";
import { router } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useFormat } from "@/lib/i18n/useFormat";
import { paths } from "@/shared/navigation/paths";
import { Badge } from "@/shared/ui/badge/Badge";
import { Column } from "@/shared/ui/column/Column";
import { OptionRow } from "@/shared/ui/option-row/OptionRow";
import { Text } from "@/shared/ui/text/Text";

const TONES = {
  pending: "warning",
  payable: "success",
  paid_out: "soft",
  reversed: "soft",
} as const;

export const LedgerRow = ({ entry }: { entry: LedgerEntry }): ReactElement => {
  const { t } = useTranslation();
  const { money, date } = useFormat();
  const { state, currency, payableAt, requester } = entry;
  const amount = money(entry.designerShareMinor, currency);
  const stateName = t(`billing.ledger.states.${state}`);

  const explain = (): string => {
    if (entry.isTest) return t("billing.ledger.test");
    if (entry.kind === "clawback") return t("billing.ledger.clawback");
    if (state === "reversed") return t("billing.ledger.refunded");
    if (state !== "pending")
      return t("billing.ledger.share", { gross: money(entry.grossMinor, currency) });
    return payableAt
      ? t("billing.ledger.payableOn", { date: date(payableAt) })
      : t("billing.ledger.afterDelivery");
  };
  const title = entry.title ?? t("requests.dilemmaGone");
  const name = requester ? `@${requester.handle}` : t("common.formerMember");

  return (
    <OptionRow
      role="link"
      label={title}
      aria-label={`${title}, ${amount}, ${stateName}`}
      hint={`${name} · ${date(entry.createdAt)}\n${explain()}`}
      onPress={() => router.push(paths.request(entry.requestId))}
    >
      <Column gap="xs" align="flex-end" style={{ marginLeft: "auto" }}>
        <Text
          variant="strong"
          tone={state === "reversed" ? "muted" : "text"}
          style={state === "reversed" && { textDecorationLine: "line-through" }}
        >
          {amount}
        </Text>
        <Badge label={stateName} tone={TONES[state]} />
      </Column>
    </OptionRow>
  );
};
