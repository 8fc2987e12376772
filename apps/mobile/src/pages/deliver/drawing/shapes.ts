import type { Annotation } from "@dfc/client/types";
import { pointsOf, scaleTo } from "@dfc/rules/drawing/line-path";
import type { Size } from "@dfc/rules/drawing/size";
import type { Point } from "@dfc/rules/inputs/annotation";
import { COUNT_LIMITS } from "@dfc/rules/limits";
import { clampBetween } from "@/shared/zoom/geometry";

/** In screen points, so that a finger has the same reach at any zoom. */
export const REACH = 22;

const PRECISION = 10_000;

export const isOnPhoto = ({ x, y }: Point): boolean => x >= 0 && x <= 1 && y >= 0 && y <= 1;

const tidy = (fraction: number): number =>
  Math.round(clampBetween(fraction, 0, 1) * PRECISION) / PRECISION;

/** The nearest spot on the photo, with no more digits than a screen can show. */
export const ontoPhoto = ({ x, y }: Point): Point => ({ x: tidy(x), y: tidy(y) });

/** How far apart two spots are on screen, when the photo has the size `shown`. */
export const gapBetween = (one: Point, other: Point, shown: Size): number =>
  Math.hypot((one.x - other.x) * shown.width, (one.y - other.y) * shown.height);

const gapToSegment = (point: Point, from: Point, to: Point): number => {
  const run = { x: to.x - from.x, y: to.y - from.y };
  const along = (point.x - from.x) * run.x + (point.y - from.y) * run.y;
  const share = clampBetween(along / (run.x ** 2 + run.y ** 2 || 1), 0, 1);
  return Math.hypot(point.x - from.x - share * run.x, point.y - from.y - share * run.y);
};

const cornersOf = (annotation: Annotation): Point[] =>
  annotation.type === "pin" ? [annotation] : pointsOf(annotation);

const gapTo = (annotation: Annotation, spot: Point, shown: Size): number => {
  const corners = cornersOf(annotation).map((corner) => scaleTo(corner, shown));
  const point = scaleTo(spot, shown);
  return Math.min(...corners.map((from, at) => gapToSegment(point, from, corners[at + 1] ?? from)));
};

/** The index of the nearest annotation within reach. Pins come first, as they lie on top. */
export const annotationAt = (
  annotations: readonly Annotation[],
  spot: Point,
  shown: Size,
): number | undefined =>
  annotations
    .map((annotation, index) => ({
      index,
      layer: annotation.type === "pin" ? 0 : 1,
      gap: gapTo(annotation, spot, shown),
    }))
    .filter(({ gap }) => gap <= REACH)
    .sort((one, other) => one.layer - other.layer || one.gap - other.gap)[0]?.index;

/** Stops at the photo's edge, so that the shape is never squashed. */
export const moveBy = (annotation: Annotation, by: Point): Annotation => {
  const corners = cornersOf(annotation);
  const allowed = (axis: keyof Point): number => {
    const values = corners.map((corner) => corner[axis]);
    return clampBetween(by[axis], -Math.min(...values), 1 - Math.max(...values));
  };
  const step = { x: allowed("x"), y: allowed("y") };
  const move = ({ x, y }: Point): Point => ontoPhoto({ x: x + step.x, y: y + step.y });
  switch (annotation.type) {
    case "pin":
      return { ...annotation, ...move(annotation) };
    case "arrow":
      return { ...annotation, from: move(annotation.from), to: move(annotation.to) };
    case "stroke":
      return { ...annotation, points: annotation.points.map(move) };
  }
};

/** Thins a long line evenly to the most points that a stroke may have, keeping both ends. */
export const withinPointLimit = (points: Point[]): Point[] => {
  const { max } = COUNT_LIMITS.strokePoints;
  if (points.length <= max) return points;
  const stride = (points.length - 1) / (max - 1);
  const kept = new Set(Array.from({ length: max }, (_, step) => Math.round(step * stride)));
  return points.filter((_, index) => kept.has(index));
};
