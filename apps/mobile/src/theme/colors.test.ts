import { COLORS } from "./colors";

const luminance = (hex) =>
  [0.2126, 0.7152, 0.0722].reduce((sum, weight, index) => {
    const value = Number.parseInt(hex.slice(1 + index * 2, 3 + index * 2), 16) / 255;
    return sum + weight * (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4);
  }, 0);

const contrast = (first, second) => {
  const [low, high] = [luminance(first), luminance(second)].sort((a, b) => a - b);
  return (high + 0.05) / (low + 0.05);
};

const INKS = ["text", "soft", "muted", "accent", "success", "danger", "warning", "info"];
const PAIRS = [
  ...INKS.flatMap((ink) => ["page", "card", "inset"].map((ground) => [ink, ground])),
  ["accent", "accentTint"],
  ["text", "accentTint"],
  ["soft", "accentTint"],
  ["onAccent", "accentFill"],
];

test.each(["dark", "light"])("all text passes WCAG AA in the %s theme", (scheme) => {
  const colors = COLORS[scheme];
  expect(PAIRS.filter(([ink, ground]) => contrast(colors[ink], colors[ground]) < 4.5)).toEqual([]);
});
