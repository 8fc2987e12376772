import { useEffect, useEffectEvent } from "react";
import type { Shortcuts } from "./useShortcuts";

export const useShortcuts = ({ undo, redo, remove }: Shortcuts): void => {
  const onKey = useEffectEvent((event: KeyboardEvent): void => {
    // In a field these keys edit the text, and behind a dialog they must do nothing.
    if ((event.target as Element).closest("input, textarea")) return;
    if (document.querySelector("[aria-modal=true]")) return;
    if (event.key === "Delete" || event.key === "Backspace") remove();
    if ((event.metaKey || event.ctrlKey) && event.key.toLowerCase() === "z") {
      event.preventDefault();
      (event.shiftKey ? redo : undo)();
    }
  });
  useEffect(() => {
    document.addEventListener("keydown", onKey);
    return () => document.removeEventListener("keydown", onKey);
  }, []);
};
