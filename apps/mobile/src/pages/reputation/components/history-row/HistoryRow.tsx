import type { HistoryLine } from "@dfc/client/types";
import { EVENT_POINTS, type EventKind } from "@dfc/rules/reputation";
import { router } from "expo-router";
import BadgeCheck from "lucide-react-native/icons/badge-check";
import ClockAlert from "lucide-react-native/icons/clock-alert";
import EyeOff from "lucide-react-native/icons/eye-off";
import PencilRuler from "lucide-react-native/icons/pencil-ruler";
import Star from "lucide-react-native/icons/star";
import ThumbsUp from "lucide-react-native/icons/thumbs-up";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { useFormat } from "@/lib/i18n/useFormat";
import { paths } from "@/shared/navigation/paths";
import { Column } from "@/shared/ui/column/Column";
import type { Glyph } from "@/shared/ui/icon/Icon";
import { Icon } from "@/shared/ui/icon/Icon";
import { Row } from "@/shared/ui/row/Row";
import { Tap } from "@/shared/ui/tap/Tap";
import { Text } from "@/shared/ui/text/Text";
import { SPACE } from "@/theme/scales";
import { PointsChange } from "../points-change/PointsChange";

const ICONS: Record<EventKind, Glyph> = {
  member_helpful: ThumbsUp,
  owner_helpful: ThumbsUp,
  credit: BadgeCheck,
  delivered: PencilRuler,
  rated_5: Star,
  rated_4: Star,
  rated_3: Star,
  rated_2: Star,
  rated_1: Star,
  missed: ClockAlert,
  hidden: EyeOff,
};

export const HistoryRow = ({ line }: { line: HistoryLine }): ReactElement => {
  const { t } = useTranslation();
  const { ago } = useFormat();
  const { kind, points, dilemma, request } = line;
  const path = dilemma ? paths.dilemma(dilemma.id) : request && paths.request(request.id);
  const untitled = t(request ? "reputation.history.openRequest" : "reputation.history.unseen");
  const facts = [
    ago(line.createdAt),
    points < EVENT_POINTS[kind] && t("reputation.history.capped"),
  ];
  const row = (
    <Row gap="md" align="flex-start" accessible={!path} style={styles.row}>
      <Icon icon={ICONS[kind]} tone="muted" />
      <Column isFill>
        <Text variant="strong">{t(`reputation.events.${kind}`)}</Text>
        <Text variant="small" tone={path ? "soft" : "muted"} numberOfLines={1}>
          {dilemma?.title ?? request?.title ?? untitled}
        </Text>
        <Text variant="mono" tone="muted">
          {facts.filter(Boolean).join(" · ")}
        </Text>
      </Column>
      <PointsChange points={points} />
    </Row>
  );
  if (!path) return row;
  return (
    <Tap role="link" onPress={() => router.push(path)}>
      {row}
    </Tap>
  );
};

const styles = StyleSheet.create({
  row: { paddingHorizontal: SPACE.lg, paddingVertical: SPACE.md },
});
