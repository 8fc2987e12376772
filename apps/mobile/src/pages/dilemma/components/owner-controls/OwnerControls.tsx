import type { Dilemma } from "@dfc/client/types";
import { neighbouringStatuses, type PublishedStatus } from "@dfc/rules/dilemma-status";
import { router } from "expo-router";
import Share2 from "lucide-react-native/icons/share-2";
import Undo2 from "lucide-react-native/icons/undo-2";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { paths } from "@/shared/navigation/paths";
import { shareLink } from "@/shared/navigation/share-link";
import { Button } from "@/shared/ui/button/Button";
import { IconButton } from "@/shared/ui/icon-button/IconButton";
import { Row } from "@/shared/ui/row/Row";
import { useStatusMove } from "../../hooks/useStatusMove";

type OwnerControlsProps = { dilemma: Dilemma; onMovedOn: (status: PublishedStatus) => void };

export const OwnerControls = ({ dilemma, onMovedOn }: OwnerControlsProps): ReactElement => {
  const { t } = useTranslation();
  const { isMoving, moveTo } = useStatusMove(dilemma.id);
  const { back, forward } = neighbouringStatuses(dilemma.status);
  const isAfterPhotoDue = dilemma.status === "done" && !dilemma.after;
  const isUnanswered = dilemma.stage === "open";

  return (
    <Row gap="sm" align="stretch" canWrap>
      {isUnanswered && (
        <Button
          icon={Share2}
          label={t("dilemma.share")}
          style={styles.line}
          onPress={() => shareLink(paths.dilemma(dilemma.id), dilemma.title)}
        />
      )}
      {back && back !== "done" && (
        <IconButton
          icon={Undo2}
          variant="inset"
          label={t(`dilemma.move.back.${back}`)}
          isDisabled={isMoving}
          onPress={() => moveTo(back)}
        />
      )}
      <Button
        variant={isAfterPhotoDue ? "primary" : "inset"}
        label={t(isAfterPhotoDue ? "dilemma.milestone.afterPhoto" : "dilemma.updates.add")}
        style={styles.grow}
        onPress={() => router.push(paths.newUpdate(dilemma.id))}
      />
      {forward && forward !== "open" && (
        <Button
          variant={isUnanswered ? "inset" : "primary"}
          label={t(`dilemma.move.forward.${forward}`)}
          isDisabled={isMoving}
          style={styles.grow}
          onPress={() => moveTo(forward, () => onMovedOn(forward))}
        />
      )}
    </Row>
  );
};

const styles = StyleSheet.create({ line: { width: "100%" }, grow: { flexGrow: 1 } });
