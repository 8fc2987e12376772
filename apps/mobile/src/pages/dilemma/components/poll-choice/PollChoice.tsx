import type { PollOption } from "@dfc/client/types";
import Circle from "lucide-react-native/icons/circle";
import CircleCheck from "lucide-react-native/icons/circle-check";
import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { type StyleProp, View, type ViewStyle } from "react-native";
import { Column } from "@/shared/ui/column/Column";
import { Icon } from "@/shared/ui/icon/Icon";
import { Row } from "@/shared/ui/row/Row";
import { Tap } from "@/shared/ui/tap/Tap";
import { Text } from "@/shared/ui/text/Text";
import { BORDER, RADIUS, SPACE } from "@/theme/scales";
import { themed } from "@/theme/themed";
import type { Ballot } from "../../hooks/useBallot";

type PollChoiceProps = {
  ballot: Ballot;
  option: PollOption;
  style?: StyleProp<ViewStyle>;
  /** A picture to go above the words. */
  children?: ReactNode;
};

export const PollChoice = ({ ballot, option, style, children }: PollChoiceProps): ReactElement => {
  const { t } = useTranslation();
  const styles = useStyles();
  const { poll, isClosed, canVote, choose } = ballot;
  const isMine = option.id === poll.myOptionId;
  const isLeading =
    poll.voteCount > 0 && poll.options.every(({ voteCount }) => voteCount <= option.voteCount);
  const isStressed = isClosed ? isLeading : isMine;
  const votes = t("poll.votes", { count: option.voteCount });
  const percent = t("poll.percent", { percent: option.percent });

  return (
    <Tap
      role="radio"
      aria-checked={isMine}
      label={t("poll.option", { label: option.label, votes, percent })}
      isDisabled={!canVote}
      style={[styles.choice, isStressed && styles.stressed, style]}
      onPress={() => choose(option.id)}
    >
      {children}
      <Column gap="xs" justify="space-between" style={styles.words}>
        <Row gap="sm" align="flex-start" justify="space-between">
          <Text variant="strong">{option.label}</Text>
          {(isMine || !isClosed) && (
            <Icon icon={isMine ? CircleCheck : Circle} tone={isMine ? "accent" : "muted"} />
          )}
        </Row>
        <Row justify="space-between" canWrap>
          <Text variant="mono" tone="muted">
            {votes}
          </Text>
          {(isClosed || poll.voteCount > 0) && (
            <Text variant="mono" tone={isStressed ? "accent" : "text"}>
              {percent}
            </Text>
          )}
        </Row>
      </Column>
      <View style={styles.track}>
        <View
          style={[
            styles.share,
            isStressed && styles.stressedShare,
            { width: `${option.percent}%` },
          ]}
        />
      </View>
    </Tap>
  );
};

const useStyles = themed((colors) => ({
  choice: {
    // Not dimmed when voting is off: its colours and figures are still there to be read.
    opacity: 1,
    overflow: "hidden",
    backgroundColor: colors.card,
    borderWidth: BORDER,
    borderColor: colors.rule,
    borderRadius: RADIUS.sm,
  },
  stressed: { borderColor: colors.accentFill },
  words: { flexGrow: 1, padding: SPACE.sm },
  track: { backgroundColor: colors.softRule },
  share: { height: SPACE.xs, backgroundColor: colors.muted },
  stressedShare: { backgroundColor: colors.accentFill },
}));
