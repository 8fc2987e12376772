import type { Poll } from "@dfc/client/types";
import Columns2 from "lucide-react-native/icons/columns-2";
import TimerOff from "lucide-react-native/icons/timer-off";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { useFormat } from "@/lib/i18n/useFormat";
import { useOnlineAction } from "@/shared/hooks/useOnlineAction";
import { hasFaces, optionCell } from "@/shared/poll/layout";
import { OptionFace } from "@/shared/poll/option-face/OptionFace";
import { Column } from "@/shared/ui/column/Column";
import { askToConfirm } from "@/shared/ui/confirm/confirm";
import { Row } from "@/shared/ui/row/Row";
import { Text } from "@/shared/ui/text/Text";
import { Thumbnail } from "@/shared/ui/thumbnail/Thumbnail";
import { useBallot } from "../../hooks/useBallot";
import { usePollClosing } from "../../hooks/usePollClosing";
import { PollChoice } from "../poll-choice/PollChoice";
import { PollCompare } from "../poll-compare/PollCompare";
import { QuietButton } from "../quiet-button/QuietButton";

type PollCardProps = { saved: Poll; isOwner: boolean };

export const PollCard = ({ saved, isOwner }: PollCardProps): ReactElement => {
  const { t } = useTranslation();
  const { until } = useFormat();
  const { isOffline, whenOnline } = useOnlineAction();
  const ballot = useBallot(saved);
  const { poll, isClosed, now } = ballot;
  const [isComparing, setIsComparing] = useState(false);
  const { isClosing, close } = usePollClosing(saved);

  const askToClose = async (): Promise<void> => {
    const isConfirmed = await askToConfirm({
      title: t("poll.close.title"),
      message: t("poll.close.message"),
      confirmLabel: t("poll.close.confirm"),
    });
    if (isConfirmed) close();
  };

  const title = poll.question || t("poll.title");
  const isVisual = hasFaces(poll.options);
  const timeLeft =
    poll.closesAt && !isClosed && t("poll.timeLeft", { span: until(poll.closesAt, now) });
  const facts = [t("poll.votes", { count: poll.voteCount }), isClosed ? t("poll.final") : timeLeft];
  const hint = poll.myOptionId ? t("poll.changeHint") : t("poll.hint");

  return (
    <Column gap="sm">
      <Row gap="md" align="flex-end">
        <Column gap="xs" isFill>
          <Text variant="heading" role="heading" aria-level={2}>
            {title}
          </Text>
          <Text variant="mono" tone="muted">
            {facts.filter(Boolean).join(" · ")}
          </Text>
        </Column>
        {isVisual && (
          <QuietButton
            icon={Columns2}
            tone="accent"
            text={t("poll.compare")}
            onPress={() => setIsComparing(true)}
          />
        )}
      </Row>
      <Row role="radiogroup" aria-label={title} gap="sm" align="stretch" canWrap>
        {poll.options.map((option) => (
          <PollChoice
            key={option.id}
            ballot={ballot}
            option={option}
            style={optionCell(poll.options)}
          >
            {isVisual && (
              <OptionFace swatch={option.swatch}>
                {option.media && <Thumbnail media={option.media} size="card" />}
              </OptionFace>
            )}
          </PollChoice>
        ))}
      </Row>
      {Boolean(timeLeft) && (
        <Row gap="md">
          <Column isFill>
            <Text variant="small" tone="muted">
              {isOffline ? t("poll.offline") : hint}
            </Text>
          </Column>
          {isOwner && (
            <QuietButton
              icon={TimerOff}
              text={t("poll.close.action")}
              isDisabled={isClosing}
              onPress={whenOnline(askToClose)}
            />
          )}
        </Row>
      )}
      {isComparing && (
        <PollCompare title={title} ballot={ballot} onClose={() => setIsComparing(false)} />
      )}
    </Column>
  );
};
