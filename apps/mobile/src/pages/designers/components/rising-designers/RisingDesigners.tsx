import type { Designer } from "@dfc/client/types";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet } from "react-native";
import { Group } from "@/shared/ui/group/Group";
import { SPACE } from "@/theme/scales";
import { RisingCard } from "./RisingCard";

export const RisingDesigners = ({ designers }: { designers: Designer[] }): ReactElement => (
  <Group title={useTranslation().t("designers.rising")} style={styles.group}>
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.bleed}
      contentContainerStyle={styles.row}
    >
      {designers.map((designer) => (
        <RisingCard key={designer.id} designer={designer} />
      ))}
    </ScrollView>
  </Group>
);

const styles = StyleSheet.create({
  group: { paddingHorizontal: SPACE.lg },
  bleed: { marginHorizontal: -SPACE.lg },
  row: { gap: SPACE.sm, paddingHorizontal: SPACE.lg },
});
