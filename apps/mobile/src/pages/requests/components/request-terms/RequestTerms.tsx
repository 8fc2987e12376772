import { ACCEPT_WINDOW_HOURS } from "@dfc/rules/request-life";
import CalendarCheck from "lucide-react-native/icons/calendar-check";
import PenLine from "lucide-react-native/icons/pen-line";
import Ticket from "lucide-react-native/icons/ticket";
import Undo from "lucide-react-native/icons/undo-2";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Divider } from "@/shared/ui/divider/Divider";
import { Icon } from "@/shared/ui/icon/Icon";
import { Panel } from "@/shared/ui/panel/Panel";
import { Row } from "@/shared/ui/row/Row";
import { Text } from "@/shared/ui/text/Text";
import { AppleRefundLink } from "../apple-refund-link/AppleRefundLink";

type RequestTermsProps = {
  price: string;
  turnaroundDays: number;
  hasCredit: boolean;
  isAppStore: boolean;
};

/** The price, what it buys, and how it comes back. */
export const RequestTerms = ({
  price,
  turnaroundDays,
  hasCredit,
  isAppStore,
}: RequestTermsProps): ReactElement => {
  const { t } = useTranslation();
  const isApple = isAppStore || hasCredit;
  const timing = { hours: ACCEPT_WINDOW_HOURS, count: turnaroundDays };
  const lines = [
    ...(hasCredit ? [{ icon: Ticket, text: t("billing.terms.credit") }] : []),
    { icon: PenLine, text: t("billing.terms.what") },
    { icon: CalendarCheck, text: t("billing.terms.when", timing) },
    { icon: Undo, text: t(isApple ? "billing.terms.appleRefund" : "billing.terms.refund") },
  ];
  return (
    <Panel>
      <Row justify="space-between" gap="sm">
        <Text variant="label" tone="soft">
          {t("billing.price")}
        </Text>
        <Text variant="heading" style={hasCredit && { textDecorationLine: "line-through" }}>
          {price}
        </Text>
      </Row>
      <Divider />
      {lines.map(({ icon, text }) => (
        <Row key={text} gap="md" align="flex-start">
          <Icon icon={icon} size="sm" tone="muted" />
          <Text variant="small" tone="soft">
            {text}
          </Text>
        </Row>
      ))}
      {isApple && <AppleRefundLink />}
    </Panel>
  );
};
