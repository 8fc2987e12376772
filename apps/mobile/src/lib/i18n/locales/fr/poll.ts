import type { poll as english } from "../en/poll";

export const poll: typeof english = {};
