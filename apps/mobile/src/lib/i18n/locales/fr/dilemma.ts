import type { dilemma as english } from "../en/dilemma";

export const dilemma: typeof english = {};
