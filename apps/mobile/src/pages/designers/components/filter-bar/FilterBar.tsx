import { STYLE_IDS, TIER_IDS } from "@dfc/rules/catalog";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet } from "react-native";
import { useTierPrice } from "@/lib/billing/useTiers";
import { useCatalogNames } from "@/lib/i18n/useCatalogNames";
import { Tag } from "@/shared/ui/tag/Tag";
import { SPACE } from "@/theme/scales";
import type { FiltersProps } from "../../filters";
import { FilterTag } from "../filter-tag/FilterTag";

const DAY_CHOICES = [1, 2, 3, 5];

export const FilterBar = ({ filters, onChange }: FiltersProps): ReactElement => {
  const { t } = useTranslation();
  const priceOf = useTierPrice();
  const { styleName } = useCatalogNames();
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      role="toolbar"
      aria-label={t("designers.filters.title")}
      contentContainerStyle={styles.bar}
    >
      <FilterTag
        name={t("designers.filters.style")}
        options={STYLE_IDS.map((value) => ({ value, label: styleName(value) }))}
        value={filters.style}
        onChange={(style) => onChange({ ...filters, style })}
      />
      <FilterTag
        name={t("designers.filters.price")}
        options={TIER_IDS.slice(0, -1).map((value) => ({
          value,
          label: t("designers.filters.upTo", { price: priceOf(value) }),
        }))}
        value={filters.maxTier}
        onChange={(maxTier) => onChange({ ...filters, maxTier })}
      />
      <FilterTag
        name={t("designers.filters.turnaround")}
        options={DAY_CHOICES.map((count) => ({
          value: String(count),
          label: t("designers.filters.days", { count }),
        }))}
        value={filters.maxDays?.toString()}
        onChange={(days) => onChange({ ...filters, maxDays: days ? Number(days) : undefined })}
      />
      <Tag
        role="checkbox"
        label={t("designers.filters.accepting")}
        isSelected={filters.accepting === "true"}
        onPress={() => onChange({ ...filters, accepting: filters.accepting ? undefined : "true" })}
      />
    </ScrollView>
  );
};

const styles = StyleSheet.create({ bar: { gap: SPACE.sm, paddingHorizontal: SPACE.lg } });
