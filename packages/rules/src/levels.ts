export const LEVELS = ["newcomer", "contributor", "trusted", "expert", "master"] as const;
export type Level = (typeof LEVELS)[number];

export type Standing = { points: number; peopleHelped: number };

/** A level needs both, so that no small circle of friends can raise one of its own. */
export const LEVEL_NEEDS: Record<Level, Standing> = {
  newcomer: { points: 0, peopleHelped: 0 },
  contributor: { points: 25, peopleHelped: 2 },
  trusted: { points: 150, peopleHelped: 8 },
  expert: { points: 600, peopleHelped: 25 },
  master: { points: 2000, peopleHelped: 75 },
};

export const levelOf = ({ points, peopleHelped }: Standing): Level =>
  LEVELS.filter(
    (level) =>
      points >= LEVEL_NEEDS[level].points && peopleHelped >= LEVEL_NEEDS[level].peopleHelped,
  ).pop() ?? "newcomer";

export const nextLevel = (level: Level): Level | null => LEVELS[LEVELS.indexOf(level) + 1] ?? null;

export const isAbove = (level: Level, other: Level): boolean =>
  LEVELS.indexOf(level) > LEVELS.indexOf(other);
