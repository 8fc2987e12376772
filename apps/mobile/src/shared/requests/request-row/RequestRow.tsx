import type { RequestSummary } from "@dfc/client/types";
import { router } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useFormat } from "@/lib/i18n/useFormat";
import { paths } from "@/shared/navigation/paths";
import { Column } from "@/shared/ui/column/Column";
import { Row } from "@/shared/ui/row/Row";
import { Tap } from "@/shared/ui/tap/Tap";
import { Text } from "@/shared/ui/text/Text";
import { useIsCramped } from "@/theme/text-room";
import { Countdown } from "../countdown/Countdown";
import { CoverSquare } from "../cover-square/CoverSquare";
import { RequestBadges } from "../request-badges/RequestBadges";

export const RequestRow = ({ request }: { request: RequestSummary }): ReactElement => {
  const { t } = useTranslation();
  const { money } = useFormat();
  const isCramped = useIsCramped();
  const { id, role, other, title, deadline, status, refund } = request;
  const name = other ? `@${other.handle}` : t("common.formerMember");
  return (
    <Tap role="link" onPress={() => router.push(paths.request(id))}>
      <Row gap="md" padding="lg" align="flex-start">
        {!isCramped && <CoverSquare cover={request.cover} size="lg" />}
        <Column gap="xs" isFill>
          <Row gap="sm" justify="space-between">
            <Text variant="mono" tone="muted" numberOfLines={1}>
              {t(`requests.list.${role}`, { name })}
            </Text>
            <Text
              variant="small"
              tone={refund ? "muted" : "text"}
              style={{ flexShrink: 0, textDecorationLine: refund ? "line-through" : "none" }}
            >
              {money(request.earningMinor ?? request.amountMinor, request.currency)}
            </Text>
          </Row>
          <Text variant="strong" tone={title ? "text" : "muted"} numberOfLines={2}>
            {title ?? t("requests.dilemmaGone")}
          </Text>
          <Row gap="sm" canWrap>
            <RequestBadges request={request} />
            {deadline && <Countdown deadline={deadline} status={status} />}
          </Row>
        </Column>
      </Row>
    </Tap>
  );
};
