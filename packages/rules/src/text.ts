/** The form in which all users' text is counted and stored. */
export const cleanText = (raw: string): string =>
  raw.replaceAll("\r\n", "\n").normalize("NFC").trim();

export const cleanHandle = (raw: string): string => cleanText(raw).replace(/^@/, "").toLowerCase();

export const countCodePoints = (text: string): number => [...text].length;

/** The length that a counter beside a field shows, and that the limits test. */
export const measureText = (raw: string): number => countCodePoints(cleanText(raw));

/** PostgreSQL refuses NUL, and half a surrogate pair has no UTF-8 form. */
export const hasUnstorableCharacter = (text: string): boolean =>
  text.includes("\0") || /[\ud800-\udfff]/u.test(text);
