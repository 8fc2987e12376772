export const reports = {
  report: "Report",
  titles: {
    dilemma: "Report this dilemma",
    comment: "Report this comment",
    user: "Report this person",
  },
  reasons: {
    spam: "Spam",
    abuse: "Abuse",
    other: "Something else",
  },
  hints: {
    spam: "Advertising, scams or repeated posts",
    abuse: "Harassment, hate or someone’s private details",
    other: "It breaks the community rules another way",
  },
  sent: "Thank you. A moderator will look at it.",
};
