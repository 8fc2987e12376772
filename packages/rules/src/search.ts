// How text is indexed and how a query is read, in English and French alike.

const PLAIN_LETTERS: Record<string, string> = { œ: "oe", æ: "ae", ß: "ss", ø: "o", ł: "l", đ: "d" };

const JOINER = /['’‘`.&\p{Pd}]/gu;
const COMPOUND = new RegExp(`[\\p{L}\\p{N}]+(?:${JOINER.source}[\\p{L}\\p{N}]+)*`, "gu");
/** The "l'" of "l'entrée" and the "'s" of "kid's". */
const CLITIC = /\b(?:[cdjlmnst]|qu)['’](?=\p{L})|(?<=\p{L})['’][st]\b/gu;
const FILLERS = ["and", "et"];

/** Each ending, and those that the word has in its other number. */
const OTHER_NUMBER: ReadonlyArray<[RegExp, ...string[]]> = [
  [/(?<=.{3})[sx]$/, ""],
  [/(?<=.{2}(?:[sxzo]|[cs]h))es$/, ""],
  [/(?<=.{2})ies$/, "y"],
  [/(?<=.[^aeiou])y$/, "ies"],
  [/(?<=.{3})ves$/, "f", "fe"],
  [/(?<=.{3})fe?$/, "ves"],
];

const fold = (text: string): string =>
  text
    .replace(/[´ʼ]/g, "'")
    .normalize("NFKD")
    .replace(/\p{M}/gu, "")
    .toLowerCase()
    .replace(/[œæßøłđ]/g, (letter) => PLAIN_LETTERS[letter] ?? letter);

/** The words of a text, with no case, accents or punctuation. */
export const plainWordsOf = (text: string): string[] => fold(text).match(/[\p{L}\p{N}]+/gu) ?? [];

/** What a text is found by: its words, and "mid-century" or "don't" also as one. */
export const indexedWordsOf = (text: string): string[] =>
  (fold(text).match(COMPOUND) ?? []).flatMap((compound) => {
    const parts = compound.split(JOINER);
    return parts.length > 1 ? [...parts, parts.join("")] : parts;
  });

/** A text matches if it has a word that begins with `start`, or that is one of `others`. */
export type Sought = { start: string; others: string[] };

export const soughtWordsOf = (query: string): Sought[] => {
  const words = plainWordsOf(fold(query).replace(CLITIC, ""));
  const telling = words.filter((word) => !FILLERS.includes(word));
  return (telling.length > 0 ? telling : words).map((start) => ({
    start,
    others: OTHER_NUMBER.flatMap(([ending, ...endings]) =>
      ending.test(start) ? endings.map((other) => start.replace(ending, other)) : [],
    ),
  }));
};
