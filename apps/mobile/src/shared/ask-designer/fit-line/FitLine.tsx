import type { Designer } from "@dfc/client/types";
import type { StyleId } from "@dfc/rules/catalog";
import { fitReason } from "@dfc/rules/designer-fit";
import Check from "lucide-react-native/icons/check";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useCatalogNames } from "@/lib/i18n/useCatalogNames";
import { useFormat } from "@/lib/i18n/useFormat";
import { Icon } from "@/shared/ui/icon/Icon";
import { Row } from "@/shared/ui/row/Row";
import { Text } from "@/shared/ui/text/Text";

type FitLineProps = { designer: Designer; styles: StyleId[] };

/** Why this designer suits the dilemma. */
export const FitLine = ({ designer, styles }: FitLineProps): ReactElement => {
  const { t } = useTranslation();
  const { number } = useFormat();
  const { styleName } = useCatalogNames();
  const reason = fitReason(designer, styles);

  const word = (): string => {
    switch (reason.type) {
      case "style_points":
        return t("requests.sheet.fit.style_points", {
          style: styleName(reason.style),
          points: number(reason.points),
        });
      case "listed_style":
        return t("requests.sheet.fit.listed_style", { style: styleName(reason.style) });
      case "well_rated":
        return t("requests.sheet.fit.well_rated", {
          rating: number(reason.rating, 1),
          count: reason.count,
        });
      default:
        return t(`requests.sheet.fit.${reason.type}`, { count: reason.count });
    }
  };
  return (
    <Row gap="sm">
      <Icon icon={Check} size="sm" tone="success" />
      <Text>{word()}</Text>
    </Row>
  );
};
