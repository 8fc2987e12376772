import type { PublicFeedback } from "@dfc/client/types";
import { router } from "expo-router";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { useMe } from "@/lib/auth/session";
import { useCatalogNames } from "@/lib/i18n/useCatalogNames";
import { useFormat } from "@/lib/i18n/useFormat";
import { AnnotatedPicture } from "@/shared/annotations/annotated-picture/AnnotatedPicture";
import { paths } from "@/shared/navigation/paths";
import { Column } from "@/shared/ui/column/Column";
import { Panel } from "@/shared/ui/panel/Panel";
import { PersonLine } from "@/shared/ui/person-line/PersonLine";
import { Row } from "@/shared/ui/row/Row";
import { Tag } from "@/shared/ui/tag/Tag";
import { Tap } from "@/shared/ui/tap/Tap";
import { Text } from "@/shared/ui/text/Text";
import { SPACE } from "@/theme/scales";

export const FeedbackCard = ({ feedback }: { feedback: PublicFeedback }): ReactElement => {
  const { ago } = useFormat();
  const { styleName } = useCatalogNames();
  const me = useMe();
  const { author, dilemma, image } = feedback;
  return (
    <Panel role="article" padding="none" gap="none" style={styles.card}>
      <Tap role="link" onPress={() => router.push(paths.comment(dilemma.id, feedback.id))}>
        {image && <AnnotatedPicture image={image} />}
        <Column gap="sm" padding="lg">
          <Text variant="heading" numberOfLines={2}>
            {dilemma.title}
          </Text>
          <Text tone="soft" numberOfLines={4}>
            {feedback.body.replace(/\s+/g, " ")}
          </Text>
          <Row gap="sm" canWrap>
            {dilemma.styles.map((style) => (
              <Tag key={style} label={styleName(style)} isSelected={me.styles.includes(style)} />
            ))}
          </Row>
        </Column>
      </Tap>
      <View style={styles.author}>
        <PersonLine person={author} detail={ago(feedback.createdAt)} />
      </View>
    </Panel>
  );
};

const styles = StyleSheet.create({
  card: { flexGrow: 1, overflow: "hidden" },
  author: { marginTop: "auto", paddingHorizontal: SPACE.lg, paddingBottom: SPACE.md },
});
