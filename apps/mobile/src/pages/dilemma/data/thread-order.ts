import type { Comment } from "@dfc/client/types";

type Sources = {
  /** The pages loaded so far, in the server's order. */
  paged: readonly Comment[];
  /** Comments fetched one by one since: new, or newer than their paged copies. */
  fresh: readonly Comment[];
  goneIds: readonly string[];
  /** Comments that must stay in view, though their real place is on a later page. */
  liftedIds: readonly string[];
};

/** Each reply follows its parent. Designer feedback leads, then lifted comments, then the rest. */
export const arrangeComments = ({ paged, fresh, goneIds, liftedIds }: Sources): Comment[] => {
  // A map keeps a key's first place and its last value.
  const latest = new Map([...paged, ...fresh].map((comment) => [comment.id, comment]));
  for (const id of goneIds) latest.delete(id);

  const threads = new Map<string, Comment[]>();
  for (const comment of latest.values()) {
    const rootId = comment.parentId ?? comment.id;
    const thread = threads.get(rootId) ?? [];
    threads.set(rootId, comment.parentId ? [...thread, comment] : [comment, ...thread]);
  }

  const rankOf = (thread: Comment[]): number => {
    if (thread[0]?.isDesignerFeedback) return 0;
    return thread.some(({ id }) => liftedIds.includes(id)) ? 1 : 2;
  };
  return [...threads.values()].sort((a, b) => rankOf(a) - rankOf(b)).flat();
};
