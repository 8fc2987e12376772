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
import { OwnerControls } from "../owner-controls/OwnerControls";
import { PollCard } from "../poll-card/PollCard";
import { ProgressUpdates } from "../progress-updates/ProgressUpdates";
import { StageTracker } from "../stage-tracker/StageTracker";

type DilemmaStoryProps = {
  dilemma: Dilemma;
  /** The before and after, unless it is shown beside the story. */
  result: ReactNode;
  onMovedOn: (status: PublishedStatus) => void;
};

/** Everything between the pictures and the comments. */
export const DilemmaStory = ({ dilemma, result, onMovedOn }: DilemmaStoryProps): ReactElement => {
  const { t } = useTranslation();
  const isOwner = useMe().id === dilemma.ownerId;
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
          </>
        )}
      </Column>
      {result}
      {dilemma.description !== "" && <Text selectable>{dilemma.description}</Text>}
      {dilemma.poll && <PollCard saved={dilemma.poll} isOwner={isOwner} />}
      <DilemmaBrief dilemma={dilemma} />
      <AskDesignerButton dilemma={dilemma} />
      {dilemma.updates.length > 0 && <ProgressUpdates updates={dilemma.updates} />}
    </Column>
  );
};
