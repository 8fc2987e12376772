import { router } from "expo-router";
import Inbox from "lucide-react-native/icons/inbox";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { useMe } from "@/lib/auth/session";
import { useCheckouts } from "@/lib/billing/checkouts";
import { paths } from "@/shared/navigation/paths";
import { Column } from "@/shared/ui/column/Column";
import { Divider } from "@/shared/ui/divider/Divider";
import { PagedList } from "@/shared/ui/paged-list/PagedList";
import { Row } from "@/shared/ui/row/Row";
import { Tag } from "@/shared/ui/tag/Tag";
import { CONTENT_WIDTH, SPACE } from "@/theme/scales";
import { CheckoutNotice } from "../checkout-notice/CheckoutNotice";
import { RequestRow } from "../request-row/RequestRow";
import { useRequestList } from "../useRequestList";

const FILTERS = ["all", "received", "sent"] as const;

/** Paid requests, sent and received. `endSpace` clears a floating button. */
export const RequestsView = ({ endSpace }: { endSpace?: number }): ReactElement => {
  const { t } = useTranslation();
  const me = useMe();
  const checkouts = useCheckouts(me.id);
  const [filter, setFilter] = useState<(typeof FILTERS)[number]>("all");
  const query = useRequestList(filter === "all" ? undefined : filter);

  const header = (
    <Column gap="sm" style={styles.header}>
      <Row gap="sm" role="radiogroup" aria-label={t("requests.list.filter")}>
        {FILTERS.map((value) => (
          <Tag
            key={value}
            role="radio"
            label={t(`requests.list.filters.${value}`)}
            isSelected={value === filter}
            onPress={() => setFilter(value)}
          />
        ))}
      </Row>
      {filter !== "received" &&
        checkouts.map((checkout) => <CheckoutNotice key={checkout.orderId} checkout={checkout} />)}
    </Column>
  );
  const side = filter === "received" || (filter === "all" && me.isDesigner) ? "received" : "sent";
  const open = {
    received: () => router.push(paths.designerSettings),
    sent: () => router.navigate(paths.designers),
  }[side];

  return (
    <Column isFill style={styles.list}>
      <PagedList
        query={query}
        header={header}
        separator={Divider}
        endSpace={endSpace}
        renderItem={(request) => <RequestRow request={request} />}
        empty={{
          icon: Inbox,
          message: t(`requests.list.empty.${side}`),
          action: { label: t(`requests.list.emptyAction.${side}`), onPress: open },
        }}
      />
    </Column>
  );
};

const styles = StyleSheet.create({
  list: { maxWidth: CONTENT_WIDTH.narrow },
  header: { paddingHorizontal: SPACE.lg },
});
