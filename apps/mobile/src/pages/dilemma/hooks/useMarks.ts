import { creditComment, markHelpful, uncreditComment, unmarkHelpful } from "@dfc/client/sdk";
import type { Comment } from "@dfc/client/types";
import { useMutation } from "@tanstack/react-query";
import { useState } from "react";
import { haptic } from "@/shared/hooks/haptics";
import { useOnlineAction } from "@/shared/hooks/useOnlineAction";
import type { Thread } from "./useThread";

export type Marks = {
  /** The thread's comments, with any mark that is still on its way. */
  comments: Comment[];
  toggleHelpful: (comment: Comment) => void;
  toggleCredit: (comment: Comment) => void;
};

type Mark = {
  expected: Comment;
  call: (options: { path: { id: string } }) => Promise<{ data: Comment }>;
};

export const useMarks = (dilemmaId: string, thread: Thread): Marks => {
  const { whenOnline } = useOnlineAction();
  const [awaited, setAwaited] = useState<Comment[]>([]);
  const release = (expected: Comment): void =>
    setAwaited((all) => all.filter((comment) => comment !== expected));

  const marking = useMutation({
    // One at a time, so that the last tap is the last to reach the server.
    scope: { id: `marks ${dilemmaId}` },
    mutationFn: ({ call, expected }: Mark) => call({ path: { id: expected.id } }),
    onSuccess: ({ data }) => thread.replace(data),
    onSettled: (_reply, _error, { expected }) => release(expected),
  });
  const mark = whenOnline((next: Mark): void => {
    haptic("tap");
    setAwaited((all) => [next.expected, ...all]);
    marking.mutate(next);
  });

  return {
    comments: thread.comments.map((saved) => awaited.find(({ id }) => id === saved.id) ?? saved),
    toggleHelpful: (comment) => {
      const isMarkedHelpful = !comment.isMarkedHelpful;
      const helpfulCount = comment.helpfulCount + (isMarkedHelpful ? 1 : -1);
      mark({
        expected: { ...comment, isMarkedHelpful, helpfulCount },
        call: isMarkedHelpful ? markHelpful : unmarkHelpful,
      });
    },
    toggleCredit: (comment) =>
      mark({
        expected: { ...comment, isCredited: !comment.isCredited },
        call: comment.isCredited ? uncreditComment : creditComment,
      }),
  };
};
