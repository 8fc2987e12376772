import type { ReactElement } from "react";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Screen } from "@/shared/ui/screen/Screen";
import { Switcher } from "@/shared/ui/switcher/Switcher";
import { CONTENT_WIDTH, SPACE } from "@/theme/scales";
import { Directory } from "../components/directory/Directory";
import { FeedbackStream } from "../components/feedback-stream/FeedbackStream";
import type { Filters } from "../filters";

const VIEWS = ["directory", "stream"] as const;

export const DesignersScreen = (): ReactElement => {
  const { t } = useTranslation();
  const [view, setView] = useState<(typeof VIEWS)[number]>("directory");
  // Kept here, so that they outlast a look at the stream.
  const [filters, setFilters] = useState<Filters>({});
  return (
    <Screen isTab title={t("common.tabs.designers")} width="wide">
      <View style={styles.switcher}>
        <Switcher
          label={t("designers.views.label")}
          options={VIEWS.map((value) => ({ value, label: t(`designers.views.${value}`) }))}
          value={view}
          onChange={setView}
        />
      </View>
      {view === "directory" ? (
        <Directory filters={filters} onChange={setFilters} />
      ) : (
        <FeedbackStream />
      )}
    </Screen>
  );
};

const styles = StyleSheet.create({
  switcher: {
    paddingHorizontal: SPACE.lg,
    paddingBottom: SPACE.sm,
    maxWidth: CONTENT_WIDTH.narrow,
  },
});
