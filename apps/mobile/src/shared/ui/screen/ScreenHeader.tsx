import ArrowLeft from "lucide-react-native/icons/arrow-left";
import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { goBack } from "@/shared/navigation/go-back";
import { IconButton } from "@/shared/ui/icon-button/IconButton";
import { Row } from "@/shared/ui/row/Row";
import { Text } from "@/shared/ui/text/Text";
import { BAR_HEIGHT, SPACE } from "@/theme/scales";

export type ScreenHeaderProps = {
  title: string;
  /** Shown in the title's place, such as a wizard's steps. */
  titleSlot?: ReactNode;
  actions?: ReactNode;
  /** A tab has a large title and no Back button. */
  isTab?: boolean;
  onBack?: () => void;
};

export const ScreenHeader = ({
  title,
  titleSlot,
  actions,
  isTab,
  onBack = goBack,
}: ScreenHeaderProps): ReactElement => {
  const { t } = useTranslation();
  return (
    <Row gap="xs" style={[styles.bar, isTab && styles.tabBar]}>
      {!isTab && (
        <IconButton icon={ArrowLeft} label={t("common.back")} doesLeave onPress={() => onBack()} />
      )}
      <View style={styles.title}>
        {titleSlot ?? (
          <Text variant={isTab ? "title" : "heading"} role="heading" numberOfLines={1}>
            {title}
          </Text>
        )}
      </View>
      {actions}
    </Row>
  );
};

const styles = StyleSheet.create({
  bar: { minHeight: BAR_HEIGHT, paddingHorizontal: SPACE.xs },
  tabBar: { paddingLeft: SPACE.lg },
  title: { flex: 1 },
});
