import { TEXT_LIMITS } from "@dfc/rules/limits";
import { cleanHandle, cleanText } from "@dfc/rules/text";
import { router, useLocalSearchParams } from "expo-router";
import SearchIcon from "lucide-react-native/icons/search";
import XIcon from "lucide-react-native/icons/x";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { DilemmaResults } from "@/pages/search/components/dilemma-results/DilemmaResults";
import { FilterBar } from "@/pages/search/components/filter-bar/FilterBar";
import { PeopleResults } from "@/pages/search/components/people-results/PeopleResults";
import { SuggestedPeople } from "@/pages/search/components/suggested-people/SuggestedPeople";
import { useSearchFilters } from "@/pages/search/hooks/useSearchFilters";
import { useSettled } from "@/pages/search/hooks/useSettled";
import { Column } from "@/shared/ui/column/Column";
import { IconButton } from "@/shared/ui/icon-button/IconButton";
import { Screen } from "@/shared/ui/screen/Screen";
import { Switcher } from "@/shared/ui/switcher/Switcher";
import { TextField } from "@/shared/ui/text-field/TextField";
import { CONTENT_WIDTH, SPACE } from "@/theme/scales";

const KINDS = ["dilemmas", "people"] as const;

const setKind = (kind: (typeof KINDS)[number]): void => router.setParams({ kind });

export const SearchScreen = (): ReactElement => {
  const { t } = useTranslation();
  const filters = useSearchFilters();
  // In the address, like the filters, so that Home can open either kind.
  const kind = useLocalSearchParams<{ kind?: string }>().kind === "people" ? "people" : "dilemmas";
  const [typed, setTyped] = useState("");
  const q = [...cleanText(useSettled(typed))].slice(0, TEXT_LIMITS.search.max).join("");

  const type = (text: string): void => {
    if (text.startsWith("@") && kind !== "people") setKind("people");
    setTyped(text);
  };

  return (
    <Screen isTab width="wide" title={t("common.tabs.search")}>
      <Column gap="sm" style={styles.controls}>
        <TextField
          label={t("search.label")}
          isLabelHidden
          icon={SearchIcon}
          placeholder={t(`search.${kind}Hint`)}
          value={typed}
          onChangeText={type}
          autoCapitalize="none"
          autoCorrect={false}
          returnKeyType="search"
          trailing={
            typed !== "" && (
              <IconButton icon={XIcon} label={t("search.clear")} onPress={() => setTyped("")} />
            )
          }
        />
        <Switcher
          label={t("search.kinds")}
          options={KINDS.map((value) => ({ value, label: t(`search.${value}`) }))}
          value={kind}
          onChange={setKind}
        />
        {kind === "dilemmas" && <FilterBar filters={filters} />}
      </Column>
      {kind === "dilemmas" && <DilemmaResults q={q} filters={filters} />}
      {kind === "people" && (cleanHandle(q) ? <PeopleResults q={q} /> : <SuggestedPeople />)}
    </Screen>
  );
};

const styles = StyleSheet.create({
  controls: {
    paddingHorizontal: SPACE.lg,
    paddingBottom: SPACE.sm,
    maxWidth: CONTENT_WIDTH.narrow,
  },
});
