import type { FeedbackRequest } from "@dfc/client/types";
import Lock from "lucide-react-native/icons/lock";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { MessageThread } from "@/shared/requests/message-thread/MessageThread";
import { useMessages } from "@/shared/requests/useMessages";
import { Badge } from "@/shared/ui/badge/Badge";
import { Column } from "@/shared/ui/column/Column";
import { Group } from "@/shared/ui/group/Group";
import { PersonLine } from "@/shared/ui/person-line/PersonLine";
import { Row } from "@/shared/ui/row/Row";
import { Text } from "@/shared/ui/text/Text";
import { useIsWide } from "@/theme/useIsWide";
import { CancelButton } from "../cancel-button/CancelButton";
import { DeliveredFeedback } from "../delivered-feedback/DeliveredFeedback";
import { DilemmaAtHand } from "../dilemma-at-hand/DilemmaAtHand";
import { MessageComposer } from "../message-composer/MessageComposer";
import { RequestStanding } from "../request-standing/RequestStanding";

/** Once there is feedback it comes first, under the room that it is for. Until then, where the request stands does. */
export const RequestBody = ({ request }: { request: FeedbackRequest }): ReactElement => {
  const { t } = useTranslation();
  const isWide = useIsWide();
  const { id, role, status, note, feedback } = request;
  const thread = useMessages(id);

  const person = (
    <PersonLine person={request.other}>
      {request.keepPrivate && <Badge icon={Lock} label={t("requests.private")} />}
    </PersonLine>
  );
  const delivery = feedback && <DeliveredFeedback request={request} feedback={feedback} />;
  const standing = <RequestStanding request={request} />;
  const ask = note !== "" && (
    <Group title={t(`requests.note.${role}`)}>
      <Text selectable>{note}</Text>
    </Group>
  );
  const dilemma = <DilemmaAtHand key="dilemma" request={request} />;
  const brief = !delivery && dilemma;
  const conversation = (
    <MessageThread key="conversation" request={request} {...thread}>
      {request.deadline && <MessageComposer requestId={id} />}
    </MessageThread>
  );
  const cancel = role === "requester" && status === "paid" && <CancelButton requestId={id} />;

  if (isWide) {
    return (
      <Row gap="xxl" align="flex-start">
        <Column gap="xl" isFill>
          {person}
          {delivery && dilemma}
          {delivery}
          {ask}
          {brief}
        </Column>
        <Column gap="xl" isFill>
          {standing}
          {conversation}
          {cancel}
        </Column>
      </Row>
    );
  }
  return (
    <Column gap="xl">
      <Column gap="md">
        {person}
        {delivery ? dilemma : standing}
      </Column>
      {delivery}
      {delivery && standing}
      {ask}
      {/* A message must not hide below the photos. */}
      {thread.messages.length > 0 ? [conversation, brief] : [brief, conversation]}
      {cancel}
    </Column>
  );
};
