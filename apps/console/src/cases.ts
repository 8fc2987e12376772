import type { ModerationCase } from "@dfc/client/types";
import type { DecisionInput } from "@dfc/rules/inputs/safety";

export type Subject = Pick<ModerationCase, "targetType" | "targetId" | "content">;

/** With a `warning`, the moderator must confirm it. */
export type Choice = { action: DecisionInput["action"]; label: string; warning?: string };

const REFUNDS = "open paid requests are refunded. Restoring doesn’t reopen them.";

export const titleOf = ({ targetType, content }: Subject): string => {
  if (!content) return "Deleted";
  return targetType === "user" ? `@${content.handle}` : content.text;
};

const warningOf = (subject: Subject): string | undefined =>
  ({
    user: `Hide ${titleOf(subject)}? They are signed out and can’t sign in, all that they posted disappears, and their ${REFUNDS}`,
    dilemma: `Hide “${titleOf(subject)}”? It disappears with its comments, its owner is told, and its ${REFUNDS}`,
    comment: undefined,
  })[subject.targetType];

/** An open case can be left as it is or reversed. A decided one can only be reversed. */
export const choicesFor = (subject: Subject, isOpen: boolean): Choice[] => {
  if (!subject.content) return isOpen ? [{ action: "dismiss", label: "Close the case" }] : [];
  if (subject.content.isHidden) {
    const restore: Choice = { action: "restore", label: "Restore" };
    return isOpen ? [{ action: "hide", label: "Keep hidden" }, restore] : [restore];
  }
  const hide: Choice = { action: "hide", label: "Hide", warning: warningOf(subject) };
  return isOpen ? [hide, { action: "dismiss", label: "Leave it up" }] : [hide];
};
