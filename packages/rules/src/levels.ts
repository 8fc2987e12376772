export const LEVELS = ["newcomer", "contributor", "trusted", "expert", "master"] as const;
export type Level = (typeof LEVELS)[number];
