import type { Poll } from "@dfc/client/types";
import { pollPercentages } from "@dfc/rules/poll";

/** The poll with these counts, by option id. */
export const withCounts = (poll: Poll, countsById: Record<string, number>): Poll => {
  const counts = poll.options.map(({ id, voteCount }) => countsById[id] ?? voteCount);
  const percentages = pollPercentages(counts);
  return {
    ...poll,
    voteCount: counts.reduce((sum, count) => sum + count, 0),
    options: poll.options.map((option, index) => ({
      ...option,
      voteCount: counts[index] ?? 0,
      percent: percentages[index] ?? 0,
    })),
  };
};

/** The poll as it will be once the viewer's vote is on this option. */
export const withVote = (poll: Poll, optionId: string): Poll => {
  const counts = poll.options.map(({ id, voteCount }) => [
    id,
    voteCount + Number(id === optionId) - Number(id === poll.myOptionId),
  ]);
  return { ...withCounts(poll, Object.fromEntries(counts)), myOptionId: optionId };
};
