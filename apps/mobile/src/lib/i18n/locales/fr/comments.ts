import type { comments as english } from "../en/comments";

export const comments: typeof english = {};
