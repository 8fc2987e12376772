const WHOLE = 100;

/** Whole percentages that add up to 100, by largest remainder. Ties go to the earlier option. */
export const pollPercentages = (counts: readonly number[]): number[] => {
  const total = counts.reduce((sum, count) => sum + count, 0);
  if (total === 0) return counts.map(() => 0);

  const shares = counts.map((count, index) => ({
    index,
    floor: Math.floor((count * WHOLE) / total),
    remainder: (count * WHOLE) % total,
  }));
  const spare = WHOLE - shares.reduce((sum, share) => sum + share.floor, 0);
  const roundedUp = [...shares]
    .sort((a, b) => b.remainder - a.remainder || a.index - b.index)
    .slice(0, spare);
  return shares.map((share) => share.floor + (roundedUp.includes(share) ? 1 : 0));
};

export const isPollClosed = (closesAt: Date | null, now: Date): boolean =>
  closesAt !== null && closesAt <= now;
