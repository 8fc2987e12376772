import { closePollMutation } from "@dfc/client/queries";
import type { Poll } from "@dfc/client/types";
import { useMutation } from "@tanstack/react-query";
import { changeDilemma } from "../data/dilemma-cache";

type PollClosing = { isClosing: boolean; hasClosed: boolean; close: () => void };

export const usePollClosing = ({ id, dilemmaId }: Poll): PollClosing => {
  const { mutate, isPending, isSuccess } = useMutation({
    ...closePollMutation(),
    onSuccess: (poll) => changeDilemma(dilemmaId, (old) => ({ ...old, poll })),
  });
  return { isClosing: isPending, hasClosed: isSuccess, close: () => mutate({ path: { id } }) };
};
