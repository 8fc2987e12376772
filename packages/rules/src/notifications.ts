/** Each type of notification, and the screen that it opens, with its `targetId` if that takes one. */
export const NOTIFICATION_TARGETS = {
  vote: "dilemma",
  comment: "dilemma",
  reply: "dilemma",
  status: "dilemma",
  helpful: "dilemma",
  credit: "dilemma",
  follow: "person",
  level: "reputation",
  request_paid: "request",
  request_accepted: "request",
  request_declined: "request",
  request_expired: "request",
  request_refunded: "request",
  request_delivered: "request",
  request_message: "request",
  request_rated: "request",
  dilemma_hidden: "communityRules",
  comment_hidden: "communityRules",
} as const;

export type NotificationType = keyof typeof NOTIFICATION_TARGETS;
export const NOTIFICATION_TYPES = Object.keys(NOTIFICATION_TARGETS) as NotificationType[];
