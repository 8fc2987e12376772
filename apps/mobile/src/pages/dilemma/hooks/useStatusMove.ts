import { setStatusMutation } from "@dfc/client/queries";
import type { Dilemma } from "@dfc/client/types";
import { type PublishedStatus, stageOf } from "@dfc/rules/dilemma-status";
import { useMutation } from "@tanstack/react-query";
import { invalidate, optimistic, patchCache } from "@/lib/api/cache";
import { haptic } from "@/shared/hooks/haptics";
import { useOnlineAction } from "@/shared/hooks/useOnlineAction";
import { changeDilemma, dilemmaKey } from "../data/dilemma-cache";

type StatusMove = {
  isMoving: boolean;
  moveTo: (status: PublishedStatus, onMoved?: () => void) => void;
};

export const useStatusMove = (id: string): StatusMove => {
  const { whenOnline } = useOnlineAction();
  const moving = useMutation({
    ...setStatusMutation(),
    ...optimistic(({ body: { status } }: { body: { status: PublishedStatus } }) =>
      patchCache<Dilemma>(dilemmaKey(id), (old) => ({
        ...old,
        status,
        stage: stageOf(status, old.commentCount > 0),
      })),
    ),
    onSuccess: (dilemma) => {
      haptic("success");
      changeDilemma(id, () => dilemma);
    },
    onSettled: () => void invalidate(dilemmaKey(id)),
  });
  return {
    isMoving: moving.isPending,
    moveTo: whenOnline((status, onMoved) =>
      moving.mutate({ path: { id }, body: { status } }, { onSuccess: onMoved }),
    ),
  };
};
