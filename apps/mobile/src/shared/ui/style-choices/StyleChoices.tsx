import { STYLE_IDS, type StyleId } from "@dfc/rules/catalog";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useCatalogNames } from "@/lib/i18n/useCatalogNames";
import { type CatalogChoicesProps, ChoiceTags } from "@/shared/ui/choice-tags/ChoiceTags";

export const StyleChoices = (props: CatalogChoicesProps<StyleId>): ReactElement => {
  const { t } = useTranslation();
  const { styleName } = useCatalogNames();
  const options = STYLE_IDS.map((value) => ({ value, label: styleName(value) }));
  return <ChoiceTags label={t("catalog.labels.styles")} options={options} {...props} />;
};
