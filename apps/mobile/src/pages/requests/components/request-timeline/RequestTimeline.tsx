import type { FeedbackRequest } from "@dfc/client/types";
import Circle from "lucide-react-native/icons/circle";
import CircleCheck from "lucide-react-native/icons/circle-check";
import CircleDot from "lucide-react-native/icons/circle-dot";
import CircleX from "lucide-react-native/icons/circle-x";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useFormat } from "@/lib/i18n/useFormat";
import { Column } from "@/shared/ui/column/Column";
import { Icon } from "@/shared/ui/icon/Icon";
import { Row } from "@/shared/ui/row/Row";
import { Text } from "@/shared/ui/text/Text";
import { BORDER, ICON_SIZE, SPACE } from "@/theme/scales";
import { themed } from "@/theme/themed";
import { type Milestone, timelineOf } from "../../timeline";

const MARKS = {
  done: { icon: CircleCheck, tone: "text" },
  next: { icon: CircleDot, tone: "accent" },
  later: { icon: Circle, tone: "muted" },
  ended: { icon: CircleX, tone: "soft" },
} as const;

export const RequestTimeline = ({ request }: { request: FeedbackRequest }): ReactElement => {
  const { t } = useTranslation();
  const styles = useStyles();
  const { dateTime } = useFormat();

  const describe = ({ name, state }: Milestone): string => {
    if (name !== "paid" && name !== "accepted" && name !== "delivered") {
      return t(`requests.endings.${name}`);
    }
    if (name === "paid" && request.role === "designer") return t("requests.timeline.received");
    if (state === "done") return t(`requests.statuses.${name}`);
    return t(name === "accepted" ? "requests.timeline.answerBy" : "requests.timeline.dueBy");
  };

  return (
    <Column role="list" aria-label={t("requests.timeline.label")}>
      {timelineOf(request).map((step, index) => (
        <View key={step.name} role="listitem">
          {index > 0 && <View style={styles.link} />}
          <Row gap="sm">
            <Icon {...MARKS[step.state]} size="sm" />
            <Row isFill canWrap justify="space-between">
              <Text variant="small" tone={step.state === "later" ? "muted" : "text"}>
                {describe(step)}
              </Text>
              {step.at && (
                <Text variant="mono" tone="muted">
                  {dateTime(step.at)}
                </Text>
              )}
            </Row>
          </Row>
        </View>
      ))}
    </Column>
  );
};

const useStyles = themed((colors) => ({
  link: {
    width: BORDER,
    height: SPACE.sm,
    marginLeft: (ICON_SIZE.sm - BORDER) / 2,
    backgroundColor: colors.rule,
  },
}));
