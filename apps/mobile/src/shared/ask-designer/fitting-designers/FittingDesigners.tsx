import { BY_CURSOR, itemsOf } from "@dfc/client/paging";
import { listDesignersInfiniteOptions } from "@dfc/client/queries";
import type { StyleId } from "@dfc/rules/catalog";
import { useInfiniteQuery } from "@tanstack/react-query";
import CalendarOff from "lucide-react-native/icons/calendar-off";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useMe } from "@/lib/auth/session";
import { useCatalogNames } from "@/lib/i18n/useCatalogNames";
import { DesignerCard } from "@/shared/cards/designer-card/DesignerCard";
import { Button } from "@/shared/ui/button/Button";
import { QueryFallback } from "@/shared/ui/query-boundary/QueryFallback";
import { StateView } from "@/shared/ui/state-view/StateView";
import { Text } from "@/shared/ui/text/Text";
import { FitLine } from "../fit-line/FitLine";

type FittingDesignersProps = {
  styles: StyleId[];
  isOwner: boolean;
  onView: (designerId: string) => void;
  onChoose: (designerId: string) => void;
};

/** Designers who are taking requests, ranked for a dilemma's styles. */
export const FittingDesigners = ({
  styles,
  isOwner,
  onView,
  onChoose,
}: FittingDesignersProps): ReactElement => {
  const { t } = useTranslation();
  const { styleName } = useCatalogNames();
  const me = useMe();
  const query = useInfiniteQuery({
    ...listDesignersInfiniteOptions({ query: { forStyles: styles, accepting: "true" } }),
    ...BY_CURSOR,
  });
  const designers = itemsOf(query.data).filter(({ id }) => id !== me.id);

  if (!query.data) return <QueryFallback query={query} />;
  if (designers.length === 0)
    return <StateView icon={CalendarOff} message={t("requests.sheet.empty")} />;
  return (
    <>
      <Text tone="soft">
        {isOwner
          ? t("requests.sheet.owner", { styles: styles.map(styleName).join(", ") })
          : t("requests.sheet.visitor")}
      </Text>
      {designers.map((designer) => (
        <DesignerCard
          key={designer.id}
          designer={designer}
          wantedStyles={styles}
          onPress={() => onView(designer.id)}
          action={
            <Button
              variant="outlined"
              isCompact
              label={t("requests.sheet.choose")}
              aria-label={t("requests.sheet.chooseNamed", { handle: designer.handle })}
              onPress={() => onChoose(designer.id)}
            />
          }
        >
          <FitLine designer={designer} styles={styles} />
        </DesignerCard>
      ))}
      {query.hasNextPage && (
        <Button
          variant="bare"
          label={t("requests.showMore")}
          isBusy={query.isFetchingNextPage}
          onPress={() => query.fetchNextPage()}
        />
      )}
    </>
  );
};
