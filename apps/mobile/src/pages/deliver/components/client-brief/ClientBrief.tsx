import type { Dilemma, FeedbackRequest } from "@dfc/client/types";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { DilemmaBrief } from "@/shared/dilemma-brief/DilemmaBrief";
import { Countdown } from "@/shared/requests/countdown/Countdown";
import { MessageThread } from "@/shared/requests/message-thread/MessageThread";
import { useMessages } from "@/shared/requests/useMessages";
import { Column } from "@/shared/ui/column/Column";
import { Group } from "@/shared/ui/group/Group";
import { Panel } from "@/shared/ui/panel/Panel";
import { Text } from "@/shared/ui/text/Text";
import { PollResult } from "../poll-result/PollResult";

type ClientBriefProps = { request: FeedbackRequest; dilemma: Dilemma | undefined };

/** All that the homeowner has said, for the designer to answer. */
export const ClientBrief = ({ request, dilemma }: ClientBriefProps): ReactElement => {
  const { t } = useTranslation();
  const { title, note, deadline, status } = request;
  const thread = useMessages(request.id);
  return (
    <Column gap="lg">
      <Column gap="xs">
        {title && <Text variant="heading">{title}</Text>}
        {deadline && <Countdown deadline={deadline} status={status} />}
      </Column>
      {note !== "" && (
        <Panel padding="md">
          <Group title={t("annotate.theirNote")} gap="xs">
            <Text selectable>{note}</Text>
          </Group>
        </Panel>
      )}
      <MessageThread request={request} {...thread} />
      {dilemma && dilemma.description !== "" && (
        <Text selectable tone="soft">
          {dilemma.description}
        </Text>
      )}
      {dilemma && <DilemmaBrief dilemma={dilemma} />}
      {dilemma?.poll && <PollResult poll={dilemma.poll} />}
    </Column>
  );
};
