import type { FeedbackRequest } from "@dfc/client/types";
import { acceptedAtOf, type RefundReason } from "@dfc/rules/request-life";

export type Milestone = {
  name: "paid" | "accepted" | "delivered" | RefundReason;
  state: "done" | "next" | "later" | "ended";
  /** When it happened, or for one still to come, its deadline. */
  at: string | null;
};

/** What has happened to a request, and what is still to come. */
export const timelineOf = (request: FeedbackRequest): Milestone[] => {
  const { createdAt, dueAt, deadline, feedback, refund, status } = request;
  const acceptedAt = acceptedAtOf(new Date(createdAt), new Date(dueAt), request.turnaroundDays);
  const steps: Milestone[] = [{ name: "paid", state: "done", at: createdAt }];

  if (acceptedAt) steps.push({ name: "accepted", state: "done", at: acceptedAt.toISOString() });
  if (feedback) steps.push({ name: "delivered", state: "done", at: feedback.deliveredAt });
  if (refund) steps.push({ name: refund.reason, state: "ended", at: request.calledOffAt });
  if (status === "paid" && deadline) steps.push({ name: "accepted", state: "next", at: deadline });
  if (deadline) steps.push({ name: "delivered", state: acceptedAt ? "next" : "later", at: dueAt });
  return steps;
};
