import type { Dilemma } from "@dfc/client/types";
import type { PublishedStatus } from "@dfc/rules/dilemma-status";
import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useMe } from "@/lib/auth/session";
import { AskDesignerButton } from "@/shared/ask-designer/AskDesignerButton";
import { DilemmaBrief } from "@/shared/dilemma-brief/DilemmaBrief";
import { Column } from "@/shared/ui/column/Column";
import { Notice } from "@/shared/ui/notice/Notice";
import { Text } from "@/shared/ui/text/Text";
import { DilemmaHeading } from "../dilemma-heading/DilemmaHeading";
import { OpenRequests } from "../open-requests/OpenRequests";
import { OwnerControls } from "../owner-controls/OwnerControls";
import { PollCard } from "../poll-card/PollCard";
import { ProgressUpdates } from "../progress-updates/ProgressUpdates";
import { StageTracker } from "../stage-tracker/StageTracker";

type DilemmaStoryProps = {
  dilemma: Dilemma;
  /** The dilemma's own pictures, when the result has taken their place above. */
  pictures: ReactNode;
  onMovedOn: (status: PublishedStatus) => void;
};

/** Everything between the pictures and the comments. */
export const DilemmaStory = ({ dilemma, pictures, onMovedOn }: DilemmaStoryProps): ReactElement => {
  const { t } = useTranslation();
  const isOwner = useMe().id === dilemma.ownerId;
  const latest = dilemma.updates.at(-1);
  const earlier = dilemma.updates.slice(0, -1);
  return (
    <Column gap="xl" padding="lg">
      <Column gap="md">
        <DilemmaHeading dilemma={dilemma} />
        {dilemma.status === "draft" ? (
          <Notice message={t("dilemma.draftNotice")} />
        ) : (
          <>
            <StageTracker stage={dilemma.stage} />
            {isOwner && <OwnerControls dilemma={dilemma} onMovedOn={onMovedOn} />}
            {isOwner && <OpenRequests dilemmaId={dilemma.id} />}
          </>
        )}
      </Column>
      {latest && <ProgressUpdates title={t("dilemma.updates.latest")} updates={[latest]} />}
      {dilemma.description !== "" && <Text selectable>{dilemma.description}</Text>}
      {pictures}
      {dilemma.poll && <PollCard saved={dilemma.poll} isOwner={isOwner} />}
      <DilemmaBrief dilemma={dilemma} />
      <AskDesignerButton dilemma={dilemma} />
      {earlier.length > 0 && (
        <ProgressUpdates title={t("dilemma.updates.earlier")} updates={earlier} />
      )}
    </Column>
  );
};
