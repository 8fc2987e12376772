import type { DilemmaSummary } from "@dfc/client/types";
import { router } from "expo-router";
import ChartBarIcon from "lucide-react-native/icons/chart-bar";
import LockIcon from "lucide-react-native/icons/lock";
import PlayIcon from "lucide-react-native/icons/play";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useCatalogNames } from "@/lib/i18n/useCatalogNames";
import { useFormat } from "@/lib/i18n/useFormat";
import { useNow } from "@/shared/hooks/useNow";
import { paths } from "@/shared/navigation/paths";
import { hasFaces } from "@/shared/poll/layout";
import { Badge } from "@/shared/ui/badge/Badge";
import { Column } from "@/shared/ui/column/Column";
import { PersonLine } from "@/shared/ui/person-line/PersonLine";
import { Picture } from "@/shared/ui/picture/Picture";
import { Row } from "@/shared/ui/row/Row";
import { Tag } from "@/shared/ui/tag/Tag";
import { Tap } from "@/shared/ui/tap/Tap";
import { Text } from "@/shared/ui/text/Text";
import { BORDER, RADIUS, SPACE } from "@/theme/scales";
import { themed } from "@/theme/themed";
import { useColumnCount } from "@/theme/useColumnCount";
import { PollCover } from "./PollCover";

const TAG_LIMIT = 4;

export const DilemmaCard = ({ dilemma }: { dilemma: DilemmaSummary }): ReactElement => {
  const { t } = useTranslation();
  const styles = useStyles();
  const format = useFormat();
  const now = useNow();
  const { styleName, storeName, roomName } = useCatalogNames();
  const isInColumns = useColumnCount() > 1;
  const { cover, poll, status, owner } = dilemma;
  const tags = [
    roomName(dilemma.roomType),
    ...dilemma.styles.map(styleName),
    ...dilemma.stores.map(storeName),
  ];
  const counts = [
    poll && t("home.card.votes", { count: poll.voteCount }),
    t("home.card.comments", { count: dilemma.commentCount }),
  ];
  const picture = cover ? (
    <Picture media={cover} loading="eager" style={StyleSheet.absoluteFill} />
  ) : (
    poll && hasFaces(poll.options) && <PollCover options={poll.options} />
  );
  const variant = picture ? "overlay" : "outlined";
  const badges = (
    <Row gap="xs" canWrap style={picture && styles.badges}>
      {poll && !poll.isClosed && status !== "done" && (
        <Badge variant="solid" icon={ChartBarIcon} label={t("home.card.pollOpen")} />
      )}
      {(status === "in_progress" || status === "done") && (
        <Badge variant={variant} label={t(`catalog.stages.${status}`)} />
      )}
      {cover?.kind === "video" && (
        <Badge variant={variant} icon={PlayIcon} label={t("home.card.video")} />
      )}
      {dilemma.visibility === "followers" && (
        <Badge variant={variant} icon={LockIcon} label={t("home.card.followersOnly")} />
      )}
    </Row>
  );

  return (
    <Tap
      role="link"
      style={[styles.card, isInColumns ? styles.framed : styles.fullBleed]}
      onPress={() => router.push(paths.dilemma(dilemma.id))}
    >
      {picture && (
        <View style={styles.cover}>
          {picture}
          {badges}
        </View>
      )}
      <Column gap="md" padding="lg" style={styles.body}>
        {!picture && badges}
        <Text variant="heading" numberOfLines={2}>
          {dilemma.title}
        </Text>
        <Row gap="sm" canWrap style={styles.tags}>
          {tags.slice(0, TAG_LIMIT).map((tag) => (
            <Tag key={tag} label={tag} />
          ))}
        </Row>
        <PersonLine
          person={owner}
          size="sm"
          isLink={false}
          detail={format.ago(dilemma.publishedAt, now)}
        >
          <Column align="flex-end">
            {counts.map(
              (count) =>
                count && (
                  <Text key={count} variant="mono" tone="soft">
                    {count}
                  </Text>
                ),
            )}
          </Column>
        </PersonLine>
      </Column>
    </Tap>
  );
};

const useStyles = themed((colors) => ({
  card: {
    justifyContent: "flex-start",
    backgroundColor: colors.card,
    borderColor: colors.softRule,
  },
  framed: { flex: 1, borderWidth: BORDER, borderRadius: RADIUS.sm, overflow: "hidden" },
  fullBleed: { marginBottom: SPACE.lg, borderBottomWidth: BORDER },
  // Cards in a row are equally tall, and their last lines level.
  body: { flexGrow: 1 },
  tags: { marginBottom: "auto" },
  cover: { width: "100%", aspectRatio: 4 / 3, backgroundColor: colors.inset },
  badges: { position: "absolute", top: SPACE.md, left: SPACE.lg, right: SPACE.lg },
}));
