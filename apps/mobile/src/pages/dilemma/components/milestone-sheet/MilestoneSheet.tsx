import type { Comment, Dilemma } from "@dfc/client/types";
import { CREDITS_PER_DILEMMA } from "@dfc/rules/reputation";
import { router } from "expo-router";
import Camera from "lucide-react-native/icons/camera";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { paths } from "@/shared/navigation/paths";
import { Button } from "@/shared/ui/button/Button";
import { Column } from "@/shared/ui/column/Column";
import { Group } from "@/shared/ui/group/Group";
import { Sheet } from "@/shared/ui/sheet/Sheet";
import { Text } from "@/shared/ui/text/Text";
import type { Thread } from "../../hooks/useThread";
import { CreditChoice } from "./CreditChoice";
import { PollClosingOffer } from "./PollClosingOffer";

type MilestoneSheetProps = {
  dilemma: Dilemma;
  /** Other people's comments, as far as `query` has loaded them. */
  advice: readonly Comment[];
  query: Thread["query"];
  isOpen: boolean;
  onToggleCredit: (comment: Comment) => void;
  onClose: () => void;
};

/** Offered when the owner moves on: credit the advice used and, once done, show the result. */
export const MilestoneSheet = ({
  dilemma,
  advice,
  query,
  isOpen,
  onToggleCredit,
  onClose,
}: MilestoneSheetProps): ReactElement => {
  const { t } = useTranslation();
  const isDone = dilemma.status === "done";
  const isFull = advice.filter(({ isCredited }) => isCredited).length >= CREDITS_PER_DILEMMA;
  return (
    <Sheet
      title={t(`dilemma.milestone.${isDone ? "done" : "in_progress"}`)}
      isOpen={isOpen}
      onClose={onClose}
    >
      <Column gap="xl">
        {isDone && (
          <Column gap="md">
            <Text tone="soft">{t("dilemma.milestone.afterPhotoHint")}</Text>
            <Button
              icon={Camera}
              label={t("dilemma.milestone.afterPhoto")}
              onPress={() => {
                onClose();
                router.push(paths.newUpdate(dilemma.id));
              }}
            />
          </Column>
        )}
        {isDone && dilemma.poll && <PollClosingOffer poll={dilemma.poll} />}
        {advice.length > 0 && (
          <Group title={t("dilemma.milestone.credit")}>
            <Text tone="soft">
              {t("dilemma.milestone.creditHint", { count: CREDITS_PER_DILEMMA })}
            </Text>
            {advice.map((comment) => (
              <CreditChoice
                key={comment.id}
                comment={comment}
                isDisabled={isFull && !comment.isCredited}
                onPress={() => onToggleCredit(comment)}
              />
            ))}
            {query.hasNextPage && (
              <Button
                variant="bare"
                label={t("dilemma.milestone.more")}
                isBusy={query.isFetchingNextPage}
                onPress={() => query.fetchNextPage()}
              />
            )}
            <Button variant="inset" label={t("common.close")} onPress={() => onClose()} />
          </Group>
        )}
      </Column>
    </Sheet>
  );
};
