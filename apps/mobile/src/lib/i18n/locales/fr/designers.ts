import type { designers as english } from "../en/designers";

export const designers: typeof english = {};
