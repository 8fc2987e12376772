/** Reanimated reads the same, but is too large for the first download. */
export const useReducedMotion = (): boolean =>
  matchMedia("(prefers-reduced-motion: reduce)").matches;
