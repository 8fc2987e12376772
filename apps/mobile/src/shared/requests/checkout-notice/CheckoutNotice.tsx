import Hourglass from "lucide-react-native/icons/hourglass";
import ShieldCheck from "lucide-react-native/icons/shield-check";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { useMe } from "@/lib/auth/session";
import { dropCheckout, type HeldCheckout } from "@/lib/billing/checkouts";
import { approveInSandbox } from "@/lib/billing/sandbox-billing";
import { replayPurchases } from "@/lib/billing/settling";
import { useTill } from "@/lib/billing/useTill";
import { Button } from "@/shared/ui/button/Button";
import { askToConfirm } from "@/shared/ui/confirm/confirm";
import { Icon } from "@/shared/ui/icon/Icon";
import { Panel } from "@/shared/ui/panel/Panel";
import { Row } from "@/shared/ui/row/Row";
import { Text } from "@/shared/ui/text/Text";

const LOOKS = {
  pending: { icon: Hourglass, tone: "warning" },
  paid: { icon: ShieldCheck, tone: "info" },
  refused: { icon: TriangleAlert, tone: "danger" },
} as const;

/** A payment that has not become a request yet: what it waits for, and what the person can do. */
export const CheckoutNotice = ({ checkout }: { checkout: HeldCheckout }): ReactElement => {
  const { t } = useTranslation();
  const userId = useMe().id;
  const till = useTill();
  const [isRetrying, setIsRetrying] = useState(false);
  const { orderId, step, designerHandle: handle } = checkout;

  const retry = async (): Promise<void> => {
    setIsRetrying(true);
    if (till) await replayPurchases(till);
    setIsRetrying(false);
  };
  // Neither store says when an approval is turned down, so the person has to.
  const stopWaiting = async (): Promise<void> => {
    const isSure = await askToConfirm({
      title: t("billing.stopWaiting.title"),
      message: t("billing.stopWaiting.message"),
      confirmLabel: t("billing.stopWaiting.action"),
    });
    if (isSure) await dropCheckout(userId, orderId);
  };
  const small = { variant: "outlined", isCompact: true } as const;

  return (
    <Panel variant="inset" gap="sm" role="status" aria-live="polite">
      <Row gap="sm">
        <Icon {...LOOKS[step]} size="sm" />
        <Text variant="strong">{t(`billing.checkout.${step}.title`)}</Text>
      </Row>
      <Text variant="small" tone="soft">
        {t(`billing.checkout.${step}.message`, { handle })}
      </Text>
      <Row gap="sm" canWrap>
        {step === "paid" && (
          <Button {...small} label={t("common.retry")} isBusy={isRetrying} onPress={retry} />
        )}
        {step === "pending" && till?.billing.store === "sandbox" && (
          <Button
            {...small}
            label={t("billing.sandbox.approve")}
            onPress={() => approveInSandbox(userId, orderId)}
          />
        )}
        {step === "pending" && (
          <Button {...small} label={t("billing.stopWaiting.action")} onPress={stopWaiting} />
        )}
        {step === "refused" && (
          <Button
            {...small}
            label={t("common.close")}
            onPress={() => dropCheckout(userId, orderId)}
          />
        )}
      </Row>
    </Panel>
  );
};
