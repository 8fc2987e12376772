import type { Comment } from "@dfc/client/types";
import type { FlashListRef } from "@shopify/flash-list";
import { type RefObject, useEffect, useRef, useState } from "react";
import { useReducedMotion } from "@/shared/hooks/useReducedMotion";
import type { Thread } from "./useThread";

/** How far down the list a comment comes to rest, from 0 to 1. */
const RESTING_PLACE = 0.25;

type CommentFocus = {
  list: RefObject<FlashListRef<Comment> | null>;
  selectedId: string | undefined;
  /** Highlights a comment and its pin. */
  select: (commentId: string) => void;
  /** Also scrolls to it, as soon as it is in the list. */
  goTo: (commentId: string) => void;
};

export const useCommentFocus = (thread: Thread, linkedId: string | undefined): CommentFocus => {
  const list = useRef<FlashListRef<Comment>>(null);
  const isMotionReduced = useReducedMotion();
  const [selectedId, select] = useState(linkedId);
  const [soughtId, setSoughtId] = useState(linkedId);
  const index = thread.query.data ? thread.comments.findIndex(({ id }) => id === soughtId) : -1;

  useEffect(() => {
    if (index < 0) return;
    // The list has to lay a new row out before it can scroll to it.
    const frame = requestAnimationFrame(() => {
      list.current?.scrollToIndex({
        index,
        viewPosition: RESTING_PLACE,
        animated: !isMotionReduced,
      });
      setSoughtId(undefined);
    });
    return () => cancelAnimationFrame(frame);
  }, [index, isMotionReduced]);

  const goTo = (commentId: string): void => {
    select(commentId);
    setSoughtId(commentId);
  };
  return { list, selectedId, select, goTo };
};
