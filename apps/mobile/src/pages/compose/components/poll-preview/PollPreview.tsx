import type { Poll } from "@dfc/client/types";
import Circle from "lucide-react-native/icons/circle";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useFormat } from "@/lib/i18n/useFormat";
import { MediaPreview } from "@/shared/media-input/media-tile/MediaPreview";
import { UploadMark } from "@/shared/media-input/media-tile/UploadMark";
import { hasFaces, optionCell } from "@/shared/poll/layout";
import { OptionFace } from "@/shared/poll/option-face/OptionFace";
import { Column } from "@/shared/ui/column/Column";
import { Icon } from "@/shared/ui/icon/Icon";
import { Row } from "@/shared/ui/row/Row";
import { Text } from "@/shared/ui/text/Text";
import { BORDER, RADIUS } from "@/theme/scales";
import { themed } from "@/theme/themed";
import type { PollValues } from "../../form/values";

type PollPreviewProps = { poll: PollValues; running?: Poll | null };

/** The poll as voters will find it. */
export const PollPreview = ({ poll, running }: PollPreviewProps): ReactElement => {
  const { t } = useTranslation();
  const styles = useStyles();
  const { dateTime } = useFormat();
  const { question, durationDays, options } = poll;
  const timing = running?.closesAt
    ? t(running.isClosed ? "compose.poll.closed" : "compose.poll.closes", {
        time: dateTime(running.closesAt),
      })
    : t("compose.poll.runs", { span: t("common.time.days", { count: durationDays }) });

  return (
    <Column gap="sm">
      <Column gap="xs">
        {question.trim() !== "" && <Text variant="heading">{question}</Text>}
        <Text variant="mono" tone="muted">
          {timing}
        </Text>
      </Column>
      <Row gap="sm" align="stretch" canWrap>
        {options.map(({ key, label, swatch, media }, index) => (
          <View key={key} style={[styles.option, optionCell(options)]}>
            {hasFaces(options) && (
              <OptionFace swatch={swatch}>
                {media && (
                  <>
                    <MediaPreview item={media} />
                    <UploadMark
                      item={media}
                      name={t("compose.poll.pictureOf", { number: index + 1 })}
                    />
                  </>
                )}
              </OptionFace>
            )}
            <Row gap="sm" padding="sm" align="flex-start" justify="space-between">
              <Text variant="strong" tone={label.trim() ? "text" : "muted"}>
                {label.trim() || t("compose.poll.option", { number: index + 1 })}
              </Text>
              <Icon icon={Circle} tone="muted" />
            </Row>
          </View>
        ))}
      </Row>
    </Column>
  );
};

const useStyles = themed((colors) => ({
  option: {
    overflow: "hidden",
    backgroundColor: colors.card,
    borderWidth: BORDER,
    borderColor: colors.rule,
    borderRadius: RADIUS.sm,
  },
}));
