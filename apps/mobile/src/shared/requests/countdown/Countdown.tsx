import type { RequestSummary } from "@dfc/client/types";
import { HOUR_MS, SECOND_MS } from "@dfc/rules/time";
import Timer from "lucide-react-native/icons/timer";
import { type ReactElement, useEffect } from "react";
import { useTranslation } from "react-i18next";
import { invalidate } from "@/lib/api/cache";
import { useFormat } from "@/lib/i18n/useFormat";
import { useNow } from "@/shared/hooks/useNow";
import { Icon } from "@/shared/ui/icon/Icon";
import { Row } from "@/shared/ui/row/Row";
import { Text } from "@/shared/ui/text/Text";

const TICK_MS = 10 * SECOND_MS;
const URGENT_MS = 6 * HOUR_MS;

type CountdownProps = { deadline: string; status: RequestSummary["status"] };

/** The time that the designer has left to accept or deliver. */
export const Countdown = ({ deadline, status }: CountdownProps): ReactElement => {
  const { t } = useTranslation();
  const { span } = useFormat();
  const left = new Date(deadline).getTime() - useNow(TICK_MS);
  const hasLapsed = left <= 0;
  const tone = left < URGENT_MS ? "danger" : "soft";

  // The server ends a lapsed request when it is read, without waiting for its sweep.
  useEffect(() => {
    if (hasLapsed) invalidate("getRequest", "listRequests");
  }, [hasLapsed]);

  const task = status === "paid" ? "accept" : "deliver";
  return (
    <Row gap="xs">
      <Icon icon={Timer} size="xs" tone={tone} />
      <Text variant="mono" tone={tone}>
        {hasLapsed ? t("requests.left.none") : t(`requests.left.${task}`, { span: span(left) })}
      </Text>
    </Row>
  );
};
