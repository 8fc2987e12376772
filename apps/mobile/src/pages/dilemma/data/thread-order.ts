import type { Comment } from "@dfc/client/types";

type Sources = {
  /** The pages loaded so far, in the server's order. */
  paged: readonly Comment[];
  /** Comments fetched one by one since: new, or newer than their paged copies. */
  fresh: readonly Comment[];
  goneIds: readonly string[];
  /** The viewer's new comments whose real place is on a page that isn't loaded. */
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

  const rankOf = (rootId: string): number => {
    if (latest.get(rootId)?.isDesignerFeedback) return 0;
    return liftedIds.includes(rootId) ? 1 : 2;
  };
  return [...threads].sort(([a], [b]) => rankOf(a) - rankOf(b)).flatMap(([, thread]) => thread);
};
