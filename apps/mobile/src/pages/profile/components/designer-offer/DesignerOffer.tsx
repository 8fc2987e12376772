import type { Profile } from "@dfc/client/types";
import { router, useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useTierPrice } from "@/lib/billing/useTiers";
import { paths } from "@/shared/navigation/paths";
import { Button } from "@/shared/ui/button/Button";
import { Column } from "@/shared/ui/column/Column";
import { Notice } from "@/shared/ui/notice/Notice";
import { Panel } from "@/shared/ui/panel/Panel";
import { Row } from "@/shared/ui/row/Row";
import { Text } from "@/shared/ui/text/Text";
import { useIsCramped } from "@/theme/text-room";

type DesignerOfferProps = {
  designerId: string;
  terms: NonNullable<Profile["designer"]>;
  isMine: boolean;
};

export const DesignerOffer = ({ designerId, terms, isMine }: DesignerOfferProps): ReactElement => {
  const { t } = useTranslation();
  const priceOf = useTierPrice();
  const isCramped = useIsCramped();
  const { dilemmaId } = useLocalSearchParams<{ dilemmaId?: string }>();
  return (
    <Panel>
      <Row justify="space-between" gap="sm" canWrap>
        <Column>
          <Text variant="label" tone="muted">
            {t("profile.offer")}
          </Text>
          <Text tone="soft">{t("profile.promise", { count: terms.turnaroundDays })}</Text>
        </Column>
        <Text variant={isCramped ? "heading" : "title"}>{priceOf(terms.priceTierId)}</Text>
      </Row>
      {!terms.accepting && <Notice message={t("profile.notAccepting")} />}
      {terms.accepting && !isMine && (
        <Button
          label={t("profile.request")}
          onPress={() => router.push(paths.newRequest(designerId, dilemmaId))}
        />
      )}
    </Panel>
  );
};
