import type { Poll } from "@dfc/client/types";
import Lock from "lucide-react-native/icons/lock";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useMe } from "@/lib/auth/session";
import { useCatalogNames } from "@/lib/i18n/useCatalogNames";
import { DilemmaBrief } from "@/shared/dilemma-brief/DilemmaBrief";
import { Badge } from "@/shared/ui/badge/Badge";
import { Column } from "@/shared/ui/column/Column";
import { PersonLine } from "@/shared/ui/person-line/PersonLine";
import { Row } from "@/shared/ui/row/Row";
import { Text } from "@/shared/ui/text/Text";
import type { Step } from "../../form/steps";
import { type ComposeValues, isPollBlank } from "../../form/values";
import { PollPreview } from "../poll-preview/PollPreview";
import { PreviewGallery } from "./PreviewGallery";
import { PreviewPart } from "./PreviewPart";

type PostPreviewProps = {
  values: ComposeValues;
  runningPoll?: Poll | null;
  onEdit: (step: Step) => void;
};

/** The post in the order and type of the dilemma screen, with a way back to each step. */
export const PostPreview = ({ values, runningPoll, onEdit }: PostPreviewProps): ReactElement => {
  const { t } = useTranslation();
  const me = useMe();
  const { roomName } = useCatalogNames();
  const { media, roomType, visibility, poll } = values;
  const title = values.title.trim();
  const description = values.description.trim();

  return (
    <Column gap="lg">
      <PreviewPart step="media" empty={t("compose.review.noMedia")} onEdit={onEdit}>
        {media.length > 0 && <PreviewGallery items={media} />}
      </PreviewPart>
      <PreviewPart step="details" onEdit={onEdit}>
        <Row gap="sm" canWrap>
          <Badge
            icon={visibility === "followers" ? Lock : undefined}
            label={t(`compose.visibility.${visibility}`)}
          />
          {roomType && (
            <Text variant="label" tone="muted">
              {roomName(roomType)}
            </Text>
          )}
        </Row>
        <Text variant="title" tone={title ? "text" : "muted"}>
          {title || t("compose.untitled")}
        </Text>
        <PersonLine person={me} isLink={false} />
        {description !== "" && <Text>{description}</Text>}
        <DilemmaBrief dilemma={values} />
      </PreviewPart>
      <PreviewPart step="poll" empty={t("compose.review.noPoll")} onEdit={onEdit}>
        {!isPollBlank(poll) && <PollPreview poll={poll} running={runningPoll} />}
      </PreviewPart>
    </Column>
  );
};
