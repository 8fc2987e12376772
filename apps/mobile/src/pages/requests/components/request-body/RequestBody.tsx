import type { FeedbackRequest } from "@dfc/client/types";
import Lock from "lucide-react-native/icons/lock";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Badge } from "@/shared/ui/badge/Badge";
import { Column } from "@/shared/ui/column/Column";
import { Group } from "@/shared/ui/group/Group";
import { PersonLine } from "@/shared/ui/person-line/PersonLine";
import { Row } from "@/shared/ui/row/Row";
import { Text } from "@/shared/ui/text/Text";
import { useIsWide } from "@/theme/useIsWide";
import { CancelButton } from "../cancel-button/CancelButton";
import { Conversation } from "../conversation/Conversation";
import { DeliveredFeedback } from "../delivered-feedback/DeliveredFeedback";
import { DilemmaAtHand } from "../dilemma-at-hand/DilemmaAtHand";
import { RequestStanding } from "../request-standing/RequestStanding";

/** Once there is feedback it comes first. Until then, where the request stands does. */
export const RequestBody = ({ request }: { request: FeedbackRequest }): ReactElement => {
  const { t } = useTranslation();
  const isWide = useIsWide();
  const { id, role, status, note, feedback } = request;

  const person = (
    <PersonLine person={request.other}>
      {request.keepPrivate && <Badge icon={Lock} label={t("requests.private")} />}
    </PersonLine>
  );
  const delivery = feedback && <DeliveredFeedback request={request} feedback={feedback} />;
  const standing = <RequestStanding request={request} />;
  const subject = (
    <>
      {note !== "" && (
        <Group title={t(`requests.note.${role}`)}>
          <Text selectable>{note}</Text>
        </Group>
      )}
      <DilemmaAtHand request={request} />
    </>
  );
  const exchange = (
    <>
      <Conversation request={request} />
      {role === "requester" && status === "paid" && <CancelButton requestId={id} />}
    </>
  );

  if (isWide) {
    return (
      <Row gap="xxl" align="flex-start">
        <Column gap="xl" isFill>
          {person}
          {delivery}
          {subject}
        </Column>
        <Column gap="xl" isFill>
          {standing}
          {exchange}
        </Column>
      </Row>
    );
  }
  return (
    <Column gap="xl">
      <Column gap="md">
        {person}
        {!delivery && standing}
      </Column>
      {delivery}
      {delivery && standing}
      {subject}
      {exchange}
    </Column>
  );
};
