import type { Annotation, Point } from "../inputs/annotation";
import { fitInside, type Size } from "./size";

export type Line = Exclude<Annotation, { type: "pin" }>;

/** Fine enough for whole numbers, which are several times quicker to write out than decimals. */
const SHEET = { width: 5000, height: 5000 } as const;
export const INK_WIDTH = 45;
const ARROW_HEAD = { length: 220, spread: 0.5, shareOfShaft: 0.5 } as const;

/** Lines are drawn in these units and then scaled, so they look the same on every screen. */
export const sheetFor = (picture: Size): Size => fitInside(picture, SHEET);

export const scaleTo = ({ x, y }: Point, { width, height }: Size): Point => ({
  x: x * width,
  y: y * height,
});

export const pointsOf = (line: Line): Point[] =>
  line.type === "arrow" ? [line.from, line.to] : line.points;

const pair = ({ x, y }: Point): string => `${Math.round(x)} ${Math.round(y)}`;

const arrowPath = (from: Point, to: Point): string => {
  const heading = Math.atan2(to.y - from.y, to.x - from.x);
  const shaft = Math.hypot(to.x - from.x, to.y - from.y);
  const length = Math.min(ARROW_HEAD.length, shaft * ARROW_HEAD.shareOfShaft);
  const barb = (turn: number): string =>
    pair({
      x: to.x - length * Math.cos(heading + turn),
      y: to.y - length * Math.sin(heading + turn),
    });
  return `M${pair(from)}L${pair(to)}M${barb(ARROW_HEAD.spread)}L${pair(to)}L${barb(-ARROW_HEAD.spread)}`;
};

/** Curves from one midpoint to the next, which takes the tremor out of a finger's line. */
const smoothPath = (points: Point[]): string =>
  points
    .map((point, index) => {
      const next = points[index + 1];
      if (index === 0) return `M${pair(point)}`;
      if (!next) return `L${pair(point)}`;
      return `Q${pair(point)} ${pair({ x: (point.x + next.x) / 2, y: (point.y + next.y) / 2 })}`;
    })
    .join("");

export const linePath = (line: Line, sheet: Size): string =>
  line.type === "arrow"
    ? arrowPath(scaleTo(line.from, sheet), scaleTo(line.to, sheet))
    : smoothPath(line.points.map((point) => scaleTo(point, sheet)));
