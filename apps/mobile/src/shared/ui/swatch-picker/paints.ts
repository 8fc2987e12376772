export const PAINTS = [
  ["chalk", "#f4f1ea"],
  ["linen", "#e3d9c6"],
  ["sand", "#c9b18c"],
  ["ochre", "#c8922e"],
  ["terracotta", "#b9603e"],
  ["blush", "#dfb3a8"],
  ["burgundy", "#6d2633"],
  ["sage", "#9aa88b"],
  ["forest", "#2f4a3c"],
  ["sky", "#a9c3d3"],
  ["navy", "#23344f"],
  ["walnut", "#5d4333"],
  ["charcoal", "#35363a"],
] as const;

/** The key of a preset's name under `common.swatch.names`. */
export const paintOf = (color: string | null | undefined): (typeof PAINTS)[number][0] | undefined =>
  PAINTS.find(([, code]) => code === color)?.[0];
