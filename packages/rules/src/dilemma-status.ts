export const PUBLISHED_STATUSES = ["open", "in_progress", "done"] as const;
export type PublishedStatus = (typeof PUBLISHED_STATUSES)[number];

export const DILEMMA_STATUSES = ["draft", ...PUBLISHED_STATUSES] as const;
export type DilemmaStatus = (typeof DILEMMA_STATUSES)[number];

export const VISIBILITIES = ["public", "followers"] as const;

export const STAGES = ["open", "feedback", "in_progress", "done"] as const;
export type Stage = (typeof STAGES)[number];

/** The statuses one step back and one step forward, where there is one. */
export const neighbouringStatuses = (
  status: DilemmaStatus,
): { back?: PublishedStatus; forward?: PublishedStatus } => {
  if (status === "draft") return {};
  const index = PUBLISHED_STATUSES.indexOf(status);
  return { back: PUBLISHED_STATUSES[index - 1], forward: PUBLISHED_STATUSES[index + 1] };
};

export const canMoveStatus = (from: DilemmaStatus, to: PublishedStatus): boolean =>
  Object.values(neighbouringStatuses(from)).includes(to);

/** Whether a designer can be asked about a dilemma. */
export const canAskAbout = (status: DilemmaStatus): boolean =>
  status === "open" || status === "in_progress";

/** `hasFeedback` means that someone other than the owner has voted or commented. */
export const stageOf = (status: DilemmaStatus, hasFeedback: boolean): Stage => {
  if (status === "in_progress" || status === "done") return status;
  return hasFeedback ? "feedback" : "open";
};
