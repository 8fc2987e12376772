import type { PortfolioPiece } from "@dfc/client/types";
import { router } from "expo-router";
import BadgeCheck from "lucide-react-native/icons/badge-check";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { BeforeAfter } from "@/shared/before-after/BeforeAfter";
import { paths } from "@/shared/navigation/paths";
import { Column } from "@/shared/ui/column/Column";
import { Icon } from "@/shared/ui/icon/Icon";
import { Panel } from "@/shared/ui/panel/Panel";
import { Picture } from "@/shared/ui/picture/Picture";
import { Row } from "@/shared/ui/row/Row";
import { Tap } from "@/shared/ui/tap/Tap";
import { Text } from "@/shared/ui/text/Text";

/** Advice that someone used, under the room that it changed. */
export const PortfolioCard = ({ piece }: { piece: PortfolioPiece }): ReactElement => {
  const { t } = useTranslation();
  const { before, after, dilemma } = piece;
  const onlyPhoto = after ?? before;
  return (
    <Panel role="article" padding="none" gap="none" style={styles.card}>
      {before && after ? (
        // A recycled list cell must not keep the last piece's divider.
        <BeforeAfter key={piece.id} before={before} after={after} />
      ) : (
        onlyPhoto && <Picture media={onlyPhoto} style={styles.photo} />
      )}
      <Tap role="link" onPress={() => router.push(paths.comment(dilemma.id, piece.id))}>
        <Column gap="sm" padding="lg">
          <Text variant="heading" numberOfLines={2}>
            {dilemma.title}
          </Text>
          <Text tone="soft" numberOfLines={3}>
            {piece.advice}
          </Text>
          <Row gap="xs">
            <Icon icon={BadgeCheck} size="xs" tone="success" />
            <Text variant="mono" tone="success">
              {t("reputation.portfolio.used")}
            </Text>
          </Row>
        </Column>
      </Tap>
    </Panel>
  );
};

const styles = StyleSheet.create({
  card: { overflow: "hidden" },
  photo: { width: "100%", aspectRatio: 16 / 9 },
});
