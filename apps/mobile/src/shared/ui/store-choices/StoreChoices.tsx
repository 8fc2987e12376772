import { STORE_IDS, type StoreId } from "@dfc/rules/catalog";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useCatalogNames } from "@/lib/i18n/useCatalogNames";
import { type CatalogChoicesProps, ChoiceTags } from "@/shared/ui/choice-tags/ChoiceTags";

export const StoreChoices = (props: CatalogChoicesProps<StoreId>): ReactElement => {
  const { t } = useTranslation();
  const { storeName } = useCatalogNames();
  const options = STORE_IDS.map((value) => ({ value, label: storeName(value) }));
  return <ChoiceTags label={t("catalog.labels.stores")} options={options} {...props} />;
};
