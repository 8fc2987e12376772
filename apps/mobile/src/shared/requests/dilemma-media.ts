import type { Dilemma, Media } from "@dfc/client/types";

/** All that the owner has shown a designer: the post's own media, then its poll's and its updates'. */
export const allMediaOf = ({ media, poll, updates }: Dilemma): Media[] => [
  ...media,
  ...(poll?.options.flatMap((option) => option.media ?? []) ?? []),
  ...updates.flatMap((update) => update.media),
];
