import type { Poll } from "@dfc/client/types";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { Column } from "@/shared/ui/column/Column";
import { Group } from "@/shared/ui/group/Group";
import { Picture } from "@/shared/ui/picture/Picture";
import { ProgressBar } from "@/shared/ui/progress-bar/ProgressBar";
import { Row } from "@/shared/ui/row/Row";
import { Swatch } from "@/shared/ui/swatch/Swatch";
import { Text } from "@/shared/ui/text/Text";
import { SPACE } from "@/theme/scales";

export const PollResult = ({ poll }: { poll: Poll }): ReactElement => {
  const { t } = useTranslation();
  const most = Math.max(...poll.options.map(({ voteCount }) => voteCount));
  return (
    <Group title={`${t("poll.title")} · ${t("poll.votes", { count: poll.voteCount })}`} gap="md">
      {poll.question !== "" && <Text variant="strong">{poll.question}</Text>}
      {poll.options.map(({ id, label, media, swatch, percent, voteCount }) => (
        <Row key={id} gap="md">
          {media && <Picture media={media} size="thumb" style={styles.picture} />}
          {swatch && <Swatch color={swatch} size={SPACE.xxl} />}
          <Column isFill gap="xs">
            <Row justify="space-between" gap="sm">
              <Text>{label}</Text>
              <Text variant="mono">{t("poll.percent", { percent })}</Text>
            </Row>
            <ProgressBar
              label={label}
              value={percent / 100}
              tone={voteCount === most ? "accentFill" : "muted"}
            />
          </Column>
        </Row>
      ))}
    </Group>
  );
};

const styles = StyleSheet.create({ picture: { width: SPACE.xxl, height: SPACE.xxl } });
