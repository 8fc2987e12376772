import { BY_CURSOR, itemsOf } from "@dfc/client/paging";
import { getDesignerSettingsOptions, listLedgerInfiniteOptions } from "@dfc/client/queries";
import { PAYABLE_AFTER_DAYS } from "@dfc/rules/money";
import { useInfiniteQuery, useQuery } from "@tanstack/react-query";
import { Fragment, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "@/shared/ui/button/Button";
import { Column } from "@/shared/ui/column/Column";
import { Divider } from "@/shared/ui/divider/Divider";
import { Group } from "@/shared/ui/group/Group";
import { Notice } from "@/shared/ui/notice/Notice";
import { QueryBoundary } from "@/shared/ui/query-boundary/QueryBoundary";
import { QueryFallback } from "@/shared/ui/query-boundary/QueryFallback";
import { Screen } from "@/shared/ui/screen/Screen";
import { Text } from "@/shared/ui/text/Text";
import { DesignerTerms } from "../components/designer-terms/DesignerTerms";
import { EarningTotals } from "../components/earning-totals/EarningTotals";
import { LedgerRow } from "../components/ledger-row/LedgerRow";

export const DesignerSettingsScreen = (): ReactElement => {
  const { t } = useTranslation();
  const query = useQuery(getDesignerSettingsOptions());
  const ledger = useInfiniteQuery({ ...listLedgerInfiniteOptions(), ...BY_CURSOR });
  const entries = itemsOf(ledger.data);
  const totals = ledger.data?.pages[0]?.totals ?? [];
  const hasEarnings = entries.length > 0;
  const isOwed = totals.some(({ pending, payable }) => pending + payable > 0);

  return (
    <Screen title={t("billing.settings.title")} isScroll>
      <QueryBoundary query={query}>
        {(settings) => (
          <Column gap="xl">
            <DesignerTerms settings={settings} hasEarnings={hasEarnings} />
            {(settings.isDesigner || hasEarnings) && (
              <Group title={t("billing.ledger.title")}>
                {isOwed && settings.payoutContact === "" && (
                  <Notice tone="warning" message={t("billing.ledger.needsContact")} />
                )}
                {totals.map((total) => (
                  <EarningTotals key={total.currency} total={total} />
                ))}
                <Text variant="small" tone="muted">
                  {ledger.data && !hasEarnings && `${t("billing.ledger.empty")} `}
                  {t("billing.ledger.rule", { days: PAYABLE_AFTER_DAYS })}
                </Text>
                {!ledger.data && <QueryFallback query={ledger} />}
                <Column>
                  {entries.map((entry) => (
                    <Fragment key={entry.id}>
                      <Divider />
                      <LedgerRow entry={entry} />
                    </Fragment>
                  ))}
                </Column>
                {ledger.hasNextPage && (
                  <Button
                    variant="bare"
                    label={t("requests.showMore")}
                    isBusy={ledger.isFetchingNextPage}
                    onPress={() => ledger.fetchNextPage()}
                  />
                )}
              </Group>
            )}
          </Column>
        )}
      </QueryBoundary>
    </Screen>
  );
};
