import type { annotate as english } from "../en/annotate";

export const annotate: typeof english = {};
