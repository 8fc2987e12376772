import type { FeedbackRequest } from "@dfc/client/types";
import { EVENT_POINTS } from "@dfc/rules/reputation";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useFormat } from "@/lib/i18n/useFormat";
import { Countdown } from "@/shared/requests/countdown/Countdown";
import { RequestBadges } from "@/shared/requests/request-badges/RequestBadges";
import { Divider } from "@/shared/ui/divider/Divider";
import { Panel } from "@/shared/ui/panel/Panel";
import { Row } from "@/shared/ui/row/Row";
import { Text } from "@/shared/ui/text/Text";
import { AppleRefundLink } from "../apple-refund-link/AppleRefundLink";
import { RequestTimeline } from "../request-timeline/RequestTimeline";

/** Where the request stands, in a sentence and as a timeline, and where the money is. */
export const RequestStanding = ({ request }: { request: FeedbackRequest }): ReactElement => {
  const { t } = useTranslation();
  const { money } = useFormat();
  const { role, status, deadline, refund, declineReason, turnaroundDays: count } = request;
  const amount = money(request.earningMinor ?? request.amountMinor, request.currency);
  const isRefundMine = role === "requester" && refund !== null;
  const going = status === "paid" || status === "accepted" ? status : "delivered";
  const sentences = [
    t(`requests.says.${role}.${refund?.reason ?? going}`, {
      amount,
      points: Math.abs(EVENT_POINTS.missed),
      days: t("common.time.days", { count }),
    }),
    isRefundMine && t(`requests.refunds.${refund.state}`, { amount }),
  ];

  return (
    <Panel>
      {!request.feedback && (
        <Row gap="sm" justify="space-between" canWrap>
          <RequestBadges request={request} />
          {deadline && <Countdown deadline={deadline} status={status} />}
        </Row>
      )}
      <Text aria-live="polite">{sentences.filter(Boolean).join(" ")}</Text>
      {declineReason !== "" && (
        <Text tone="soft" selectable>
          {t("requests.quote", { text: declineReason })}
        </Text>
      )}
      {isRefundMine && refund.state === "credited" && <AppleRefundLink />}
      <Divider />
      <RequestTimeline request={request} />
    </Panel>
  );
};
