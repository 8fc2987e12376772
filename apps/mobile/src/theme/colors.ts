const dark = {
  page: "#0e0e0f",
  card: "#19191b",
  inset: "#212124",
  text: "#f2f0ea",
  soft: "#b4b1a8",
  muted: "#94918a",
  rule: "#3a3a3e",
  softRule: "#2a2a2d",
  /** The accent as text or an icon. `accentFill` is the accent as a ground. */
  accent: "#ff5b1f",
  accentFill: "#ff5b1f",
  accentTint: "#2a1a10",
  onAccent: "#0e0e0f",
  success: "#5fd07f",
  danger: "#ff6a4d",
  warning: "#e0a93f",
  info: "#5b9dff",
  /** Over a photo, and behind a dialog. These two are the same in both themes. */
  scrim: "rgba(14, 14, 15, 0.72)",
  onScrim: "#f2f0ea",
};

export type Colors = typeof dark;
export type Tone = keyof Colors;

const light: Colors = {
  ...dark,
  page: "#faf9f6",
  card: "#ffffff",
  inset: "#efede7",
  text: "#17171a",
  soft: "#55524b",
  muted: "#6b6860",
  rule: "#d8d5cd",
  softRule: "#e7e4dc",
  accent: "#b53a08",
  accentTint: "#ffe6da",
  success: "#17733e",
  danger: "#b83015",
  warning: "#80600c",
  info: "#2560ba",
};

export const COLORS = { dark, light } as const;
export type Scheme = keyof typeof COLORS;
