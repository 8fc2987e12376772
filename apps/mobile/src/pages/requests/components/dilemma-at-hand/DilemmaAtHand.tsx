import { getDilemmaOptions } from "@dfc/client/queries";
import type { FeedbackRequest } from "@dfc/client/types";
import { useQuery } from "@tanstack/react-query";
import { router } from "expo-router";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet } from "react-native";
import { DilemmaBrief } from "@/shared/dilemma-brief/DilemmaBrief";
import { paths } from "@/shared/navigation/paths";
import { CoverSquare } from "@/shared/requests/cover-square/CoverSquare";
import { allMediaOf } from "@/shared/requests/dilemma-media";
import { RequestBadges } from "@/shared/requests/request-badges/RequestBadges";
import { Column } from "@/shared/ui/column/Column";
import { Group } from "@/shared/ui/group/Group";
import { Icon } from "@/shared/ui/icon/Icon";
import { Picture } from "@/shared/ui/picture/Picture";
import { Row } from "@/shared/ui/row/Row";
import { Tap } from "@/shared/ui/tap/Tap";
import { Text } from "@/shared/ui/text/Text";
import { RADIUS, SPACE } from "@/theme/scales";

const PHOTO_HEIGHT = 200;

/**
 * A link to the dilemma. A designer with work to do gets its photos and brief here as well.
 * Above delivered feedback it also gives the status.
 */
export const DilemmaAtHand = ({ request }: { request: FeedbackRequest }): ReactElement => {
  const { t } = useTranslation();
  const { dilemmaId, title, cover } = request;
  const isToDo = request.role === "designer" && request.deadline !== null;
  const { data } = useQuery({ ...getDilemmaOptions({ path: { id: dilemmaId } }), enabled: isToDo });
  const dilemma = isToDo ? data : undefined;
  const shown = dilemma ? allMediaOf(dilemma) : [];
  const open = (): void => router.push(paths.dilemma(dilemmaId));

  return (
    <Group
      title={t("requests.ask.dilemma")}
      action={request.feedback && <RequestBadges request={request} />}
    >
      <Tap role="link" isDisabled={title === null} onPress={open}>
        <Row gap="md">
          {!isToDo && <CoverSquare cover={cover} />}
          <Column isFill>
            <Text variant={isToDo ? "heading" : "strong"}>
              {title ?? t("requests.dilemmaGone")}
            </Text>
          </Column>
          {title !== null && <Icon icon={ChevronRight} size="sm" tone="muted" />}
        </Row>
      </Tap>
      {shown.length > 0 && (
        <ScrollView
          horizontal
          showsHorizontalScrollIndicator={false}
          contentContainerStyle={styles.strip}
        >
          {shown.map((media, index) => (
            <Tap
              key={media.id}
              role="link"
              label={t("requests.photo", { number: index + 1, count: shown.length })}
              onPress={open}
            >
              <Picture
                media={media}
                style={[styles.photo, { aspectRatio: media.width / media.height }]}
              />
            </Tap>
          ))}
        </ScrollView>
      )}
      {Boolean(dilemma?.description) && (
        <Text tone="soft" numberOfLines={4}>
          {dilemma?.description}
        </Text>
      )}
      {dilemma && <DilemmaBrief dilemma={dilemma} />}
    </Group>
  );
};

const styles = StyleSheet.create({
  strip: { gap: SPACE.sm },
  photo: { height: PHOTO_HEIGHT, borderRadius: RADIUS.sm },
});
