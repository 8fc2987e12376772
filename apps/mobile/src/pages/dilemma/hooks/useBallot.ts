import { voteMutation } from "@dfc/client/queries";
import type { Poll } from "@dfc/client/types";
import { isPollClosed } from "@dfc/rules/poll";
import { SECOND_MS } from "@dfc/rules/time";
import { useMutation } from "@tanstack/react-query";
import { useState } from "react";
import { afterPaint } from "@/lib/after-paint";
import { invalidate } from "@/lib/api/cache";
import { useIsOnline } from "@/lib/network/connection";
import { haptic } from "@/shared/hooks/haptics";
import { useNow } from "@/shared/hooks/useNow";
import { changeDilemma, dilemmaKey } from "../data/dilemma-cache";
import { withVote } from "../data/poll-counts";

export type Ballot = {
  /** The poll to show, with a vote that is still on its way. */
  poll: Poll;
  isClosed: boolean;
  canVote: boolean;
  now: number;
  choose: (optionId: string) => void;
};

export const useBallot = (saved: Poll): Ballot => {
  const { id, dilemmaId, closesAt } = saved;
  const isOnline = useIsOnline();
  const now = useNow(SECOND_MS);
  // Live counts may or may not hold a vote in flight, so they wait until the last one has landed.
  const [expected, setExpected] = useState<Poll>();
  const voting = useMutation({
    ...voteMutation(),
    // One at a time, so that the last tap is the last to reach the server.
    scope: { id },
    onSuccess: (poll) => changeDilemma(dilemmaId, (dilemma) => ({ ...dilemma, poll })),
  });

  const poll = expected ?? saved;
  const isClosed =
    saved.isClosed || isPollClosed(closesAt ? new Date(closesAt) : null, new Date(now));

  const choose = (optionId: string): void => {
    if (optionId === poll.myOptionId) return;
    const next = withVote(poll, optionId);
    const release = (): void => setExpected((current) => (current === next ? undefined : current));
    haptic("select");
    setExpected(next);
    afterPaint(() =>
      voting.mutate(
        { path: { id }, body: { optionId } },
        { onError: release, onSettled: () => invalidate(dilemmaKey(dilemmaId)).then(release) },
      ),
    );
  };

  return { poll, isClosed, now, choose, canVote: isOnline && !isClosed && closesAt !== null };
};
