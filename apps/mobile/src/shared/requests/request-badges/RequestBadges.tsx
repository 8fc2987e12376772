import type { RequestSummary } from "@dfc/client/types";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Badge } from "@/shared/ui/badge/Badge";
import { Row } from "@/shared/ui/row/Row";
import type { Tone } from "@/theme/colors";

const TONES: Partial<Record<RequestSummary["status"], Tone>> = {
  paid: "warning",
  accepted: "info",
  delivered: "success",
};

type RequestBadgesProps = { request: Pick<RequestSummary, "status" | "refund" | "role"> };

/** The status, and beside it the refund: a request can be both expired and refunded. */
export const RequestBadges = ({
  request: { status, refund, role },
}: RequestBadgesProps): ReactElement => {
  const { t } = useTranslation();
  // To a designer, "Paid" beside their share would read as money received.
  const shown = status === "paid" && role === "designer" ? "new" : status;
  const statusLabel =
    status === "refunded" && refund
      ? t(`requests.endings.${refund.reason}`)
      : t(`requests.statuses.${shown}`);
  const refundLabel = refund && t(`requests.refundStates.${refund.state}`);
  const statuses = [statusLabel, refundLabel].filter(Boolean).join(", ");
  return (
    <Row gap="xs" canWrap accessible role="group" aria-label={t("requests.status", { statuses })}>
      <Badge label={statusLabel} tone={TONES[status]} />
      {refundLabel && (
        <Badge label={refundLabel} tone={refund.state === "due" ? "warning" : "soft"} />
      )}
    </Row>
  );
};
